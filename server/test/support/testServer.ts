import { randomBytes } from 'node:crypto';
import { afterAll, inject } from 'vitest';
import {
  createDatabase,
  dropDatabase,
} from '../../../dev/database/postgresServer';
import type { Adapters } from '../../src/adapters/Adapters';
import { createServer } from '../../src/createServer';
import { SYSTEM_ACTOR } from '../../src/db/Actor';
import { Database } from '../../src/db/Database';
import { readSettings } from '../../src/settings';
import { createApiClient } from './apiClient';
import { waitForDayChange } from './dayChange';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Call at the top level of a test file. The server and its database end with the file. */
export async function startTestServer(
  adapters: Partial<Adapters> = {},
  environment: NodeJS.ProcessEnv = {},
) {
  await waitForDayChange();
  const databaseName = `spruceline_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await createDatabase(
    databaseName,
    inject('templateDatabaseName'),
  );
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    ...environment,
  });
  const server = await createServer(settings, {
    workerDirectory: inject('buildDirectory'),
    ...adapters,
  });
  afterAll(async () => {
    await server.close();
    await dropDatabase(databaseName);
  });
  const database: Database = server.app.get(Database);
  return {
    url: server.url,
    app: server.app,
    database,
    databaseUrl,
    anonymous: createApiClient(server.url),
    queryAsSystem: <Row>(sql: string, values?: unknown[]) =>
      database.runAs(SYSTEM_ACTOR, transaction =>
        transaction.query<Row>(sql, values),
      ),
  };
}
