import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { build } from 'rolldown';
import type { TestProject } from 'vitest/node';
import {
  createDatabase,
  dropDatabase,
} from '../../../dev/database/postgresServer';
import buildConfig from '../../rolldown.config';
import { migrateDatabase } from '../../src/db/migrateDatabase';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
    buildDirectory: string;
  }
}

/**
 * Migrates one template database, which each test file then clones, and builds
 * the server for worker threads and child processes.
 */
export default async function prepareTestRun(project: TestProject) {
  const runId = randomBytes(6).toString('hex');
  const databaseName = `spruceline_test_template_${runId}`;
  const buildDirectory = resolve(
    project.config.root,
    `node_modules/.cache/test-server-${runId}`,
  );

  async function removeArtifacts() {
    await rm(buildDirectory, { recursive: true, force: true });
    await dropDatabase(databaseName);
  }

  const databaseUrl = await createDatabase(databaseName);
  try {
    await migrateDatabase(databaseUrl);
    await build({
      ...buildConfig,
      output: { ...buildConfig.output, dir: buildDirectory },
    });
  } catch (error) {
    await removeArtifacts();
    throw error;
  }
  project.provide('templateDatabaseName', databaseName);
  project.provide('buildDirectory', buildDirectory);
  return removeArtifacts;
}
