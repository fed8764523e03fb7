import { MINUTE_MS } from '@spruceline/contract';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { readFeed } from '../../server/test/support/feedClient';
import {
  planJob,
  planJobWithTasks,
} from '../../server/test/support/jobFixture';
import { startTestServer } from '../../server/test/support/testServer';
import {
  createSyncFixture,
  openPhone,
  POLL,
  startSecondServer,
} from './syncFixture';

const server = await startTestServer();

afterEach(() => {
  vi.useRealTimers();
});

/** Adds customer X's browser, connected to `viewerServer`. */
async function createViewerFixture(viewerServer: { url: string } = server) {
  const fixture = await createSyncFixture(server);
  const customer = fixture.company.customerX.user;
  const lastSeq = (await readFeed(server.url, customer)).at(-1)!.seq;
  const viewer = await openPhone(viewerServer, customer);
  return {
    ...fixture,
    customer,
    viewer,
    readNewEvents: () => readFeed(server.url, customer, lastSeq),
  };
}

test('a start and a tick update the open job and list without a request', async () => {
  const { viewer, customer, job, actions, taskIds } =
    await createViewerFixture();
  const getJobs = viewer.openJobList({ status: 'pending' });
  await viewer.openJob(job.id);
  viewer.network.requests.length = 0;

  actions.startJob();
  actions.setTaskDone(taskIds[1], true);

  await expect
    .poll(getJobs, POLL)
    .toMatchObject([{ status: 'in_progress', doneCount: 1 }]);
  expect(viewer.getJob(job.id)).toMatchObject(
    (await customer.get(`/jobs/${job.id}`)).body,
  );
  expect(viewer.network.findRequests(/\/(jobs|feed)/)).toEqual([]);
});

test('a completed job moves from the pending list to the completed list', async () => {
  const { viewer, phone, job } = await createViewerFixture();
  const getPendingJobs = viewer.openJobList({ status: 'pending' });
  const getCompletedJobs = viewer.openJobList({ status: 'completed' });
  await viewer.waitUntilLive();

  await phone.runJob(job);

  await expect.poll(getCompletedJobs, POLL).toMatchObject([{ id: job.id }]);
  expect(getPendingJobs()).toEqual([]);
});

test('a tick that is restored after sign-off updates the last entry of the open job', async () => {
  const { company, viewer, phone, job, actions, taskIds, readServerJob } =
    await createViewerFixture();
  await viewer.openJob(job.id);
  actions.startJob();
  actions.setTaskDone(taskIds[0], true);
  await phone.waitUntilDrained();
  phone.device.setOnline(false);
  actions.setTaskDone(taskIds[0], false);
  actions.setTaskDone(taskIds[0], true);
  await company.cleanerB.post(`/jobs/${job.id}/complete`, {
    at: new Date().toISOString(),
    skipReason: 'Nobody on site',
  });

  phone.device.setOnline(true);
  await phone.waitUntilDrained();

  const { lastEntryAt, revision } = await readServerJob();
  await expect
    .poll(() => viewer.getJob(job.id), POLL)
    .toMatchObject({ status: 'completed', lastEntryAt, revision });
});

test("an event that overtakes a list's first response is applied to it", async () => {
  const { viewer, actions } = await createViewerFixture();
  const delayReplyUntil = new Promise(resolve =>
    viewer.userSync.liveFeed.subscribe(resolve),
  );
  viewer.network.injectFault(/GET \/jobs/, { delayReplyUntil });
  const getJobs = viewer.openJobList({});
  await expect
    .poll(() => viewer.network.findRequests(/GET \/jobs/)[0]?.isForwarded, POLL)
    .toBe(true);

  actions.startJob();

  await expect.poll(getJobs, POLL).toMatchObject([{ status: 'in_progress' }]);
});

test('events that were missed while the socket was down arrive once each, in order', async () => {
  const { company, viewer, phone, readNewEvents } = await createViewerFixture();
  viewer.network.setDown(true);
  const job = await planJobWithTasks(company, 450);
  await phone.openJob(job.id);
  await phone.runJob(job);
  await phone.waitUntilDrained();

  viewer.network.setDown(false);
  viewer.client.setForeground(true);
  await viewer.waitUntilLive();

  const expectedEvents = await readNewEvents();
  expect(expectedEvents.length).toBeGreaterThan(450);
  await expect.poll(() => viewer.events, POLL).toEqual(expectedEvents);
});

test('a live event waits for a catch-up whose first request failed', async () => {
  const { viewer, phone, actions, taskIds } = await createViewerFixture();
  viewer.device.setOnline(false);
  actions.startJob();
  await expect.poll(() => phone.events, POLL).toHaveLength(1);
  viewer.network.injectFault(
    /GET \/feed/,
    { problem: 'unavailable' },
    Infinity,
  );
  viewer.device.setOnline(true);
  await expect
    .poll(() => viewer.network.findRequests(/GET \/feed/).length, POLL)
    .toBeGreaterThan(0);

  actions.setTaskDone(taskIds[0], true);
  await expect.poll(() => phone.events, POLL).toHaveLength(2);
  expect(viewer.connection.status).toBe('reconnecting');
  viewer.network.clearFaults();
  await viewer.waitUntilLive();

  expect(viewer.events.map(event => event.type)).toEqual([
    'job_started',
    'task_done',
  ]);
});

test('a refetch that fails while the socket stays up is repeated', async () => {
  const { admin, viewer, job } = await createViewerFixture();
  await viewer.openJob(job.id);
  viewer.network.injectFault(/GET \/jobs/, 'drop_reply');

  await admin.post(`/jobs/${job.id}/cancel`);

  await expect
    .poll(() => viewer.getJob(job.id)!.status, POLL)
    .toBe('cancelled');
});

test('a cleaner who loses their last job at a site keeps none of its access notes', async () => {
  const { company, admin, phone, job } = await createSyncFixture(server);
  const cancelledJob = await planJob(company);
  await admin.post(`/jobs/${cancelledJob.id}/cancel`);
  await expect
    .poll(() => phone.getJob(cancelledJob.id), POLL)
    .toMatchObject({ status: 'cancelled', accessNotes: 'Alarm code 4711' });
  await phone.waitUntilLive();

  await admin.patch(`/jobs/${job.id}`, { workerIds: [company.cleanerB.id] });

  await expect
    .poll(() => phone.getJob(cancelledJob.id)!.accessNotes, POLL)
    .toBeUndefined();
});

test('a viewer misses and doubles no event across a server restart', async () => {
  const firstServer = await startSecondServer(server);
  const { viewer, phone, job, readNewEvents } =
    await createViewerFixture(firstServer);

  await phone.runJob(job);
  await firstServer.close();
  await phone.waitUntilDrained();
  const secondServer = await startSecondServer(server);
  onTestFinished(() => secondServer.close());
  viewer.network.targetUrl = secondServer.url;
  await viewer.waitUntilLive();

  expect(viewer.events).toEqual(await readNewEvents());
});

test('a socket that was silent for 40 minutes is not shown as live on waking', async () => {
  const { viewer } = await createViewerFixture();

  vi.setSystemTime(Date.now() + 40 * MINUTE_MS);
  viewer.client.setForeground(true);
  vi.useRealTimers();

  expect(viewer.connection.status).toBe('reconnecting');
  await viewer.waitUntilLive();
});

test('an expired token leads to Sign-in when the socket reconnects', async () => {
  const { viewer, customer } = await createViewerFixture();
  viewer.network.setDown(true);
  await server.queryAsSystem('DELETE FROM sessions WHERE user_id = $1', [
    customer.id,
  ]);

  viewer.network.setDown(false);

  await expect.poll(() => viewer.account.signOutReason, POLL).toBe('expired');
  expect(viewer.account.userSync).toBeNull();
});

test('an unreachable server shows as reconnecting, then as offline since the last contact', async () => {
  const { viewer } = await createViewerFixture();
  const statuses: string[] = [];
  viewer.userSync.liveFeed.connection.subscribe(({ status }) =>
    statuses.push(status),
  );

  viewer.network.setDown(true);
  const outageStart = Date.now();

  await expect.poll(() => statuses, POLL).toEqual(['reconnecting', 'offline']);
  expect(viewer.connection.offlineSince).toBeLessThanOrEqual(outageStart);
});

test('airplane mode shows as offline at once', async () => {
  const { viewer } = await createViewerFixture();

  viewer.device.setOnline(false);

  expect(viewer.connection).toEqual({
    status: 'offline',
    offlineSince: expect.any(Number),
  });
});

test('300 ticks made offline reach a viewer in batches, with their own times', async () => {
  const { company, viewer, phone } = await createViewerFixture();
  const job = await planJobWithTasks(company, 300);
  await Promise.all([phone.openJob(job.id), viewer.openJob(job.id)]);
  const listener = vi.fn();
  viewer.userSync.liveFeed.subscribe(listener);
  phone.device.setOnline(false);
  await phone.runJob(job);
  const tickTimes = phone.getJob(job.id)!.tasks.map(task => task.doneAt);

  phone.device.setOnline(true);

  await expect
    .poll(() => viewer.getJob(job.id)!.status, POLL)
    .toBe('completed');
  expect(viewer.getJob(job.id)!.tasks.map(task => task.doneAt)).toEqual(
    tickTimes,
  );
  expect(listener.mock.calls.length).toBeLessThan(30);
});

test("a newly assigned job reaches the cleaner's phone with its tasks", async () => {
  const { company, phone } = await createSyncFixture(server);

  const job = await planJob(company);

  await expect.poll(() => phone.getJob(job.id)?.tasks, POLL).toEqual(job.tasks);
});

test('a cleaner who is taken off a job keeps no copy of it', async () => {
  const { company, admin, phone, job } = await createSyncFixture(server);
  await phone.context.cachePersister.flush();

  await admin.patch(`/jobs/${job.id}`, { workerIds: [company.cleanerB.id] });

  await expect
    .poll(() => [...phone.device.contents.cache.values()].join(), POLL)
    .not.toContain(job.siteName);
  expect(phone.getJob(job.id)).toBeUndefined();
});
