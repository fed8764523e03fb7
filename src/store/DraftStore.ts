import type { KeyValueStorage } from '../device/Device';
import { readValue, writeValue } from './storedValue';

/** One user's unsaved form values, by name. */
export class DraftStore {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  read<Draft>(name: string): Draft | null {
    return readValue(this.storage, this.keyPrefix + name);
  }

  /** Throws StorageFullError. */
  save(name: string, draft: unknown): void {
    writeValue(this.storage, this.keyPrefix + name, draft);
  }

  remove(name: string): void {
    this.storage.removeItem(this.keyPrefix + name);
  }
}
