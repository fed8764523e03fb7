import type { Job } from '@spruceline/contract';
import type { MemoryDevice } from './createMemoryDevice';
import { createTestJob, type TestJobFields } from './createTestJob';
import { createTestSession } from './createTestSession';
import { renderApp } from './renderApp';
import { createJobRoutes } from './stubRoutes';

const session = createTestSession('cleaner');

export function createCleanerJob(fields?: TestJobFields) {
  return createTestJob(session, fields);
}

/** The server answers reads of `jobs` only, so every write stays in the outbox. */
export function renderCleanerApp(
  path: string,
  jobs: Job[],
  device?: MemoryDevice,
) {
  return renderApp({ session, path, device, routes: createJobRoutes(jobs) });
}
