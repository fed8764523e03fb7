import { v4 as createUuid } from 'uuid';
import type { Connectivity, Device, Unsubscribe } from '../Device';
import { toAsyncStorage } from '../toAsyncStorage';
import { createBrowserFileStore, downloadFile } from './browserFiles';
import { browserLocation } from './browserLocation';
import { createBrowserCamera, pickDocument } from './browserPickers';
import { createIndexedDbCache, createLocalStorage } from './browserStorage';
import { describeBrowser } from './describeBrowser';

interface BrowserDeviceOptions {
  /** Apps on one origin share storage and locks only if their namespaces match. */
  namespace?: string;
}

const connectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  onChange(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};

function guardUnload(): Unsubscribe {
  const preventUnload = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}

export function createBrowserDevice({
  namespace = 'spruceline',
}: BrowserDeviceOptions = {}): Device {
  const files = createBrowserFileStore(`${namespace}/images`);
  return {
    description: describeBrowser(navigator.userAgent),
    locale: navigator.language,
    storage: createLocalStorage(`${namespace}/storage/`),
    cache: createIndexedDbCache(`${namespace}/cache`),
    // Browsers have no keychain; the same-origin policy protects these values.
    secureStorage: toAsyncStorage(createLocalStorage(`${namespace}/secure/`)),
    location: browserLocation,
    camera: createBrowserCamera(files),
    files,
    connectivity,
    createId: () => createUuid(),
    shareFile: downloadFile,
    runExclusive: (name, task) =>
      navigator.locks.request(`${namespace}/${name}`, task),
    pickDocument,
    reloadApp: () => location.reload(),
    guardUnload,
  };
}
