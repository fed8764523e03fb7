import { expect, it, vi } from 'vitest';
import { loadEncryptionKey } from './loadEncryptionKey';

function createKeychain() {
  const items = new Map();
  return {
    getItem: vi.fn(async key => items.get(key) ?? null),
    setItem: async (key, value) => void items.set(key, value),
  };
}

it('creates a key of the 32 bytes that MMKV accepts', async () => {
  expect(Buffer.byteLength(await loadEncryptionKey(createKeychain()))).toBe(32);
});

it('creates a different key for each installation', async () => {
  expect(await loadEncryptionKey(createKeychain())).not.toBe(
    await loadEncryptionKey(createKeychain()),
  );
});

it('keeps the stored key through a keychain read error', async () => {
  const keychain = createKeychain();
  const key = await loadEncryptionKey(keychain);
  keychain.getItem.mockRejectedValueOnce(new Error('Keystore is busy'));

  await expect(loadEncryptionKey(keychain)).rejects.toThrow('Keystore is busy');
  expect(await loadEncryptionKey(keychain)).toBe(key);
});
