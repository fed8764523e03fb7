import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';

/** Hashes a password or a code with Argon2id. */
export function hashSecret(secret: string): Promise<string> {
  // Keyboards encode the same accented character in different ways.
  return hash(secret.normalize('NFKC'));
}

export function verifySecret(
  secretHash: string,
  secret: string,
): Promise<boolean> {
  return verify(secretHash, secret.normalize('NFKC'));
}

const getDummyHash = once(() => hashSecret(randomUUID()));

/** Without `rows` it verifies a dummy hash, so an unknown address costs the same time. */
export async function filterBySecret<Row extends { secretHash: string }>(
  rows: Row[],
  secret: string,
): Promise<Row[]> {
  if (rows.length === 0) {
    await verifySecret(await getDummyHash(), secret);
  }
  const results = await Promise.all(
    rows.map(row => verifySecret(row.secretHash, secret)),
  );
  return rows.filter((_row, index) => results[index]);
}
