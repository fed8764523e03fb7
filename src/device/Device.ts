import type { Coordinates } from '@spruceline/contract';
import type { ComponentType } from 'react';
import type { ImageSourcePropType } from 'react-native';

export type Unsubscribe = () => void;

/** Synchronous and durable: a value is stored when `setItem` returns. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  /** Throws when the value cannot be stored, for example on a full disk. */
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  listKeys(): string[];
  /** Reports keys that another browser tab changed. Never fires on a phone. */
  onExternalChange(listener: (key: string) => void): Unsubscribe;
}

export interface AsyncKeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CacheStorage extends AsyncKeyValueStorage {
  listKeys(): Promise<string[]>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocationFix extends Coordinates {
  /** Radius in metres. */
  accuracy: number;
  /** Epoch milliseconds of the measurement. */
  timestamp: number;
}

export interface LocationService {
  /** Never shows a system prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Requires a granted permission. A fix may be cached: check its timestamp. */
  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe;
}

export type PhotoResult =
  /** `fileName` identifies an image that is already in the FileStore. */
  | { status: 'picked'; fileName: string }
  /** `failed`: the camera is unavailable, or the file is not a readable image. */
  | { status: 'cancelled' | 'denied' | 'failed' | 'storage_full' };

export interface Camera {
  pickPhoto(source: 'camera' | 'library'): Promise<PhotoResult>;
}

/** A value that the platform's FormData accepts as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface ImageHandle {
  source: ImageSourcePropType;
  release(): void;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
}

/** Durable image files of the app, identified by relative file names. */
export interface FileStore {
  /** Resolves to the new file's name. Rejects with StorageFullError. */
  savePng(base64: string): Promise<string>;
  /** Resolves to null when the file does not exist. */
  getUploadPart(fileName: string): Promise<UploadPart | null>;
  /** Succeeds when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  openLocalImage(fileName: string): Promise<ImageHandle>;
  openRemoteImage(file: RemoteFile): Promise<ImageHandle>;
}

export interface SharedFile {
  /** A result of `toSafeFileName`. */
  fileName: string;
  mimeType: string;
  content: Blob;
}

export interface PickedDocument {
  name: string;
  size: number;
  part: UploadPart;
}

export interface Connectivity {
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface MapViewProps {
  position: Coordinates;
  accessToken: string;
}

/** Everything the app needs from its platform. An entry point passes one to App. */
export interface Device {
  /** Shown in the login log, for example "Android 15". */
  description: string;
  /** BCP 47 tag of the user's locale. */
  locale: string;
  /** Holds the outbox, drafts and preferences. */
  storage: KeyValueStorage;
  /** Holds copies of server records. */
  cache: CacheStorage;
  /** Holds the access token. */
  secureStorage: AsyncKeyValueStorage;
  location: LocationService;
  camera: Camera;
  files: FileStore;
  connectivity: Connectivity;
  createId(): string;
  /** Opens the share sheet on a phone; downloads the file in a browser. */
  shareFile(file: SharedFile): Promise<void>;
  /** Runs `task` while no other browser tab holds the lock `name`. */
  runExclusive<Result>(
    name: string,
    task: () => Promise<Result>,
  ): Promise<Result>;
  /** Undefined in browsers, which cannot open their own settings. */
  openSystemSettings?: () => Promise<void>;
  /** Resolves to null on cancel. Undefined where no file picker exists. */
  pickDocument?: (extensions: string[]) => Promise<PickedDocument | null>;
  /** Browsers only. They cache a failed import until the page reloads. */
  reloadApp?: () => void;
  /** Browsers only. Makes a reload or closing the tab ask for confirmation. */
  guardUnload?: () => Unsubscribe;
  MapView?: ComponentType<MapViewProps>;
}
