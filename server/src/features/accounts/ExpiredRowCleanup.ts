import { Injectable, type OnModuleInit } from '@nestjs/common';
import { SYSTEM_ACTOR } from '../../db/Actor';
import { Database } from '../../db/Database';
import { WorkQueue } from '../../db/WorkQueue';

const DAILY_CRON = '17 3 * * *';

const DELETE_STATEMENTS = [
  'DELETE FROM sessions WHERE last_used_at < now() - session_lifetime()',
  'DELETE FROM sign_in_codes WHERE expires_at < now()',
  'DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000',
];

@Injectable()
export class ExpiredRowCleanup implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly workQueue: WorkQueue,
  ) {}

  onModuleInit(): Promise<void> {
    return this.workQueue.registerSchedule('account-cleanup', DAILY_CRON, () =>
      this.deleteExpiredRows(),
    );
  }

  deleteExpiredRows(): Promise<void> {
    return this.database.runAs(SYSTEM_ACTOR, async transaction => {
      for (const statement of DELETE_STATEMENTS) {
        await transaction.query(statement);
      }
    });
  }
}
