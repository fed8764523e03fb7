import pg, { type PoolClient } from 'pg';
import type { DataSource, EntityManager } from 'typeorm';
import { coalesceWrites } from '../coalesceWrites';
import { ProblemError } from '../http/ProblemError';
import type { Actor, UserActor } from './Actor';
import { openRestrictedDataSource } from './dataSource';
import { Connection, Transaction } from './Transaction';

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

/** Resolves to false when the actor's key belongs to a committed write. */
async function claimIdempotencyKey(
  transaction: Transaction,
  actor: UserActor,
): Promise<boolean> {
  if (actor.idempotency === undefined) {
    return true;
  }
  const { key, request } = actor.idempotency;
  // A concurrent duplicate blocks on the primary key until the first one ends.
  const insertedRows = await transaction.queryPrepared(
    `INSERT INTO applied_writes (company_id, user_id, key, request) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING RETURNING key`,
    [actor.companyId, actor.userId, key, request],
  );
  if (insertedRows.length > 0) {
    return true;
  }
  const [appliedWrite] = await transaction.query<{ request: string }>(
    'SELECT request FROM applied_writes WHERE user_id = $1 AND key = $2',
    [actor.userId, key],
  );
  if (appliedWrite?.request !== request) {
    throw new ProblemError('idempotency_key_reused');
  }
  return false;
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

  runAs<Result>(actor: Actor, work: Work<Result>): Promise<Result> {
    return this.runTransaction(createBeginStatement(actor, 'READ WRITE'), work);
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
      }
      return steps.respond(transaction);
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
