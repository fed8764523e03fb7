import { createHash, randomUUID } from 'node:crypto';
import type { UserActor } from './Actor';

/** The id for a create that supplies none. A repeated `Idempotency-Key` gets the same id. */
export function createRecordId({ userId, idempotency }: UserActor): string {
  if (idempotency === undefined) {
    return randomUUID();
  }
  return createHash('sha256')
    .update(userId + idempotency.key)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
