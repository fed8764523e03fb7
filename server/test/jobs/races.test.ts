import { randomUUID } from 'node:crypto';
import { addDays } from '@spruceline/contract';
import { expect, test } from 'vitest';
import { SYSTEM_ACTOR } from '../../src/db/Actor';
import { createTestCompany, type TestUser } from '../support/companyFixture';
import { createJobRequest, getJob, planJob } from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function countBlockedConnections() {
  const rows = await server.queryAsSystem(
    'SELECT FROM pg_locks JOIN pg_stat_activity USING (pid) WHERE datname = current_database() AND NOT granted',
  );
  return rows.length;
}

/** Holds the lock of `lockStatement` until each request in turn is blocked. */
async function sendWhileLocked(
  lockStatement: string,
  requests: (() => ReturnType<TestUser['get']>)[],
) {
  const responses: ReturnType<TestUser['get']>[] = [];
  await server.database.runAs(SYSTEM_ACTOR, async transaction => {
    await transaction.query(lockStatement);
    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await expect.poll(countBlockedConnections).toBe(responses.length);
    }
  });
  return Promise.all(responses);
}

test("a job's edit and its customer's rename that deadlock both succeed", async () => {
  const company = await createTestCompany(server);
  const { admin, customerX } = company;
  const job = await planJob(company);
  const task = { ...job.tasks[0], id: randomUUID(), label: 'Descale kettle' };

  const responses = await sendWhileLocked('SELECT FROM jobs FOR UPDATE', [
    () => admin.patch(`/jobs/${job.id}`, { tasks: [task] }),
    () => admin.patch(`/customers/${customerX.id}`, { name: 'Finch Group' }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(await getJob(admin, job)).toMatchObject({
    customerName: 'Finch Group',
    taskCount: job.taskCount + 1,
    revision: job.revision + 1,
  });
});

test('a worker who is deactivated while a job is being planned is taken off it', async () => {
  const company = await createTestCompany(server);
  const { admin, cleanerA } = company;
  await planJob(company, { workerIds: [] });
  const job = createJobRequest(company, { date: addDays(company.today, 2) });

  await sendWhileLocked('SELECT FROM feed_counters FOR UPDATE', [
    () => admin.post('/jobs', job),
    () => admin.patch(`/users/${cleanerA.id}`, { active: false }),
  ]);

  expect((await getJob(admin, job)).workerIds).toEqual([]);
});
