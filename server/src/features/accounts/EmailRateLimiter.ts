import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { mapValues } from 'es-toolkit';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Database } from '../../db/Database';
import { ProblemError } from '../../http/ProblemError';

const QUARTER_HOUR_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;

const RATE_LIMITS = {
  wrongPassword: { points: 10, duration: QUARTER_HOUR_SECONDS },
  passwordChange: { points: 10, duration: QUARTER_HOUR_SECONDS },
  codeRequest: { points: 5, duration: QUARTER_HOUR_SECONDS },
  // Each code allows five guesses, so this bounds the guesses of a day.
  dailyCodeRequest: { points: 20, duration: DAY_SECONDS },
  invitation: { points: 5, duration: QUARTER_HOUR_SECONDS },
};
type Action = keyof typeof RATE_LIMITS;

function toKey(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}

/** Limits actions for each e-mail address, across all server processes. */
@Injectable()
export class EmailRateLimiter {
  private readonly limiters: Record<Action, RateLimiterPostgres>;

  constructor(database: Database) {
    const storeClient = {
      query: async ({ text, values }: { text: string; values: unknown[] }) => ({
        rows: await database.queryAnonymously(text, values),
      }),
    };
    this.limiters = mapValues(
      RATE_LIMITS,
      (limit, action) =>
        new RateLimiterPostgres({
          ...limit,
          keyPrefix: action,
          storeClient,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
          clearExpiredByTimeout: false,
        }),
    );
  }

  /** Throws `too_many_requests` once the limit is exceeded. */
  async consumeAttempt(action: Action, email: string): Promise<void> {
    try {
      await this.limiters[action].consume(toKey(email));
    } catch (rejection) {
      throw rejection instanceof RateLimiterRes
        ? new ProblemError('too_many_requests', {
            retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
          })
        : rejection;
    }
  }

  async refundAttempt(action: Action, email: string): Promise<void> {
    await this.limiters[action].reward(toKey(email));
  }
}
