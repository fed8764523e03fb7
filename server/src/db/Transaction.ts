import { createHash } from 'node:crypto';
import { camelCase, memoize, noop } from 'es-toolkit';
import type { PoolClient, QueryConfig } from 'pg';
import type { EntityManager } from 'typeorm';
import { coalesceWrites } from '../coalesceWrites';

const toPropertyName = memoize((columnName: string) => camelCase(columnName));

const getStatementName = memoize((sql: string) =>
  createHash('sha1').update(sql).digest('hex'),
);

/** Copies of one template share a shape. V8 stores a wide object built key by key as a slow dictionary. */
function toObjects(keys: string[], rows: unknown[][]): object[] {
  const template = Object.fromEntries<unknown>(keys.map(key => [key, null]));
  return rows.map(values => {
    const row = { ...template };
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row;
  });
}

/** A database connection. The rows of raw queries have camelCase keys. */
export class Connection {
  constructor(private readonly client: PoolClient) {}

  query<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    return this.execute({ text, values });
  }

  /** Plans `text` once for each connection. For constant SQL on hot paths. */
  queryPrepared<Row>(text: string, values: unknown[]): Promise<Row[]> {
    return this.execute({ name: getStatementName(text), text, values });
  }

  private async execute<Row>(config: QueryConfig): Promise<Row[]> {
    coalesceWrites(this.client.connection.stream);
    const { fields, rows } = await this.client.query<unknown[]>({
      rowMode: 'array',
      ...config,
    });
    const keys = fields.map(field => toPropertyName(field.name));
    return toObjects(keys, rows) as Row[];
  }
}

export class Transaction extends Connection {
  /** Run in order as the last statements of the transaction. */
  readonly beforeCommitHooks: (() => Promise<void>)[] = [];
  /** Run only if the commit succeeded. Must not throw. */
  readonly afterCommitHooks: (() => void)[] = [];
  private readonly pipelinedQueries: Promise<unknown>[] = [];

  constructor(
    client: PoolClient,
    /** Omits `save` and `remove`, which open and commit a transaction of their own. */
    readonly manager: Omit<EntityManager, 'save' | 'remove' | 'transaction'>,
  ) {
    super(client);
  }

  /** Lets `query` share a round trip with the next one. Its error fails the transaction. */
  pipelineQuery(query: Promise<unknown>): void {
    query.catch(noop);
    this.pipelinedQueries.push(query);
  }

  async waitForPipelinedQueries(): Promise<void> {
    for (const query of this.pipelinedQueries) {
      await query;
    }
  }
}
