import { randomBytes } from 'node:crypto';
import { onTestFinished } from 'vitest';
import {
  createDatabase,
  dropDatabase,
} from '../../../dev/database/postgresServer';

/** Resolves to the URL of an unmigrated database that is dropped when the test ends. */
export function createEmptyDatabase() {
  const databaseName = `spruceline_test_${randomBytes(6).toString('hex')}`;
  onTestFinished(() => dropDatabase(databaseName));
  return createDatabase(databaseName);
}
