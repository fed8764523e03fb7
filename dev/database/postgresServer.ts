import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { retry } from 'es-toolkit';
import pg from 'pg';
import { ConfigurationError } from '../../server/src/settings';
import { getConnectionAdvice } from './connectionAdvice';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECT_TIMEOUT_MS = 15_000;

/**
 * Returns the URL of `databaseName` on the developer's PostgreSQL server: the one
 * in DATABASE_URL, or else the one that `psql` would connect to.
 */
export function getDatabaseUrl(databaseName: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER } = process.env;
  if (DATABASE_URL) {
    return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
  }
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const parameters = new URLSearchParams({
    host: PGHOST ?? socketDirectory ?? 'localhost',
    port: PGPORT,
    user: PGUSER ?? userInfo().username,
  });
  return `postgres:///${databaseName}?${parameters}`;
}

/** Runs one statement on a connection of its own. */
export async function queryServer<Row extends pg.QueryResultRow>(
  sql: string,
  values: unknown[] = [],
  databaseName = 'postgres',
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } catch (error) {
    const advice = getConnectionAdvice(error as Error, client);
    throw advice === null ? error : new ConfigurationError(advice);
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  await queryServer(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const sql = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`;
  // FORCE fails while autovacuum is connected, unless the login is a superuser.
  await retry(() => queryServer(sql), {
    retries: 20,
    delay: 500,
  });
}
