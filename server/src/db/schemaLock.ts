import pg from 'pg';
import { ConfigurationError } from '../settings';
import { CONNECT_TIMEOUT_MS } from './dataSource';

/** Serialises schema changes among server processes that start at the same time. */
export async function runWithSchemaLock(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(
      `Cannot connect to DATABASE_URL: ${error.message || error.code}`,
    );
  });
  try {
    await client.query(
      `SELECT pg_advisory_lock(hashtext('spruceline_schema'))`,
    );
    await work(client);
  } finally {
    await client.end();
  }
}
