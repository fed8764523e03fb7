import { App } from '../src/App';
import { registerPhoneApp } from '../src/device/phone/registerPhoneApp';
import { createSandboxBilling } from './standIns/sandboxBilling';

const billing = createSandboxBilling();

registerPhoneApp(device => (
  <App
    allowsHttp
    serverUrl="http://127.0.0.1:3000"
    device={device}
    billing={billing}
  />
));
