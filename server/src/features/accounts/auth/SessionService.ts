import { Injectable } from '@nestjs/common';
import type {
  Session,
  SetPasswordRequest,
  UpdateProfileRequest,
  User,
} from '@spruceline/contract';
import { SYSTEM_ACTOR, type UserActor } from '../../../db/Actor';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { ProblemError, requireFound } from '../../../http/ProblemError';
import { Settings } from '../../../settings';
import { MailQueue } from '../../mail/MailQueue';
import { readCompany } from '../companies/readCompany';
import { EmailRateLimiter } from '../EmailRateLimiter';
import { SessionEntity, UserEntity } from '../entities';
import { revokeAccess } from '../revokeAccess';
import { hashSecret, verifySecret } from '../secrets';
import { readUser } from '../users/readUser';

/** What a signed-in user does with their own account. */
@Injectable()
export class SessionService {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly mailQueue: MailQueue,
    private readonly rateLimiter: EmailRateLimiter,
  ) {}

  async readSession(
    transaction: Transaction,
    userId: string,
  ): Promise<Session> {
    const user = await readUser(transaction, userId);
    return {
      user,
      company: await readCompany(transaction, user.companyId),
      server: {
        canSendMail: this.mailQueue.canSendMail,
        mapboxToken: this.settings.mapboxToken ?? null,
      },
    };
  }

  getSession(actor: UserActor): Promise<Session> {
    return this.database.readAs(actor, transaction =>
      this.readSession(transaction, actor.userId),
    );
  }

  async logOut(actor: UserActor): Promise<void> {
    await this.database.runAs(actor, ({ manager }) =>
      manager.delete(SessionEntity, actor.sessionId),
    );
  }

  logOutOthers(actor: UserActor): Promise<void> {
    // Only admins and the system actor may delete a sign-in code.
    return this.database.runAs(SYSTEM_ACTOR, transaction =>
      revokeAccess(transaction, actor.userId, actor.sessionId),
    );
  }

  updateProfile(
    actor: UserActor,
    { name, language, mailReports }: UpdateProfileRequest,
  ): Promise<User> {
    return this.database.writeOnce(actor, {
      apply: transaction =>
        transaction.query('SELECT update_own_profile($1, $2, $3)', [
          name,
          language,
          mailReports,
        ]),
      respond: transaction => readUser(transaction, actor.userId),
    });
  }

  async setPassword(
    actor: UserActor,
    { password, currentPassword = '' }: SetPasswordRequest,
  ): Promise<void> {
    const user = requireFound(
      await this.database.readAs(actor, ({ manager }) =>
        manager.findOne(UserEntity, {
          where: { id: actor.userId },
          select: { id: true, email: true, passwordHash: true },
        }),
      ),
    );
    await this.rateLimiter.consumeAttempt('passwordChange', user.email);
    if (
      user.passwordHash &&
      !(await verifySecret(user.passwordHash, currentPassword))
    ) {
      throw new ProblemError('wrong_password');
    }
    const passwordHash = await hashSecret(password);
    await this.database.runAs(SYSTEM_ACTOR, async transaction => {
      await transaction.manager.update(UserEntity, user.id, { passwordHash });
      await revokeAccess(transaction, user.id, actor.sessionId);
    });
  }
}
