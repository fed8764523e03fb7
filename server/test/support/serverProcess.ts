import { join } from 'node:path';
import { inject } from 'vitest';
import { startServerProcess } from '../../../dev/process/startServerProcess';

/** Starts the production bundle as a child process. The caller stops it. */
export function startProductionProcess(
  databaseUrl: string,
  environment: Record<string, string> = {},
) {
  return startServerProcess(join(inject('buildDirectory'), 'main.mjs'), {
    DATABASE_URL: databaseUrl,
    ...environment,
  });
}
