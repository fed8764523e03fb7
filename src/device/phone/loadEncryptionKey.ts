import type { AsyncKeyValueStorage } from '../Device';

const STORAGE_KEY = 'storage-encryption-key';

/** Encodes to 32 base64 characters, MMKV's maximum key length for AES-256. */
const RANDOM_BYTE_COUNT = 24;

/**
 * Creates the key on first use. A read error rejects instead, because a new key
 * would make the stored outbox unreadable.
 */
export async function loadEncryptionKey(
  keychain: AsyncKeyValueStorage,
): Promise<string> {
  const storedKey = await keychain.getItem(STORAGE_KEY);
  if (storedKey !== null) {
    return storedKey;
  }
  const bytes = globalThis.crypto.getRandomValues(
    new Uint8Array(RANDOM_BYTE_COUNT),
  );
  const newKey = btoa(String.fromCharCode(...bytes));
  await keychain.setItem(STORAGE_KEY, newKey);
  return newKey;
}
