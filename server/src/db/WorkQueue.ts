import { Logger } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { CONNECT_TIMEOUT_MS } from './dataSource';
import { runWithSchemaLock } from './schemaLock';
import type { Transaction } from './Transaction';

const DEFAULT_RETRY_OPTIONS = {
  retryLimit: 10,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 300,
};
const STOP_TIMEOUT_MS = 5000;

// Lets a request's transaction enqueue work without reading any payload.
const ENQUEUE_GRANTS = `
  GRANT USAGE ON SCHEMA pgboss TO pg_database_owner;
  GRANT SELECT ON pgboss.queue TO pg_database_owner;
  GRANT INSERT, SELECT (id) ON pgboss.job TO pg_database_owner`;

const logger = new Logger('WorkQueue');

/** Background work with retries, stored in PostgreSQL and shared by all processes. */
export class WorkQueue {
  private readonly workerIds = new Map<string, string>();

  private constructor(
    private readonly boss: PgBoss,
    private readonly databaseUrl: string,
  ) {}

  static async start(databaseUrl: string): Promise<WorkQueue> {
    const poolOptions = {
      connectionString: databaseUrl,
      max: 2,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    };
    const boss = new PgBoss(poolOptions);
    boss.on('error', error => logger.warn(error.message));
    await runWithSchemaLock(databaseUrl, async client => {
      await boss.start();
      await client.query(ENQUEUE_GRANTS);
    });
    return new WorkQueue(boss, databaseUrl);
  }

  stop(): Promise<void> {
    return this.boss.stop({ timeout: STOP_TIMEOUT_MS });
  }

  /** Call from `onModuleInit`. A handler that rejects is retried with backoff. */
  async registerHandler<Payload extends object>(
    queueName: string,
    handler: (payload: Payload) => Promise<void>,
  ): Promise<void> {
    if ((await this.boss.getQueue(queueName)) === null) {
      await runWithSchemaLock(this.databaseUrl, () =>
        this.boss.createQueue(queueName),
      );
    }
    const workerId = await this.boss.work<Payload>(queueName, async items => {
      try {
        for (const item of items) {
          await handler(item.data);
        }
      } catch (error) {
        logger.warn(`${queueName} failed: ${String(error)}`);
        throw error;
      } finally {
        // Skips the polling interval, so that a backlog drains at full speed.
        this.notifyWorker(queueName);
      }
    });
    this.workerIds.set(queueName, workerId);
  }

  /** Runs `handler` on one of the processes each time `cron` (UTC) matches. */
  async registerSchedule(
    queueName: string,
    cron: string,
    handler: () => Promise<void>,
  ): Promise<void> {
    await this.registerHandler(queueName, handler);
    await this.boss.schedule(queueName, cron);
  }

  /** The work item is committed or rolled back with `transaction`. */
  async enqueue(
    transaction: Transaction,
    queueName: string,
    payload: object,
    options: PgBoss.SendOptions = {},
  ): Promise<void> {
    const db: PgBoss.Db = {
      executeSql: async (text, values) => ({
        rows: await transaction.query(text, values),
      }),
    };
    const itemId = await this.boss.send(queueName, payload, {
      ...DEFAULT_RETRY_OPTIONS,
      ...options,
      db,
    });
    if (itemId === null) {
      throw new Error(`No handler is registered for queueName "${queueName}"`);
    }
    transaction.afterCommitHooks.push(() => this.notifyWorker(queueName));
  }

  private notifyWorker(queueName: string): void {
    const workerId = this.workerIds.get(queueName);
    if (workerId !== undefined) {
      this.boss.notifyWorker(workerId);
    }
  }
}
