import { Injectable } from '@nestjs/common';
import type { Credentials } from '@spruceline/contract';
import { SYSTEM_ACTOR } from '../../../db/Actor';
import { Database } from '../../../db/Database';
import { EmailRateLimiter } from '../EmailRateLimiter';
import { type Account, listAccounts } from '../listAccounts';
import { filterBySecret } from '../secrets';
import { consumeCodeTry, refundCodeTry } from '../signInCodes';

interface Verification {
  accounts: Account[];
  /** The matching code. It stays valid until it is redeemed. */
  codeId?: string;
}

/** Hashes are verified outside transactions, so that they hold no connection. */
@Injectable()
export class CredentialVerifier {
  constructor(
    private readonly database: Database,
    private readonly rateLimiter: EmailRateLimiter,
  ) {}

  /** Resolves to the accounts that the credentials match. */
  async verifyCredentials({
    email,
    password = '',
    code,
    companyId,
  }: Credentials): Promise<Verification> {
    const accounts = await this.database.readAs(SYSTEM_ACTOR, transaction =>
      listAccounts(transaction, email),
    );
    const candidates = accounts.filter(
      account => companyId === undefined || account.companyId === companyId,
    );
    return code === undefined
      ? this.verifyPassword(email, password, candidates)
      : this.verifyCode(email, code, candidates);
  }

  private async verifyPassword(
    email: string,
    password: string,
    candidates: Account[],
  ): Promise<Verification> {
    await this.rateLimiter.consumeAttempt('wrongPassword', email);
    const accounts = await filterBySecret(
      candidates.flatMap(account =>
        account.passwordHash === null
          ? []
          : { ...account, secretHash: account.passwordHash },
      ),
      password,
    );
    if (accounts.length > 0) {
      // No reset: the address may belong to someone else in another company.
      await this.rateLimiter.refundAttempt('wrongPassword', email);
    }
    return { accounts };
  }

  private async verifyCode(
    email: string,
    code: string,
    candidates: Account[],
  ): Promise<Verification> {
    const storedCodes = await this.database.runAs(SYSTEM_ACTOR, transaction =>
      consumeCodeTry(transaction, email),
    );
    const [match] = await filterBySecret(storedCodes, code);
    if (match === undefined) {
      return { accounts: [] };
    }
    await this.database.runAs(SYSTEM_ACTOR, transaction =>
      refundCodeTry(transaction, match.id),
    );
    return {
      codeId: match.id,
      accounts: candidates.filter(
        account => match.userId === null || match.userId === account.id,
      ),
    };
  }
}
