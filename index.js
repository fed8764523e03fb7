import { SPRUCELINE_SERVER_URL } from '@env';
import { App } from './src/App';
import { registerPhoneApp } from './src/device/phone/registerPhoneApp';

registerPhoneApp(device => (
  <App serverUrl={SPRUCELINE_SERVER_URL ?? ''} device={device} />
));
