import { ProblemError } from '../http/ProblemError';
import type { UserActor } from './Actor';
import type { Transaction } from './Transaction';

/** Resolves to false when the actor's key belongs to a committed write. */
export async function claimIdempotencyKey(
  transaction: Transaction,
  actor: UserActor,
): Promise<boolean> {
  if (actor.idempotency === undefined) {
    return true;
  }
  const { key, request } = actor.idempotency;
  // A concurrent duplicate blocks on the primary key until the first one ends.
  const insertedRows = await transaction.queryPrepared(
    `INSERT INTO applied_writes (company_id, user_id, key, request)
     VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING RETURNING key`,
    [actor.companyId, actor.userId, key, request],
  );
  if (insertedRows.length > 0) {
    return true;
  }
  const [appliedWrite] = await transaction.query<{ request: string }>(
    'SELECT request FROM applied_writes WHERE user_id = $1 AND key = $2',
    [actor.userId, key],
  );
  if (appliedWrite?.request !== request) {
    throw new ProblemError('idempotency_key_reused');
  }
  return false;
}

/** Resolves to those of `keys` that belong to the actor's committed writes. */
export async function findAppliedKeys(
  transaction: Transaction,
  actor: UserActor,
  keys: readonly string[],
): Promise<Set<string>> {
  const rows = await transaction.query<{ key: string }>(
    'SELECT key FROM applied_writes WHERE user_id = $1 AND key = ANY($2)',
    [actor.userId, keys],
  );
  return new Set(rows.map(row => row.key));
}
