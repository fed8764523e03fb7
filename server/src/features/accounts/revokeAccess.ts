import type { Transaction } from '../../db/Transaction';

/** Deletes the user's sessions, except `keptSessionId`, and their unused code. */
export async function revokeAccess(
  transaction: Transaction,
  userId: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await transaction.query(
    'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2',
    [userId, keptSessionId],
  );
  await transaction.query('DELETE FROM sign_in_codes WHERE user_id = $1', [
    userId,
  ]);
}
