import './preloadFirstScreen';
import { createBrowserDevice } from '../src/device/browser/createBrowserDevice';
import { mountApp } from './mountApp';

mountApp({ serverUrl: location.origin, device: createBrowserDevice() });
