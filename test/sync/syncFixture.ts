import type { FeedEvent } from '@spruceline/contract';
import { inject, onTestFinished } from 'vitest';
import { createServer } from '../../server/src/createServer';
import { readSettings } from '../../server/src/settings';
import {
  createTestCompany,
  type TestUser,
} from '../../server/test/support/companyFixture';
import { readFeed } from '../../server/test/support/feedClient';
import { getJob, planJobWithTasks } from '../../server/test/support/jobFixture';
import type { TestServer } from '../../server/test/support/testServer';
import type { MemoryDevice } from '../support/createMemoryDevice';
import { TestPhone } from '../support/TestPhone';

/** For `expect.poll`, whose default timeout is shorter than the client's backoff. */
export const POLL = { timeout: 30_000, interval: 20 };

/** Starts another server on the database of `server`. The caller closes it. */
export function startSecondServer({ databaseUrl }: TestServer) {
  return createServer(readSettings({ DATABASE_URL: databaseUrl, PORT: '0' }), {
    workerDirectory: inject('buildDirectory'),
  });
}

/** Call inside a test. The phone closes when the test ends. */
export async function openPhone(
  server: Pick<TestServer, 'url'>,
  user: TestUser,
  device?: MemoryDevice,
) {
  const phone = await TestPhone.create(server.url, device);
  onTestFinished(() => phone.close());
  await phone.signIn(user);
  return phone;
}

/** Creates a company, a job for both cleaners, and cleaner A's signed-in phone. */
export async function createSyncFixture(
  server: TestServer,
  device?: MemoryDevice,
) {
  const company = await createTestCompany(server);
  const { admin, cleanerA, cleanerB } = company;
  const job = await planJobWithTasks(company, 3, [cleanerA.id, cleanerB.id]);
  const phone = await openPhone(server, cleanerA, device);
  return {
    company,
    admin,
    job,
    taskIds: job.tasks.map(task => task.id) as [string, string, string],
    phone,
    actions: phone.getActions(job.id),
    readServerJob: (id = job.id) => getJob(admin, { id }),
    readEvents: async (type: FeedEvent['type']) =>
      (await readFeed(server.url, admin)).filter(event => event.type === type),
    readSyncProblems: async () =>
      (await admin.get('/sync-problems')).body.items,
  };
}
