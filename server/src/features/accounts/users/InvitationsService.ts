import { Injectable } from '@nestjs/common';
import type { SignInCode, User } from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { ProblemError } from '../../../http/ProblemError';
import { MailQueue } from '../../mail/MailQueue';
import { EmailRateLimiter } from '../EmailRateLimiter';
import { AccountMails } from '../mails/AccountMails';
import { issueSignInCode } from '../signInCodes';
import { readUser } from './readUser';

async function readActiveUser(
  transaction: Transaction,
  id: string,
): Promise<User> {
  const user = await readUser(transaction, id);
  if (!user.active) {
    throw new ProblemError('user_inactive');
  }
  return user;
}

@Injectable()
export class InvitationsService {
  constructor(
    private readonly database: Database,
    private readonly mailQueue: MailQueue,
    private readonly mails: AccountMails,
    private readonly rateLimiter: EmailRateLimiter,
  ) {}

  async resendInvitation(actor: UserActor, id: string): Promise<void> {
    const user = await this.database.readAs(actor, transaction =>
      readActiveUser(transaction, id),
    );
    if (!this.mailQueue.canSendMail) {
      throw new ProblemError('mail_unavailable');
    }
    await this.rateLimiter.consumeAttempt('invitation', user.email);
    await this.database.writeOnce(actor, {
      apply: transaction => this.mails.enqueueInvitation(transaction, id),
      respond: () => Promise.resolve(),
    });
  }

  createSignInCode(actor: UserActor, id: string): Promise<SignInCode> {
    return this.database.runAs(actor, async transaction =>
      issueSignInCode(transaction, await readActiveUser(transaction, id)),
    );
  }
}
