import { DAY_MS, HOUR_MS } from '@spruceline/contract';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  completeJob,
  createJobRequest,
  planJob,
  reportIrregularity,
  startJob,
  tickTask,
  uploadImage,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function setSubscriptionEnd(companyId: string, offsetMs: number) {
  return server.queryAsSystem(
    'UPDATE companies SET subscription_until = $2 WHERE id = $1',
    [companyId, new Date(Date.now() + offsetMs)],
  );
}

/** The subscription lapsed an hour ago, after the job was planned. */
async function createLapsedCompany() {
  const company = await createTestCompany(server);
  const job = await planJob(company);
  await setSubscriptionEnd(company.id, -HOUR_MS);
  return { ...company, job };
}

test('a new job is refused', async () => {
  const company = await createLapsedCompany();

  expect(
    (await company.admin.post('/jobs', createJobRequest(company))).status,
  ).toBe(402);
});

test('a start stamped after the lapse is refused until the renewal', async () => {
  const { id, cleanerA, job } = await createLapsedCompany();

  expect((await startJob(cleanerA, job)).status).toBe(402);
  await setSubscriptionEnd(id, DAY_MS);
  expect((await startJob(cleanerA, job)).status).toBe(200);
});

test('all work on a job whose start is stamped before the lapse is accepted', async () => {
  const { cleanerA, job } = await createLapsedCompany();

  await startJob(cleanerA, job, {
    at: new Date(Date.now() - 2 * HOUR_MS).toISOString(),
  });
  await tickTask(cleanerA, job);
  await reportIrregularity(cleanerA, job);
  const { body } = await completeJob(cleanerA, job);

  expect(body).toMatchObject({
    status: 'completed',
    doneCount: 1,
    irregularities: [{ category: 'damage' }],
  });
  expect(
    (await uploadImage(cleanerA, 'signature', body.signatureId)).status,
  ).toBe(201);
});

test('only the admin still reads jobs', async () => {
  const { admin, cleanerA, customerX, job } = await createLapsedCompany();

  const responses = await Promise.all(
    [admin, cleanerA, customerX.user].map(user => user.get(`/jobs/${job.id}`)),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 402, 402]);
});
