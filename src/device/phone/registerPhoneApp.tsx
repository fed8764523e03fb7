import { Suspense, use, type ReactNode } from 'react';
import { Alert, AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';
import { createI18n } from '../../i18n/createI18n';
import { selectLanguage } from '../../i18n/languages';
import type { Device } from '../Device';
import { createPhoneDevice, getPhoneLocale } from './createPhoneDevice';

async function promptRetry(): Promise<void> {
  const i18n = createI18n(selectLanguage('system', getPhoneLocale()));
  await i18n.loadNamespaces(['common', 'cleaner']);
  return new Promise(resolve =>
    Alert.alert(
      i18n.t('startupFailure.title', { ns: 'cleaner' }),
      i18n.t('startupFailure.message', { ns: 'cleaner' }),
      [{ text: i18n.t('actions.retry'), onPress: () => resolve() }],
    ),
  );
}

/** Creation fails while the keychain is unavailable or the disk is full. */
async function createDeviceWithRetry(): Promise<Device> {
  try {
    return await createPhoneDevice();
  } catch (error) {
    console.error(error);
    await promptRetry();
    return createDeviceWithRetry();
  }
}

/** Registration must be synchronous, but reading the keychain is not. */
export function registerPhoneApp(
  renderApp: (device: Device) => ReactNode,
): void {
  const devicePromise = createDeviceWithRetry();

  function PhoneApp(): ReactNode {
    return renderApp(use(devicePromise));
  }

  AppRegistry.registerComponent(appName, () => () => (
    <Suspense>
      <PhoneApp />
    </Suspense>
  ));
}
