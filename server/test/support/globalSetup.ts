import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import {
  createDatabase,
  dropDatabase,
} from '../../../dev/database/postgresServer';
import { migrateDatabase } from '../../src/db/migrateDatabase';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file then clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = `spruceline_test_template_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await createDatabase(databaseName);
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    await dropDatabase(databaseName);
    throw error;
  }
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
