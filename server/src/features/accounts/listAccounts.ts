import type { User } from '@spruceline/contract';
import type { Transaction } from '../../db/Transaction';

export interface Account extends Pick<
  User,
  'id' | 'companyId' | 'email' | 'active' | 'language'
> {
  companyName: string;
  passwordHash: string | null;
  /** True for a contact of a deactivated customer. */
  isPaused: boolean;
}

/** Lists an address's accounts in all companies, the most recently used first. */
export function listAccounts(
  transaction: Transaction,
  email: string,
): Promise<Account[]> {
  return transaction.query(
    `SELECT u.id, u.company_id, u.email, u.active, u.language, u.password_hash,
            companies.name AS company_name, customers.active IS FALSE AS is_paused
     FROM users u
     JOIN companies ON companies.id = u.company_id
     LEFT JOIN customers ON customers.id = u.customer_id
     WHERE u.email = $1
     ORDER BY u.active DESC, u.last_login_at DESC NULLS LAST, u.created_at DESC`,
    [email],
  );
}
