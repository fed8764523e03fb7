import { addDays, liveOverviewSchema } from '@spruceline/contract';
import { describe, expect, test } from 'vitest';
import { createTestCompany, type TestCompany } from '../support/companyFixture';
import { readFeed } from '../support/feedClient';
import {
  createCompletedJob,
  createStartedJob,
  planJob,
  reportIrregularity,
  requireSuccess,
  tickTask,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function addSite(company: TestCompany, name: string) {
  return requireSuccess(
    company.admin.post('/sites', {
      customerId: company.customerX.id,
      name,
      address: '',
    }),
  );
}

describe('GET /overview/live', () => {
  async function getOverview(company: TestCompany, query = '') {
    const { body } = await company.customerX.user.get(`/overview/live${query}`);
    return liveOverviewSchema.parse(body);
  }

  test('sorts jobs into running, pending and completed', async () => {
    const company = await createTestCompany(server);
    const laterJob = await planJob(company, {
      date: addDays(company.today, 3),
    });
    const nextJob = await planJob(company, { date: addDays(company.today, 1) });
    const runningJob = await createStartedJob(company);
    const completedJob = await createCompletedJob(company);

    expect(await getOverview(company)).toMatchObject({
      customerName: 'Alder & Finch',
      running: [
        { id: runningJob.id, tasks: { length: 4 }, workers: [{ name: 'Ana' }] },
      ],
      pending: [{ id: nextJob.id }, { id: laterJob.id }],
      completed: [{ id: completedJob.id }],
      lastMissed: null,
    });
  });

  test("omits another customer's jobs and sites", async () => {
    const company = await createTestCompany(server);
    const job = await createStartedJob(company, {
      customer: company.customerY,
    });
    await reportIrregularity(company.cleanerA, job);

    expect(await getOverview(company, `?siteId=${job.siteId}`)).toMatchObject({
      seq: 0,
      running: [],
      openIrregularityCount: 0,
      sites: [{ name: 'Harbour House' }],
    });
  });

  test('`siteId` filters the jobs but not the sites', async () => {
    const company = await createTestCompany(server);
    const site = await addSite(company, 'Depot');
    await createCompletedJob(company);

    expect(await getOverview(company, `?siteId=${site.id}`)).toMatchObject({
      completed: [],
      sites: [{ name: 'Depot' }, { name: 'Harbour House' }],
    });
  });

  test('a day totals its completed and missed jobs, but no cancelled one', async () => {
    const company = await createTestCompany(server);
    const date = addDays(company.today, -5);
    await createCompletedJob(company, { date });
    await planJob(company, { date });
    const cancelledJob = await planJob(company, { date });
    await requireSuccess(company.admin.post(`/jobs/${cancelledJob.id}/cancel`));

    const { days } = await getOverview(company);

    expect(days).toHaveLength(28);
    expect(days.filter(day => day.taskCount > 0)).toEqual([
      { date, jobCount: 1, missedCount: 1, taskCount: 8, doneCount: 1 },
    ]);
  });

  test('a recent job with no report is missed, not pending', async () => {
    const company = await createTestCompany(server);
    const job = await planJob(company, { date: addDays(company.today, -2) });

    expect(await getOverview(company)).toMatchObject({
      pending: [],
      lastMissed: { id: job.id },
    });
  });

  test("`seq` is the customer's latest event", async () => {
    const company = await createTestCompany(server);
    await createCompletedJob(company);

    const events = await readFeed(server.url, company.customerX.user);

    expect((await getOverview(company)).seq).toBe(events.at(-1)!.seq);
  });
});

describe('GET /overview/sites', () => {
  test('each area has its own last cleaning', async () => {
    const company = await createTestCompany(server);
    await createCompletedJob(company, { date: addDays(company.today, -3) });
    const kitchenJob = await createCompletedJob(company, {
      date: addDays(company.today, -2),
    });
    const toiletJob = await createStartedJob(company);
    const { tasks } = await requireSuccess(
      tickTask(company.cleanerA, toiletJob, 2),
    );

    const { body } = await company.customerX.user.get('/overview/sites');

    expect(body.items[0].areas).toMatchObject([
      {
        name: 'Kitchen',
        lastJobId: kitchenJob.id,
        lastCleanedAt: kitchenJob.tasks[0]!.doneAt,
      },
      {
        name: 'Toilets',
        lastJobId: toiletJob.id,
        lastCleanedAt: tasks[0].doneAt,
      },
    ]);
  });

  test('the next visit is the earliest job that is still due', async () => {
    const company = await createTestCompany(server);
    const date = addDays(company.today, 2);
    await planJob(company, { date: addDays(company.today, -2) });
    await planJob(company, { date, startTime: '19:00' });
    const job = await planJob(company, { date, startTime: '06:30' });

    const { body } = await company.customerX.user.get('/overview/sites');

    expect(body.items[0].nextVisit).toEqual({
      jobId: job.id,
      date,
      startTime: '06:30',
    });
  });

  test("pages through the customer's own sites by name", async () => {
    const company = await createTestCompany(server);
    const contact = company.customerX.user;
    await addSite(company, 'depot');

    const firstPage = await requireSuccess(
      contact.get('/overview/sites?limit=1'),
    );
    const secondPage = await requireSuccess(
      contact.get(`/overview/sites?limit=1&cursor=${firstPage.nextCursor}`),
    );

    expect(firstPage.items).toMatchObject([{ name: 'depot', areas: [] }]);
    expect(secondPage).toMatchObject({
      items: [{ name: 'Harbour House' }],
      nextCursor: null,
    });
  });
});
