import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import { createStartedJob, planJob } from '../support/jobFixture';
import { startTestServer } from '../support/testServer';
import { workJob } from './reportFixture';

const JANUARY = 'from=2026-01-01&to=2026-01-31';

const server = await startTestServer();

async function getReport({ admin }, query = JANUARY) {
  return (await admin.get(`/reports/minutes?${query}`)).body;
}

test('each worker is credited with a job that its customer counts once', async () => {
  const company = await createTestCompany(server);
  const { cleanerA, cleanerB, customerX } = company;
  await workJob(company, 90, { workerIds: [cleanerA.id, cleanerB.id] });
  await workJob(company, 30);

  expect(await getReport(company)).toEqual({
    workers: [
      { id: cleanerA.id, name: 'Ana Popescu', minutes: 120, jobCount: 2 },
      { id: cleanerB.id, name: 'Bruno Kowalski', minutes: 90, jobCount: 1 },
    ],
    customers: [
      {
        id: customerX.id,
        name: 'Alder & Finch',
        number: null,
        orderReference: '',
        minutes: 120,
        workerMinutes: 210,
        jobCount: 2,
        notInvoicedCount: 2,
        checkTimesCount: 0,
      },
    ],
  });
});

test('a job that runs past midnight counts in the month of its date', async () => {
  const company = await createTestCompany(server);
  await workJob(company, 150, {
    date: '2026-01-31',
    startedAt: '2026-01-31T22:30:00+01:00',
  });

  expect((await getReport(company)).workers[0].minutes).toBe(150);
  expect(
    (await getReport(company, 'from=2026-02-01&to=2026-02-28')).workers,
  ).toEqual([]);
});

test('a negative duration counts as 0 and is marked', async () => {
  const company = await createTestCompany(server);
  await workJob(company, 60);
  await workJob(company, -20);

  expect((await getReport(company)).customers).toMatchObject([
    { minutes: 60, jobCount: 2, checkTimesCount: 1 },
  ]);
});

test('only completed jobs count', async () => {
  const company = await createTestCompany(server);
  await planJob(company);
  await createStartedJob(company);

  expect(
    await getReport(company, `from=${company.today}&to=${company.today}`),
  ).toEqual({ workers: [], customers: [] });
});

test('a deactivated worker and customer keep their minutes', async () => {
  const company = await createTestCompany(server);
  const { admin, cleanerA, customerX } = company;
  await workJob(company, 45);
  await admin.patch(`/users/${cleanerA.id}`, { active: false });
  await admin.patch(`/customers/${customerX.id}`, { active: false });

  expect(await getReport(company)).toMatchObject({
    workers: [{ minutes: 45 }],
    customers: [{ minutes: 45 }],
  });
});

test('a renamed worker has one total, under the current name', async () => {
  const company = await createTestCompany(server);
  await workJob(company, 45);
  await company.admin.patch(`/users/${company.cleanerA.id}`, {
    name: 'Ana Weber',
  });
  await workJob(company, 15);

  expect((await getReport(company)).workers).toMatchObject([
    { name: 'Ana Weber', minutes: 60 },
  ]);
});

test('customerId selects the jobs of that customer', async () => {
  const company = await createTestCompany(server);
  await workJob(company, 45);
  await workJob(company, 20, { customer: company.customerY });

  expect(
    await getReport(company, `${JANUARY}&customerId=${company.customerY.id}`),
  ).toMatchObject({
    workers: [{ minutes: 20 }],
    customers: [{ name: 'Linden Dental', minutes: 20 }],
  });
});

test('workerId selects the jobs of that worker, and credits no partner', async () => {
  const company = await createTestCompany(server);
  const { cleanerA, cleanerB } = company;
  await workJob(company, 45);
  await workJob(company, 20, { workerIds: [cleanerA.id, cleanerB.id] });

  expect(
    await getReport(company, `${JANUARY}&workerId=${cleanerB.id}`),
  ).toMatchObject({
    workers: [{ id: cleanerB.id, minutes: 20 }],
    customers: [{ minutes: 20, workerMinutes: 20 }],
  });
});

test('invoiced=false selects what is left to invoice', async () => {
  const company = await createTestCompany(server);
  const job = await workJob(company, 45);
  await company.admin.patch(`/jobs/${job.id}`, { invoiced: true });
  await workJob(company, 20);

  expect(
    (await getReport(company, `${JANUARY}&invoiced=false`)).customers,
  ).toMatchObject([{ minutes: 20 }]);
});

test('the ids of another company select nothing', async () => {
  const company = await createTestCompany(server);
  await workJob(company, 45);
  const query = `${JANUARY}&customerId=${company.customerX.id}&workerId=${company.cleanerA.id}`;

  expect(await getReport(await createTestCompany(server), query)).toEqual({
    workers: [],
    customers: [],
  });
});

const company = await createTestCompany(server);
const ROUTES = ['minutes', 'minutes.csv', 'jobs.csv', 'timesheet.csv'];

test.each(ROUTES)('%s is for admins only', async route => {
  for (const user of [company.cleanerA, company.customerX.user]) {
    expect((await user.get(`/reports/${route}?${JANUARY}`)).status).toBe(403);
  }
});

test.each([
  ['from=2026-02-01&to=2026-01-31', 'backwards_range'],
  ['from=2024-01-01&to=2026-01-01', 'range_too_long'],
  ['from=2026-02-01&to=2026-02-30', 'invalid'],
  ['from=2026-02-01', 'invalid'],
])('%s is refused as %s', async (query, code) => {
  for (const route of ROUTES) {
    const { body } = await company.admin.get(`/reports/${route}?${query}`);
    expect(body).toMatchObject({
      status: 400,
      errors: [{ field: 'to', code }],
    });
  }
});
