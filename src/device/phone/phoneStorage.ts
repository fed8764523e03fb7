import * as fileSystem from '@dr.pogodin/react-native-fs';
import * as Keychain from 'react-native-keychain';
import { createMMKV, type Configuration } from 'react-native-mmkv';
import type { AsyncKeyValueStorage, Device, KeyValueStorage } from '../Device';
import { toAsyncStorage } from '../toAsyncStorage';
import { loadEncryptionKey } from './loadEncryptionKey';

const keychainStorage: AsyncKeyValueStorage = {
  async getItem(service) {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setItem(service, value) {
    const result = await Keychain.setGenericPassword('spruceline', value, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store service ${service}.`);
    }
  },
  async removeItem(service) {
    await Keychain.resetGenericPassword({ service });
  },
};

async function clearKeychain(): Promise<void> {
  const services = await Keychain.getAllGenericPasswordServices();
  await Promise.all(services.map(keychainStorage.removeItem));
}

function createMmkvStorage(configuration: Configuration): KeyValueStorage {
  const mmkv = createMMKV({ ...configuration, encryptionType: 'AES-256' });
  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem(key) {
      mmkv.remove(key);
    },
    listKeys: () => mmkv.getAllKeys(),
    onExternalChange: () => () => {},
  };
}

export async function openPhoneStorage(
  path: string,
): Promise<Pick<Device, 'storage' | 'cache' | 'secureStorage'>> {
  if (!(await fileSystem.exists(path))) {
    // iOS keeps keychain items after an uninstall, the last user's token too.
    await clearKeychain();
    // A restored backup would hold encrypted files without their key.
    await fileSystem.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  }
  const encryptionKey = await loadEncryptionKey(keychainStorage);
  return {
    // By default MMKV discards a whole file after a checksum error.
    storage: createMmkvStorage({
      id: 'outbox',
      path,
      encryptionKey,
      recoveryStrategy: 'recover-on-error',
    }),
    cache: toAsyncStorage(
      createMmkvStorage({ id: 'cache', path, encryptionKey }),
    ),
    secureStorage: keychainStorage,
  };
}
