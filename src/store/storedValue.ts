import type { KeyValueStorage } from '../device/Device';
import { StorageFullError } from '../types/StorageFullError';

/** Increment it when a stored shape changes, and upgrade in `deserializeValue`. */
const FORMAT_VERSION = 1;

export function serializeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns null for a missing or corrupt value and for an unknown version. */
export function deserializeValue<Value>(text: string | null): Value | null {
  if (text === null) {
    return null;
  }
  try {
    const { version, value } = JSON.parse(text);
    return version === FORMAT_VERSION ? value : null;
  } catch {
    return null;
  }
}

export function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
): Value | null {
  return deserializeValue(storage.getItem(key));
}

export function writeValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): void {
  try {
    storage.setItem(key, serializeValue(value));
  } catch (error) {
    throw new StorageFullError(key, error);
  }
}

/** The prefix of every key that belongs to one user on one server. */
export function getUserKeyPrefix(serverUrl: string, userId: string): string {
  return `${serverUrl}|${userId}|`;
}
