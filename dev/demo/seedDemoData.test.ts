import { DAY_MS, feedEventSchema } from '@spruceline/contract';
import { describe, expect, test } from 'vitest';
import { createApiClient } from '../../server/test/support/apiClient';
import { startTestServer } from '../../server/test/support/testServer';
import { seedDemoData } from './seedDemoData';
import { signInWithTestPassword } from './sessionClient';
import { TEST_LOGINS } from './testLogins';

const freshServer = await startTestServer();
await seedDemoData(freshServer.app);

const resumedServer = await startTestServer();
await seedDemoData(resumedServer.app, Date.now() - 40 * DAY_MS);
await seedDemoData(resumedServer.app);

async function signIn(server, { email }) {
  const session = await signInWithTestPassword(server.url, email, 'Test');
  return { ...session, ...createApiClient(server.url, session.accessToken) };
}

describe.each([
  ['on the first start', freshServer],
  ['on a start 40 days later', resumedServer],
])('%s', (_name, server) => {
  test('the test cleaner has a running job and an unstarted one today', async () => {
    const admin = await signIn(server, TEST_LOGINS.admin);
    const cleaner = await signIn(server, TEST_LOGINS.cleaner);
    const { date } = (await admin.get('/dashboard')).body;

    const { body } = await cleaner.get(`/jobs?from=${date}&to=${date}`);

    expect(body.items).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          siteName: 'Harbour House, floor 3',
          status: 'in_progress',
          doneCount: 14,
          taskCount: 24,
        }),
        expect.objectContaining({
          siteName: 'Mill Lane studio',
          status: 'scheduled',
          workerIds: [cleaner.user.id],
        }),
      ]),
    );
  });

  test('a cleaner was last seen no earlier than their last tick', async () => {
    const rows = await server.queryAsSystem(
      `SELECT DISTINCT u.last_seen_at >= t.done_at AS is_current FROM users u
       JOIN task_entries t ON t.done_by = u.id JOIN jobs j ON j.id = t.job_id
       WHERE j.status = 'in_progress' AND u.name LIKE 'Tomasz%'`,
    );

    expect(rows).toEqual([{ isCurrent: true }]);
  });

  test('each kind of problem needs attention, and only two jobs are missed', async () => {
    const admin = await signIn(server, TEST_LOGINS.admin);

    const { body } = await admin.get('/attention');

    expect(body).toMatchObject({
      failedUploads: { count: 1 },
      syncProblems: { count: 1, items: [{ remedy: 'reinstate_job' }] },
      missingReports: { count: 2 },
      timeChecks: { count: 1 },
    });
  });

  test('each of the last 55 days before today has a started job', async () => {
    const [{ dayCount }] = await server.queryAsSystem(
      `SELECT count(DISTINCT date) AS day_count FROM jobs, (SELECT max(date) AS today FROM jobs WHERE started_at IS NOT NULL) latest
       WHERE started_at IS NOT NULL AND date BETWEEN today - 55 AND today - 1`,
    );

    expect(dayCount).toBe(55);
  });

  test('no event lies in the future', async () => {
    const rows = await server.queryAsSystem(
      `SELECT seq FROM feed_events WHERE (payload->>'receivedAt')::timestamptz > clock_timestamp()`,
    );

    expect(rows).toEqual([]);
  });
});

test('every test login signs in', async () => {
  const sessions = await Promise.all(
    Object.values(TEST_LOGINS).map(login => signIn(freshServer, login)),
  );

  expect(
    sessions.map(({ user, company }) => [
      user.role,
      company.subscriptionActive,
    ]),
  ).toEqual([
    ['cleaner', true],
    ['customer', true],
    ['admin', true],
    ['customer', true],
    ['admin', true],
    ['admin', false],
    ['cleaner', false],
  ]);
});

test('the feed is in the order of its receive times and matches the contract', async () => {
  const admin = await signIn(freshServer, TEST_LOGINS.admin);

  const { items } = (await admin.get('/feed?limit=200')).body;

  const receiveTimes = items.map(event => event.receivedAt);
  expect(receiveTimes).toHaveLength(200);
  expect(receiveTimes).toEqual(receiveTimes.toSorted().reverse());
  expect(items).toEqual(feedEventSchema.array().parse(items));
});

test('seeding again adds no job', async () => {
  const countJobs = () =>
    freshServer.queryAsSystem('SELECT count(*) FROM jobs');
  const expected = await countJobs();

  await seedDemoData(freshServer.app);

  expect(await countJobs()).toEqual(expected);
});
