import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { isSubscriptionActive } from '@spruceline/contract';
import type { UserActor } from '../db/Actor';
import { Database } from '../db/Database';
import { ProblemError } from './ProblemError';

export function hashAccessToken(accessToken: string): string {
  return createHash('sha256').update(accessToken).digest('hex');
}

@Injectable()
export class Authenticator {
  constructor(private readonly database: Database) {}

  async authenticate(
    accessToken: string | undefined,
    { allowLapsed }: { allowLapsed: boolean },
  ): Promise<UserActor> {
    if (accessToken === undefined) {
      throw new ProblemError('unauthenticated');
    }
    const [session] = await this.database.queryAnonymously<
      UserActor & { customerActive: boolean | null }
    >('SELECT * FROM authenticate_session($1)', [hashAccessToken(accessToken)]);
    if (session === undefined) {
      throw new ProblemError('unauthenticated');
    }
    const { customerActive, ...actor } = session;
    if (customerActive === false) {
      throw new ProblemError('access_paused');
    }
    const requiresSubscription = actor.role !== 'admin' && !allowLapsed;
    if (
      requiresSubscription &&
      !isSubscriptionActive(actor.subscriptionUntil, Date.now())
    ) {
      throw new ProblemError('subscription_inactive');
    }
    return actor;
  }
}
