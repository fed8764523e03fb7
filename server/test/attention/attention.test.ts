import { addDays, attentionSchema, HOUR_MS } from '@spruceline/contract';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  createCompletedJob,
  createStartedJob,
  planJob,
  reportIrregularity,
  startJob,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test("the dashboard counts today's jobs, and running jobs of any date", async () => {
  const company = await createTestCompany(server);
  await planJob(company);
  await planJob(company, { date: addDays(company.today, 2) });
  await createCompletedJob(company);
  await createCompletedJob(company, { date: addDays(company.today, -2) });
  const runningJob = await createStartedJob(company, {
    date: addDays(company.today, -2),
  });
  await reportIrregularity(company.cleanerA, runningJob);

  expect((await company.admin.get('/dashboard')).body).toMatchObject({
    pendingCount: 1,
    inProgressCount: 1,
    completedCount: 1,
    openIrregularityCount: 1,
    runningJobs: [{ id: runningJob.id }],
  });
});

test('the dashboard tells which setup steps are left', async () => {
  const { admin } = await createTestCompany(server);

  expect((await admin.get('/dashboard')).body.setup).toEqual({
    hasCustomer: true,
    hasSite: true,
    hasWorker: true,
    hasJob: false,
  });
});

test('attention lists open irregularities by severity', async () => {
  const company = await createTestCompany(server);
  const job = await planJob(company);
  for (const severity of ['medium', 'high', 'low'] as const) {
    await reportIrregularity(company.cleanerA, job, { severity });
  }

  expect(
    (await company.admin.get('/attention')).body.irregularities,
  ).toMatchObject({
    count: 3,
    items: [{ severity: 'high' }, { severity: 'medium' }, { severity: 'low' }],
  });
});

test('attention puts each kind of problem in its group', async () => {
  const company = await createTestCompany(server);
  const { admin, cleanerA } = company;
  const missedJob = await planJob(company, {
    date: addDays(company.today, -2),
  });
  const markedJob = await planJob(company);
  await startJob(cleanerA, markedJob, {
    at: new Date(Date.now() + HOUR_MS).toISOString(),
  });
  const { signatureId } = await createCompletedJob(company);
  await cleanerA.post('/sync-problems', {
    id: signatureId,
    kind: 'signature',
    code: 'file_missing',
  });

  expect(
    attentionSchema.parse((await admin.get('/attention')).body),
  ).toMatchObject({
    missingReports: { count: 1, items: [{ id: missedJob.id }] },
    timeChecks: { count: 1, items: [{ id: markedJob.id }] },
    failedUploads: { count: 1, items: [{ id: signatureId, remedy: 'none' }] },
    syncProblems: { count: 0 },
  });
});
