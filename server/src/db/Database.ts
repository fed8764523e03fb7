import pg, { type PoolClient } from 'pg';
import type { DataSource, EntityManager } from 'typeorm';
import { coalesceWrites } from '../coalesceWrites';
import { ProblemError } from '../http/ProblemError';
import { UnreadableResultError } from '../http/UnreadableResultError';
import type { Actor, UserActor } from './Actor';
import { claimIdempotencyKey } from './appliedWrites';
import { openRestrictedDataSource } from './dataSource';
import { toDatabaseError } from './toDatabaseError';
import { Connection, Transaction } from './Transaction';

const DEADLOCK_DETECTED = '40P01';
const MAX_DEADLOCK_RETRIES = 3;

/** One round trip opens the transaction and sets the context that policies read. */
function createBeginStatement(actor: Actor, mode: string): string {
  const user = actor.role === 'system' ? undefined : actor;
  const context = {
    role: actor.role,
    user_id: user?.userId,
    company_id: user?.companyId,
    customer_id: user?.customerId,
  };
  const assignments = Object.entries(context).map(
    ([name, value]) =>
      `SET LOCAL actor.${name} = ${pg.escapeLiteral(value ?? '')}`,
  );
  return [`BEGIN ${mode}`, ...assignments].join(';');
}

function throwUnavailable(cause: unknown): never {
  throw new ProblemError('unavailable', { cause });
}

type Work<Result> = (transaction: Transaction) => Promise<Result>;

/** The only access to PostgreSQL: a transaction under an actor's row-level security. */
export class Database {
  private constructor(private readonly dataSource: DataSource) {}

  static async connect(databaseUrl: string): Promise<Database> {
    return new Database(await openRestrictedDataSource(databaseUrl));
  }

  close(): Promise<void> {
    return this.dataSource.destroy();
  }

  /** Runs `work` again after a deadlock. Its side effects belong in `afterCommitHooks`. */
  async runAs<Result>(actor: Actor, work: Work<Result>): Promise<Result> {
    const beginStatement = createBeginStatement(actor, 'READ WRITE');
    for (let retryCount = 0; ; retryCount += 1) {
      try {
        return await this.runTransaction(beginStatement, work);
      } catch (error) {
        const isDeadlock = toDatabaseError(error)?.code === DEADLOCK_DETECTED;
        if (!isDeadlock || retryCount === MAX_DEADLOCK_RETRIES) {
          throw error;
        }
      }
    }
  }

  /** Read-only. All queries see one snapshot, so a record matches its revision. */
  readAs<Result>(actor: Actor, work: Work<Result>): Promise<Result> {
    const mode = 'ISOLATION LEVEL REPEATABLE READ READ ONLY';
    return this.runTransaction(createBeginStatement(actor, mode), work);
  }

  /** Skips `apply` when the request repeats an `Idempotency-Key`; always runs `respond`. */
  writeOnce<Result>(
    actor: UserActor,
    steps: { apply: Work<unknown>; respond: Work<Result> },
  ): Promise<Result> {
    return this.runAs(actor, async transaction => {
      if (await claimIdempotencyKey(transaction, actor)) {
        await steps.apply(transaction);
        return steps.respond(transaction);
      }
      return steps.respond(transaction).catch((error: unknown) => {
        const isNotFound =
          error instanceof ProblemError && error.problem.code === 'not_found';
        throw isNotFound ? new UnreadableResultError() : error;
      });
    });
  }

  /** Runs one constant statement with no actor: policies hide every company row. */
  queryAnonymously<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    return this.useConnection(client =>
      new Connection(client)
        .queryPrepared<Row>(text, values)
        .catch(throwUnavailable),
    );
  }

  private runTransaction<Result>(
    beginStatement: string,
    work: Work<Result>,
  ): Promise<Result> {
    return this.useConnection(async (client, manager) => {
      const transaction = new Transaction(client, manager);
      let result: Result;
      try {
        coalesceWrites(client.connection.stream);
        transaction.pipelineQuery(client.query(beginStatement));
        result = await work(transaction);
        for (const hook of transaction.beforeCommitHooks) {
          await hook();
        }
        const { command } = await client.query('COMMIT');
        await transaction.waitForPipelinedQueries();
        if (command !== 'COMMIT') {
          throw new Error(
            'The transaction was rolled back: `work` caught a query error',
          );
        }
      } catch (error) {
        // A failing ROLLBACK means that the connection is lost.
        await client.query('ROLLBACK').catch(throwUnavailable);
        // A pipelined query's error is the cause of any later one.
        await transaction.waitForPipelinedQueries();
        throw error;
      }
      transaction.afterCommitHooks.forEach(hook => hook());
      return result;
    });
  }

  private async useConnection<Result>(
    work: (client: PoolClient, manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    const queryRunner = this.dataSource.createQueryRunner();
    try {
      const client: PoolClient = await queryRunner
        .connect()
        .catch(throwUnavailable);
      return await work(client, queryRunner.manager);
    } finally {
      await queryRunner.release();
    }
  }
}
