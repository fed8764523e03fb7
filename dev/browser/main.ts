import { createBrowserDevice } from '../../src/device/browser/createBrowserDevice';
import { mountApp } from '../../web/mountApp';
import { type FrameName, PHONE_API_PATH } from '../controls';
import { createSandboxBilling } from '../standIns/sandboxBilling';
import { storeSession, takeLaunchOptions } from './launchOptions';
import { detachFromHistory, pretendConnectivity } from './phoneFrame';
import { createPretendGps } from './pretendGps';

const { accessToken, billing = 'purchased' } = takeLaunchOptions();
const frameName = window.frameElement ? (window.name as FrameName) : undefined;
const isPhone = frameName === 'phone';
const serverUrl = location.origin + (isPhone ? PHONE_API_PATH : '');
const device = createBrowserDevice({ namespace: frameName });

if (isPhone) {
  detachFromHistory();
  device.connectivity = pretendConnectivity;
}
if (frameName !== undefined) {
  device.location = createPretendGps(device);
}

async function startApp(): Promise<void> {
  if (accessToken !== undefined) {
    await storeSession(device, serverUrl, accessToken);
  }
  mountApp({
    serverUrl,
    device,
    billing:
      billing === 'none' ? undefined : createSandboxBilling(() => billing),
  });
}

void startApp();
