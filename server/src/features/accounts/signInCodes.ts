import { randomInt, randomUUID } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MINUTE_MS,
  type SignInCode,
} from '@spruceline/contract';
import type { Transaction } from '../../db/Transaction';
import { hashSecret } from './secrets';

const MAX_WRONG_TRIES = 5;

export interface StoredCode {
  id: string;
  /** Null for a mailed code. */
  userId: string | null;
  secretHash: string;
}

/**
 * Replaces the owner's previous code. An owner without `id` is an address: its
 * code is valid for all of its accounts, and must only be sent to that address.
 */
export async function issueSignInCode(
  transaction: Transaction,
  owner: { email: string; id?: string; companyId?: string },
): Promise<SignInCode> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = new Date(
    Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  ).toISOString();
  const conflictTarget =
    owner.id === undefined ? '(email) WHERE user_id IS NULL' : '(user_id)';
  await transaction.query(
    `INSERT INTO sign_in_codes (id, email, code_hash, expires_at, company_id, user_id)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT ${conflictTarget}
     DO UPDATE SET id = $1, email = $2, code_hash = $3, expires_at = $4, try_count = 0`,
    [
      randomUUID(),
      owner.email,
      await hashSecret(code),
      expiresAt,
      owner.companyId,
      owner.id,
    ],
  );
  return { code, expiresAt };
}

/** Counts the try before it is verified, so parallel guesses cannot exceed the limit. */
export function consumeCodeTry(
  transaction: Transaction,
  email: string,
): Promise<StoredCode[]> {
  return transaction.query(
    `UPDATE sign_in_codes SET try_count = try_count + 1
     WHERE email = $1 AND expires_at > now() AND try_count < $2
     RETURNING id, user_id, code_hash AS secret_hash`,
    [email, MAX_WRONG_TRIES],
  );
}

export async function refundCodeTry(
  transaction: Transaction,
  codeId: string,
): Promise<void> {
  await transaction.query(
    'UPDATE sign_in_codes SET try_count = try_count - 1 WHERE id = $1',
    [codeId],
  );
}

/** Resolves to false when the code was used or replaced in the meantime. */
export async function redeemCode(
  transaction: Transaction,
  codeId: string,
): Promise<boolean> {
  const deletedRows = await transaction.query(
    'DELETE FROM sign_in_codes WHERE id = $1 RETURNING id',
    [codeId],
  );
  return deletedRows.length > 0;
}
