import type { CacheStorage, KeyValueStorage } from './Device';

export function toAsyncStorage(storage: KeyValueStorage): CacheStorage {
  return {
    getItem: async key => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
    removeItem: async key => storage.removeItem(key),
    listKeys: async () => storage.listKeys(),
  };
}
