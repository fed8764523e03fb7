import { expect, test } from 'vitest';
import { createTestCompany, type TestUser } from '../support/companyFixture';
import {
  createCompletedJob,
  createStartedJob,
  planJob,
  planJobWithTasks,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const { admin, cleanerA, cleanerB, customerY } = company;

const jobs = await Promise.all([
  createCompletedJob(company, { date: '2026-06-01' }),
  createStartedJob(company, { date: '2026-06-02', startTime: '06:00' }),
  planJob(company, { date: '2026-06-02', startTime: '18:00' }),
  planJob(company, { date: '2026-06-02' }),
  planJob(company, {
    date: '2026-06-03',
    customer: customerY,
    workerIds: [cleanerB.id],
  }),
]);

/** Reads every page, two jobs at a time, and resolves to their indexes in `jobs`. */
async function listJobIndexes(user: TestUser, query: string) {
  const indexes: number[] = [];
  let cursorParameter: string | null = '';
  while (cursorParameter !== null) {
    const { body } = await user.get(`/jobs?limit=2&${query}${cursorParameter}`);
    indexes.push(
      ...body.items.map(({ id }: { id: string }) =>
        jobs.findIndex(job => job.id === id),
      ),
    );
    cursorParameter = body.nextCursor && `&cursor=${body.nextCursor}`;
  }
  return indexes;
}

test.each([
  ['no filter', '', [4, 3, 2, 1, 0]],
  ['order', 'order=asc', [0, 1, 2, 3, 4]],
  ['a date range', 'from=2026-06-02&to=2026-06-02', [3, 2, 1]],
  ['status pending', 'status=pending', [4, 3, 2, 1]],
  ['invoiced', 'status=completed&invoiced=false', [0]],
  ['customerId', `customerId=${customerY.id}`, [4]],
  ['siteId', `siteId=${customerY.site.id}`, [4]],
  ['workerId', `workerId=${cleanerA.id}&order=asc`, [0, 1, 2, 3]],
])('GET /jobs with %s', async (_name, query, expected) => {
  expect(await listJobIndexes(admin, query)).toEqual(expected);
});

test('a cleaner lists only their own jobs', async () => {
  expect(await listJobIndexes(cleanerB, '')).toEqual([4]);
});

test('details=true returns whole jobs', async () => {
  const { body } = await cleanerB.get('/jobs?details=true');

  expect(body.items).toEqual([
    (await cleanerB.get(`/jobs/${jobs[4].id}`)).body,
  ]);
});

test('a page with details ends at 500 tasks, and its cursor leads to the rest', async () => {
  const otherCompany = await createTestCompany(server);
  await Promise.all(
    [300, 300, 300].map(taskCount => planJobWithTasks(otherCompany, taskCount)),
  );

  const firstPage = await otherCompany.admin.get('/jobs?details=true');
  const secondPage = await otherCompany.admin.get(
    `/jobs?details=true&cursor=${firstPage.body.nextCursor}`,
  );

  expect(firstPage.body.items).toHaveLength(2);
  expect(secondPage.body.items).toHaveLength(1);
  expect(secondPage.body.nextCursor).toBeNull();
});

test.each([
  'cursor=unknown',
  'from=2026-06-02&to=2026-06-01',
  'limit=201',
  'status=done',
])('%s is refused', async query => {
  expect((await admin.get(`/jobs?${query}`)).status).toBe(400);
});
