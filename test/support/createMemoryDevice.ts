import { randomUUID } from 'node:crypto';
import type {
  CacheStorage,
  Device,
  FileStore,
  LocationFix,
  PermissionStatus,
  SharedFile,
} from '../../src/device/Device';

/** A valid PNG of one pixel. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** What survives a restart. `files` holds base64. */
export type DeviceContents = Record<
  'storage' | 'cache' | 'secureStorage' | 'files',
  Map<string, string>
>;

export interface MemoryDevice extends Device {
  contents: DeviceContents;
  sharedFiles: SharedFile[];
  /** While true, `storage.setItem` throws. */
  isStorageFull: boolean;
  /** A prompt turns `undetermined` into `granted`. */
  locationPermission: PermissionStatus;
  setOnline(isOnline: boolean): void;
  /** Delivers a fix to current and future watchers. It defaults to 10 m, now. */
  setFix(fix: Pick<LocationFix, 'lat' | 'lng'> & Partial<LocationFix>): void;
  isWatchingPosition(): boolean;
}

interface MemoryDeviceOptions {
  contents?: DeviceContents;
  isOnline?: boolean;
  locationPermission?: PermissionStatus;
}

function createAsyncStorage(values: Map<string, string>): CacheStorage {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    listKeys: async () => [...values.keys()],
  };
}

function createFileStore(files: Map<string, string>): FileStore {
  return {
    savePng: async base64 => {
      const fileName = `${randomUUID()}.png`;
      files.set(fileName, base64);
      return fileName;
    },
    getUploadPart: async fileName => {
      const base64 = files.get(fileName);
      return base64 === undefined
        ? null
        : new Blob([Buffer.from(base64, 'base64')], { type: 'image/png' });
    },
    deleteFile: async fileName => void files.delete(fileName),
    openLocalImage: async fileName => ({
      source: { uri: `data:image/png;base64,${files.get(fileName)}` },
      release: () => {},
    }),
    openRemoteImage: async ({ url, headers }) => ({
      source: { uri: url, headers },
      release: () => {},
    }),
  };
}

/** A Device that keeps everything in memory and has switches for tests. */
export function createMemoryDevice({
  contents = {
    storage: new Map(),
    cache: new Map(),
    secureStorage: new Map(),
    files: new Map(),
  },
  isOnline = true,
  locationPermission = 'denied',
}: MemoryDeviceOptions = {}): MemoryDevice {
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const fixListeners = new Set<(fix: LocationFix) => void>();
  let lastFix: LocationFix | null = null;

  const device: MemoryDevice = {
    description: 'Test phone',
    locale: 'en-GB',
    contents,
    sharedFiles: [],
    isStorageFull: false,
    locationPermission,
    storage: {
      getItem: key => contents.storage.get(key) ?? null,
      setItem: (key, value) => {
        if (device.isStorageFull) {
          throw new Error('No space left on device');
        }
        contents.storage.set(key, value);
      },
      removeItem: key => void contents.storage.delete(key),
      listKeys: () => [...contents.storage.keys()],
      onExternalChange: () => () => {},
    },
    cache: createAsyncStorage(contents.cache),
    secureStorage: createAsyncStorage(contents.secureStorage),
    files: createFileStore(contents.files),
    location: {
      getPermission: async () => device.locationPermission,
      requestPermission: async () => {
        if (device.locationPermission === 'undetermined') {
          device.locationPermission = 'granted';
        }
        return device.locationPermission;
      },
      watchPosition: listener => {
        fixListeners.add(listener);
        if (lastFix) {
          listener(lastFix);
        }
        return () => fixListeners.delete(listener);
      },
    },
    camera: {
      pickPhoto: async () => ({
        status: 'picked',
        fileName: await device.files.savePng(PNG_BASE64),
      }),
    },
    connectivity: {
      isOnline: () => isOnline,
      onChange: listener => {
        connectivityListeners.add(listener);
        return () => connectivityListeners.delete(listener);
      },
    },
    createId: () => randomUUID(),
    shareFile: async file => void device.sharedFiles.push(file),
    runExclusive: (_name, task) => task(),
    setOnline: value => {
      isOnline = value;
      connectivityListeners.forEach(listener => listener(value));
    },
    setFix: fields => {
      const fix = { accuracy: 10, timestamp: Date.now(), ...fields };
      lastFix = fix;
      fixListeners.forEach(listener => listener(fix));
    },
    isWatchingPosition: () => fixListeners.size > 0,
  };
  return device;
}
