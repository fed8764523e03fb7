import { setTimeout } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import type {
  CodeRequest,
  CodeRequestResult,
  LoginRequest,
  LoginResult,
} from '@spruceline/contract';
import { IsNull } from 'typeorm';
import { SYSTEM_ACTOR } from '../../../db/Actor';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { ProblemError } from '../../../http/ProblemError';
import { MailQueue } from '../../mail/MailQueue';
import { createSession } from '../createSession';
import { EmailRateLimiter } from '../EmailRateLimiter';
import { UserEntity } from '../entities';
import type { Account } from '../listAccounts';
import { LoginEventsService } from '../loginEvents/LoginEventsService';
import { AccountMails } from '../mails/AccountMails';
import { revokeAccess } from '../revokeAccess';
import { hashSecret } from '../secrets';
import { redeemCode } from '../signInCodes';
import { CredentialVerifier } from './CredentialVerifier';
import { SessionService } from './SessionService';

/** Hides how many accounts and codes an address has. */
const MIN_REFUSAL_DURATION_MS = 250;

function selectAccount(accounts: Account[]): Account {
  const usableAccounts = accounts.filter(
    ({ active, isPaused }) => active && !isPaused,
  );
  const [account] = usableAccounts;
  if (account === undefined) {
    const isPaused = accounts.some(({ active }) => active);
    throw new ProblemError(isPaused ? 'access_paused' : 'account_deactivated');
  }
  if (usableAccounts.length > 1) {
    throw new ProblemError('company_required', {
      companies: usableAccounts.map(({ companyId, companyName }) => ({
        id: companyId,
        name: companyName,
      })),
    });
  }
  return account;
}

/** Resolves to false when the account changed after its credentials were verified. */
async function updateAccount(
  transaction: Transaction,
  { id, email, passwordHash }: Account,
  changes: Pick<Partial<UserEntity>, 'language' | 'passwordHash'>,
): Promise<boolean> {
  const now = new Date().toISOString();
  const { affected } = await transaction.manager.update(
    UserEntity,
    { id, email, active: true, passwordHash: passwordHash ?? IsNull() },
    { ...changes, lastLoginAt: now, lastSeenAt: now },
  );
  return affected === 1;
}

@Injectable()
export class LoginService {
  constructor(
    private readonly database: Database,
    private readonly verifier: CredentialVerifier,
    private readonly rateLimiter: EmailRateLimiter,
    private readonly mailQueue: MailQueue,
    private readonly mails: AccountMails,
    private readonly sessions: SessionService,
    private readonly loginEvents: LoginEventsService,
  ) {}

  /** Does the same work for every address: the account is looked up in the background. */
  async requestCode(request: CodeRequest): Promise<CodeRequestResult> {
    await this.rateLimiter.consumeAttempt('codeRequest', request.email);
    await this.rateLimiter.consumeAttempt('dailyCodeRequest', request.email);
    await this.database.runAs(SYSTEM_ACTOR, transaction =>
      this.mails.enqueueCode(transaction, request),
    );
    return { canSendMail: this.mailQueue.canSendMail };
  }

  async logIn(request: LoginRequest): Promise<LoginResult> {
    const refusalDelay = setTimeout(MIN_REFUSAL_DURATION_MS);
    const { accounts, codeId } = await this.verifier.verifyCredentials(request);
    if (accounts.length === 0) {
      await refusalDelay;
      throw new ProblemError('invalid_credentials');
    }
    const account = selectAccount(accounts);
    const { language, newPassword } = request;
    let passwordHash: string | undefined;
    if (newPassword !== undefined) {
      await this.rateLimiter.consumeAttempt('passwordChange', account.email);
      passwordHash = await hashSecret(newPassword);
    }

    return this.database.runAs(SYSTEM_ACTOR, async transaction => {
      const isStillValid =
        (await updateAccount(transaction, account, {
          language,
          passwordHash,
        })) &&
        (codeId === undefined || (await redeemCode(transaction, codeId)));
      if (!isStillValid) {
        throw new ProblemError('invalid_credentials');
      }
      if (passwordHash !== undefined) {
        await revokeAccess(transaction, account.id);
      }
      const accessToken = await createSession(transaction, account);
      const session = await this.sessions.readSession(transaction, account.id);
      await this.loginEvents.recordLogin(transaction, session.user, request);
      return { accessToken, ...session };
    });
  }
}
