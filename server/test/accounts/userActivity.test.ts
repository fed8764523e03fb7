import { beforeAll, expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  completeJob,
  planJob,
  reportIrregularity,
  startJob,
  tickTask,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const { admin, cleanerA, cleanerB } = company;

/** A ticks two tasks; B ticks one and reports an irregularity. The job takes 90 minutes. */
async function completeSharedJob(date: string) {
  const job = await planJob(company, {
    date,
    workerIds: [cleanerA.id, cleanerB.id],
  });
  const at = `${date}T17:00:00Z`;
  await startJob(cleanerA, job, { at });
  await tickTask(cleanerA, job, 0, { at });
  await tickTask(cleanerA, job, 1, { at });
  await tickTask(cleanerB, job, 2, { at });
  await reportIrregularity(cleanerB, job, { at });
  await completeJob(cleanerA, job, { at: `${date}T18:30:00Z` });
}

async function getActivity(user: { id: string }, from: string, to: string) {
  return (await admin.get(`/users/${user.id}/activity?from=${from}&to=${to}`))
    .body;
}

beforeAll(async () => {
  for (const date of ['2025-01-01', '2025-01-31', '2025-02-01']) {
    await completeSharedJob(date);
  }
  await planJob(company, { date: '2025-01-31' });
});

test('the completed jobs of a range are counted, both end days included', async () => {
  expect(await getActivity(cleanerA, '2025-01-01', '2025-01-31')).toEqual({
    jobCount: 2,
    minutes: 180,
    taskCount: 4,
    irregularityCount: 0,
    days: [
      { date: '2025-01-01', minutes: 90 },
      { date: '2025-01-31', minutes: 90 },
    ],
  });
});

test("a partner gets the job's minutes and only their own entries", async () => {
  expect(await getActivity(cleanerB, '2025-02-01', '2025-02-28')).toMatchObject(
    { minutes: 90, taskCount: 1, irregularityCount: 1 },
  );
});

test('a backwards range is refused', async () => {
  const { errors } = await getActivity(cleanerA, '2025-02-01', '2025-01-01');

  expect(errors).toMatchObject([{ code: 'backwards_range' }]);
});
