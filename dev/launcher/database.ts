import { createHash } from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  queryServer,
} from '../database/postgresServer';
import { ConfigurationError } from '../../server/src/settings';

const NAME_PREFIX = 'spruceline_dev_';

/** Each checkout has a database of its own, because their schemas may differ. */
export const DEFAULT_DATABASE_NAME =
  NAME_PREFIX +
  createHash('sha1')
    .update(import.meta.dirname)
    .digest('hex')
    .slice(0, 8);

export async function prepareDatabase(
  databaseName: string,
  { reset }: { reset: boolean },
): Promise<void> {
  // Keeps test logins, and --reset, away from every other database.
  if (!new RegExp(`^${NAME_PREFIX}\\w+$`).test(databaseName)) {
    throw new ConfigurationError(
      `--database must be ${NAME_PREFIX} followed by letters or digits.`,
    );
  }
  if (reset) {
    await dropDatabase(databaseName);
  }
  const matches = await queryServer(
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (matches.length === 0) {
    await createDatabase(databaseName);
  }
}
