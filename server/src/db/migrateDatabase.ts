import pg from 'pg';
import { DataSource } from 'typeorm';
import { ActorContext1799400000001 } from './migrations/1799400000001-ActorContext';
import { Accounts1799400000002 } from './migrations/1799400000002-Accounts';
import { Customers1799400000003 } from './migrations/1799400000003-Customers';
import { Jobs1799400000004 } from './migrations/1799400000004-Jobs';
import { Feed1799400000005 } from './migrations/1799400000005-Feed';
import { runWithSchemaLock } from './schemaLock';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const dataSource = new DataSource({
    type: 'postgres',
    driver: pg,
    installExtensions: false,
    extra: { connectionString: databaseUrl },
    migrations: [
      ActorContext1799400000001,
      Accounts1799400000002,
      Customers1799400000003,
      Jobs1799400000004,
      Feed1799400000005,
    ],
  });
  await runWithSchemaLock(databaseUrl, async () => {
    await dataSource.initialize();
    try {
      await dataSource.runMigrations({ transaction: 'all' });
    } finally {
      await dataSource.destroy();
    }
  });
}
