import { createStore, del, get, keys, set } from 'idb-keyval';
import type { CacheStorage, KeyValueStorage } from '../Device';

export function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: key => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: key => localStorage.removeItem(prefix + key),
    listKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    onExternalChange(listener) {
      function handleStorageEvent({ key }: StorageEvent): void {
        if (key?.startsWith(prefix)) {
          listener(key.slice(prefix.length));
        }
      }
      window.addEventListener('storage', handleStorageEvent);
      return () => window.removeEventListener('storage', handleStorageEvent);
    },
  };
}

export function createIndexedDbCache(databaseName: string): CacheStorage {
  const store = createStore(databaseName, 'entries');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    listKeys: () => keys<string>(store),
  };
}
