import { randomUUID } from 'node:crypto';
import { addDays, MINUTE_MS } from '@spruceline/contract';
import { expect, test } from 'vitest';
import { createTestCompany, type TestCompany } from '../support/companyFixture';
import { planJob } from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Completes a 90-minute job with one of its four tasks done. */
async function completeJob(company: TestCompany, fields: object = {}) {
  const { cleanerA } = company;
  const { id, tasks } = await planJob(company, fields);
  const now = Date.now();
  const at = new Date(now).toISOString();
  await cleanerA.post(`/jobs/${id}/start`, {
    at: new Date(now - 90 * MINUTE_MS).toISOString(),
  });
  await cleanerA.patch(`/jobs/${id}/task-entries`, {
    changes: [{ writeId: randomUUID(), id: tasks[0]!.id, done: true, at }],
  });
  await cleanerA.post(`/jobs/${id}/complete`, {
    at,
    skipReason: 'Nobody there',
  });
  return (await company.admin.get(`/jobs/${id}`)).body;
}

function setActive({ admin, customerX }: TestCompany, active: boolean) {
  return admin.patch(`/customers/${customerX.id}`, { active });
}

async function getJobStatus({ admin }: TestCompany, id: string) {
  return (await admin.get(`/jobs/${id}`)).body.status;
}

test('deleting a customer removes its sites and accounts', async () => {
  const { admin, customerX } = await createTestCompany(server);
  expect((await admin.delete(`/customers/${customerX.id}`)).status).toBe(204);
  expect((await admin.get(`/sites/${customerX.site.id}`)).status).toBe(404);
  expect((await customerX.user.get('/sites')).status).toBe(401);
});

test('deleting a customer with jobs is refused', async () => {
  const company = await createTestCompany(server);
  await planJob(company);
  const { body } = await company.admin.delete(
    `/customers/${company.customerX.id}`,
  );
  expect(body).toMatchObject({ status: 409, code: 'customer_has_jobs' });
});

test('a late create does not bring a deleted customer back', async () => {
  const { admin, customerX } = await createTestCompany(server);
  await admin.delete(`/customers/${customerX.id}`);
  expect(
    (await admin.post('/customers', { id: customerX.id, name: 'Alder' }))
      .status,
  ).toBe(409);
});

test('deactivating cancels future jobs', async () => {
  const company = await createTestCompany(server);
  const job = await planJob(company, { date: addDays(company.today, 3) });
  await setActive(company, false);
  expect(await getJobStatus(company, job.id)).toBe('cancelled');
});

test('deactivating keeps every report', async () => {
  const company = await createTestCompany(server);
  const report = await completeJob(company);
  await setActive(company, false);
  expect((await company.admin.get(`/jobs/${report.id}`)).body).toEqual({
    ...report,
    status: 'completed',
  });
});

test('web view access is paused until the customer is reactivated', async () => {
  const company = await createTestCompany(server);
  await setActive(company, false);
  expect((await company.customerX.user.get('/sites')).body.code).toBe(
    'access_paused',
  );
  await setActive(company, true);
  expect((await company.customerX.user.get('/sites')).status).toBe(200);
});

test('reactivating reinstates only the jobs that deactivating cancelled', async () => {
  const company = await createTestCompany(server);
  const date = addDays(company.today, 3);
  const [job, cancelledJob] = [
    await planJob(company, { date }),
    await planJob(company, { date }),
  ];
  await company.admin.post(`/jobs/${cancelledJob.id}/cancel`);
  await setActive(company, false);
  await setActive(company, true);
  expect(await getJobStatus(company, job.id)).toBe('scheduled');
  expect(await getJobStatus(company, cancelledJob.id)).toBe('cancelled');
});

test("the summary totals this month's jobs and counts all uninvoiced ones", async () => {
  const company = await createTestCompany(server);
  await completeJob(company);
  await completeJob(company, { date: addDays(company.today, -40) });
  expect(
    (await company.admin.get(`/customers/${company.customerX.id}/summary`))
      .body,
  ).toMatchObject({
    month: { minutes: 90, taskCount: 4, doneCount: 1 },
    uninvoicedJobCount: 2,
  });
});

test('the activity gives the next job and ignores one that was missed', async () => {
  const company = await createTestCompany(server);
  await completeJob(company);
  for (const dayCount of [-3, 2, 5]) {
    await planJob(company, { date: addDays(company.today, dayCount) });
  }
  expect(
    (await company.admin.get('/customers/activity')).body.customers,
  ).toEqual([
    {
      customerId: company.customerX.id,
      hasRunningJob: false,
      nextJobDate: addDays(company.today, 2),
      uninvoicedJobCount: 1,
    },
  ]);
});
