import { addDays } from '@spruceline/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  createCompletedJob,
  createStartedJob,
  getJob,
  planJob,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createPlannedCompany() {
  const company = await createTestCompany(server);
  const { admin, customerX } = company;
  const futureJob = await planJob(company, { date: addDays(company.today, 2) });
  return {
    ...company,
    futureJob,
    setCustomerActive: (active: boolean) =>
      admin.patch(`/customers/${customerX.id}`, { active }),
    getStatus: async (job: { id: string }) => (await getJob(admin, job)).status,
  };
}

test('deactivating a customer cancels a future job and leaves a running one', async () => {
  const company = await createPlannedCompany();
  const runningJob = await createStartedJob(company);

  await company.setCustomerActive(false);

  expect(await company.getStatus(company.futureJob)).toBe('cancelled');
  expect(await company.getStatus(runningJob)).toBe('in_progress');
});

test('reactivating a customer reinstates only the jobs that the deactivation cancelled', async () => {
  const company = await createPlannedCompany();
  const cancelledJob = await planJob(company, {
    date: addDays(company.today, 3),
  });
  await company.admin.post(`/jobs/${cancelledJob.id}/cancel`);
  await company.setCustomerActive(false);

  await company.setCustomerActive(true);

  expect(await company.getStatus(company.futureJob)).toBe('scheduled');
  expect(await company.getStatus(cancelledJob)).toBe('cancelled');
});

test('deactivating a worker takes them off a future job and leaves a running one', async () => {
  const company = await createPlannedCompany();
  const { admin, cleanerA, futureJob } = company;
  const runningJob = await createStartedJob(company);

  await admin.patch(`/users/${cleanerA.id}`, { active: false });

  expect((await getJob(admin, futureJob)).workerIds).toEqual([]);
  expect((await getJob(admin, runningJob)).workerIds).toEqual([cleanerA.id]);
});

test('renames reach a scheduled job and leave a completed report', async () => {
  const company = await createPlannedCompany();
  const { admin, cleanerA, customerX, futureJob } = company;
  const report = await getJob(
    customerX.user,
    await createCompletedJob(company),
  );

  await admin.patch(`/customers/${customerX.id}`, { name: 'Finch Group' });
  await admin.patch(`/sites/${customerX.site.id}`, { address: '1 New Road' });
  await admin.patch(`/users/${cleanerA.id}`, { name: 'Anna Ionescu' });

  expect(await getJob(admin, futureJob)).toMatchObject({
    customerName: 'Finch Group',
    siteAddress: '1 New Road',
    workers: [{ name: 'Anna Ionescu' }],
  });
  expect(await getJob(customerX.user, report)).toEqual(report);
});

test('a worker who was deactivated while a job was cancelled is not reinstated with it', async () => {
  const { admin, cleanerA, futureJob, setCustomerActive } =
    await createPlannedCompany();
  await setCustomerActive(false);
  await admin.patch(`/users/${cleanerA.id}`, { active: false });

  await setCustomerActive(true);

  expect(await getJob(admin, futureJob)).toMatchObject({
    status: 'scheduled',
    workerIds: [],
  });
});

test("a deactivation that is undone after midnight reinstates the night's job", async () => {
  const company = await createPlannedCompany();
  const job = await planJob(company, { date: '2026-03-13' });
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime('2026-03-13T23:50:00+01:00');
  await company.setCustomerActive(false);

  vi.setSystemTime('2026-03-14T00:10:00+01:00');
  await company.setCustomerActive(true);

  expect(await company.getStatus(job)).toBe('scheduled');
});
