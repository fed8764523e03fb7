import pg from 'pg';
import { DataSource } from 'typeorm';
import { ActorContext1799400000001 } from './migrations/1799400000001-ActorContext';
import { Accounts1799400000002 } from './migrations/1799400000002-Accounts';
import { Customers1799400000003 } from './migrations/1799400000003-Customers';
import { Jobs1799400000004 } from './migrations/1799400000004-Jobs';
import { Feed1799400000005 } from './migrations/1799400000005-Feed';
import { runWithSchemaLock } from './schemaLock';

// Default privileges would name the current login, and a dump that contains
// them cannot be restored by another one.
const TABLE_GRANTS = `
  GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO pg_database_owner;
  REVOKE ALL ON migrations FROM pg_database_owner`;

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
  await runWithSchemaLock(databaseUrl, async client => {
    await dataSource.initialize();
    try {
      await dataSource.runMigrations({ transaction: 'all' });
      await client.query(TABLE_GRANTS);
    } finally {
      await dataSource.destroy();
    }
  });
}
