import { createBrowserDevice } from '../../src/device/browser/createBrowserDevice';
import { UiProviders } from '../../src/UiProviders';
import { renderPage } from '../../web/renderPage';
import { FrontPage } from './FrontPage';

const device = createBrowserDevice({ namespace: 'front-page' });

renderPage(
  <UiProviders device={{ ...device, locale: 'en-GB' }}>
    <FrontPage />
  </UiProviders>,
);
