import { Database } from '../db/Database';
import { migrateDatabase } from '../db/migrateDatabase';
import { readSettings } from '../settings';

/** Migrates first, so that a command works before the server's first start. */
export async function runWithDatabase<Result>(
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { databaseUrl } = readSettings(process.env);
  await migrateDatabase(databaseUrl);
  const database = await Database.connect(databaseUrl);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
