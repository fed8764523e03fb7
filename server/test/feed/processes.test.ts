import { SOCKET_CLOSE_CODES } from '@spruceline/contract';
import { expect, onTestFinished, test } from 'vitest';
import { FeedConnection } from '../../src/features/feed/socket/FeedConnection';
import { createApiClient } from '../support/apiClient';
import { createTestCompany } from '../support/companyFixture';
import { startDatabaseProxy } from '../support/databaseProxy';
import { joinFeed, readFeed } from '../support/feedClient';
import {
  createStartedJob,
  requireSuccess,
  tickTask,
} from '../support/jobFixture';
import { startProductionProcess } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';
import { changeAllTasks, createTaskPlan } from './largeJob';

const server = await startTestServer();

async function startOtherProcess(databaseUrl = server.databaseUrl, port = '0') {
  const otherProcess = await startProductionProcess(databaseUrl, {
    PORT: port,
  });
  onTestFinished(() => otherProcess.stop('SIGKILL'));
  return otherProcess;
}

async function startProcessBehindProxy() {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  onTestFinished(proxy.close);
  return { proxy, ...(await startOtherProcess(proxy.databaseUrl)) };
}

test('sockets on two processes receive the writes to both, once and in order', async () => {
  const { url } = await startOtherProcess();
  const company = await createTestCompany(server);
  const { cleanerA, customerX } = company;
  const clients = [
    cleanerA,
    { ...cleanerA, ...createApiClient(url, cleanerA.accessToken) },
  ];
  const job = await createStartedJob(company, {
    tasks: createTaskPlan(company, 12),
  });
  const feeds = [
    await joinFeed(server.url, customerX.user),
    await joinFeed(url, customerX.user),
  ];

  await Promise.all(
    job.tasks.map((_task, index) =>
      requireSuccess(tickTask(clients[index % 2]!, job, index)),
    ),
  );

  for (const feed of feeds) {
    expect(await feed.waitForEvents(12)).toEqual(
      await readFeed(url, customerX.user, feed.joinSeqs[0]),
    );
  }
});

test.each([
  ['a tick', tickTask],
  ['a sign-out', user => user.post('/auth/logout')],
])(
  '%s on another process notifies this one, so it need not wait for its poll',
  async (_name, sendRequest) => {
    const { url } = await startOtherProcess();
    const company = await createTestCompany(server);
    const job = await createStartedJob(company);
    await joinFeed(server.url, company.admin);
    const notifiedCompanyIds: string[] = [];
    server.app
      .get(FeedConnection)
      .on('change', id => notifiedCompanyIds.push(id));

    await requireSuccess(
      sendRequest(createApiClient(url, company.cleanerA.accessToken), job),
    );

    await expect.poll(() => notifiedCompanyIds).toEqual([company.id]);
  },
);

test.each([
  ['SIGTERM', SOCKET_CLOSE_CODES.serverRestart],
  ['SIGKILL', 1006],
] as const)(
  'a restart by %s closes with %i and neither loses nor repeats an event',
  async (signal, closeCode) => {
    const firstProcess = await startOtherProcess();
    const company = await createTestCompany(server);
    const contact = company.customerX.user;
    const job = await createStartedJob(company, {
      tasks: createTaskPlan(company, 3),
    });
    const feed = await joinFeed(firstProcess.url, contact);
    await tickTask(company.cleanerA, job, 0);
    const [firstEvent] = await feed.waitForEvents(1);

    await firstProcess.stop(signal);
    await tickTask(company.cleanerA, job, 1);
    const { url } = await startOtherProcess(
      server.databaseUrl,
      new URL(firstProcess.url).port,
    );
    await expect.poll(() => feed.joinSeqs).toHaveLength(2);
    const missedEvents = await readFeed(url, contact, firstEvent!.seq);
    await tickTask(company.cleanerA, job, 2);
    const [, ...laterEvents] = await feed.waitForEvents(2);

    expect(feed.closeCodes[0]).toBe(closeCode);
    expect([firstEvent, ...missedEvents, ...laterEvents]).toMatchObject(
      job.tasks.map(task => ({ taskId: task.id })),
    );
  },
);

test('a socket that stays open through a database outage misses no event', async () => {
  const { proxy, url } = await startProcessBehindProxy();
  const company = await createTestCompany(server);
  const job = await createStartedJob(company, {
    tasks: createTaskPlan(company, 450),
  });
  const feed = await joinFeed(url, company.customerX.user);

  proxy.startOutage();
  await changeAllTasks(company.cleanerA, job);
  expect((await createApiClient(url).get('/health')).status).toBe(503);
  proxy.endOutage();

  expect(await feed.waitForEvents(450)).toMatchObject(
    job.tasks.map(task => ({ taskId: task.id })),
  );
  expect(feed.closeCodes).toEqual([]);
});

test('a user who is deactivated during a database outage receives no later event', async () => {
  const { proxy, url } = await startProcessBehindProxy();
  const company = await createTestCompany(server);
  const contact = company.customerX.user;
  const job = await createStartedJob(company);
  const feed = await joinFeed(url, contact);

  proxy.startOutage();
  await requireSuccess(
    company.admin.patch(`/users/${contact.id}`, { active: false }),
  );
  await requireSuccess(tickTask(company.cleanerA, job));
  proxy.endOutage();

  await expect
    .poll(() => feed.closeCodes[0])
    .toBe(SOCKET_CLOSE_CODES.accessEnded);
  expect(feed.events).toEqual([]);
});

test('a long database outage closes the sockets', async () => {
  const { proxy, url } = await startProcessBehindProxy();
  const company = await createTestCompany(server);
  const feed = await joinFeed(url, company.customerX.user);

  proxy.startOutage();

  await expect
    .poll(() => feed.closeCodes[0], { timeout: 60_000 })
    .toBe(SOCKET_CLOSE_CODES.databaseUnavailable);
}, 120_000);
