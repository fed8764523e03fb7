import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { SYSTEM_ACTOR } from '../../src/db/Actor';
import { Database } from '../../src/db/Database';
import { createSession } from '../../src/features/accounts/createSession';
import { createApiClient } from '../support/apiClient';
import { createEmptyDatabase } from '../support/emptyDatabase';
import { startProductionProcess } from '../support/serverProcess';

// Each release has a directory with a custom-format pg_dump and the responses
// that the release gave to its admin. Never regenerate an existing one.
const FIXTURE_DIRECTORY = join(import.meta.dirname, 'fixtures');

test.each(readdirSync(FIXTURE_DIRECTORY))(
  'a database of release %s opens with its records and images',
  async version => {
    const directory = join(FIXTURE_DIRECTORY, version);
    const { admin, responses, image } = JSON.parse(
      readFileSync(join(directory, 'expected.json'), 'utf8'),
    );
    const databaseUrl = await createEmptyDatabase();
    await execa('pg_restore', [
      '--no-owner',
      '--dbname',
      databaseUrl,
      join(directory, 'database.dump'),
    ]);

    const serverProcess = await startProductionProcess(databaseUrl);
    onTestFinished(() => serverProcess.stop());

    const database = await Database.connect(databaseUrl);
    onTestFinished(() => database.close());
    const accessToken = await database.runAs(SYSTEM_ACTOR, transaction =>
      createSession(transaction, admin),
    );
    const client = createApiClient(serverProcess.url, accessToken);
    for (const [path, body] of Object.entries<object>(responses)) {
      expect((await client.get(path)).body, path).toMatchObject(body);
    }
    const { bytes } = await client.get(image.path);
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(image.sha256);
  },
  120_000,
);
