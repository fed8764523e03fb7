/** The device could not store a value. Nothing was changed. */
export class StorageFullError extends Error {
  readonly code = 'storage_full';

  constructor(key: string, cause: unknown) {
    super(`Could not store the value of key "${key}"`, { cause });
    this.name = 'StorageFullError';
  }
}
