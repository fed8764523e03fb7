import { LIMITS } from '@spruceline/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  planJob,
  planJobWithTasks,
} from '../../server/test/support/jobFixture';
import { startTestServer } from '../../server/test/support/testServer';
import { StorageFullError } from '../../src/types/StorageFullError';
import { createSyncFixture, openPhone, POLL } from './syncFixture';

const server = await startTestServer();

test('a job that is run offline arrives whole after reconnecting', async () => {
  const { phone, job, readServerJob } = await createSyncFixture(server);
  phone.device.setOnline(false);
  await phone.runJob(job);
  const offlineJob = phone.getJob(job.id)!;
  expect(offlineJob).toMatchObject({
    status: 'completed',
    doneCount: 3,
    syncState: 'pending',
  });

  phone.device.setOnline(true);
  await phone.waitUntilDrained();

  expect(phone.getJob(job.id)!.syncState).toBe('synced');
  expect(await readServerJob()).toMatchObject({
    status: 'completed',
    startedAt: offlineJob.startedAt,
    finishedAt: offlineJob.finishedAt,
    tasks: offlineJob.tasks.map(({ doneAt }) => ({ done: true, doneAt })),
    signature: { imageUrl: expect.any(String) },
  });
});

test('an irregularity whose reply is lost and that is resent concurrently exists once', async () => {
  const { phone, job, readServerJob, readEvents } =
    await createSyncFixture(server);
  phone.network.injectFault(/POST \/irregularities/, 'drop_reply', 2);
  phone.network.injectFault(/POST \/irregularities/, 'duplicate');

  await phone.reportIrregularity(job.id);
  await phone.waitUntilDrained();

  expect(phone.network.findRequests(/POST \/irregularities/)).toHaveLength(3);
  expect(phone.writes).toEqual([]);
  expect((await readServerJob()).irregularities).toHaveLength(1);
  expect(await readEvents('irregularity_created')).toHaveLength(1);
});

test('saving an irregularity three times creates one record', async () => {
  const { phone, job, actions, readServerJob } =
    await createSyncFixture(server);

  const input = await phone.reportIrregularity(job.id);
  actions.reportIrregularity(input);
  actions.reportIrregularity(input);

  expect(phone.writes).toHaveLength(1);
  await phone.waitUntilDrained();
  expect((await readServerJob()).irregularities).toHaveLength(1);
});

test('a tick that is resent after its untick leaves the task not done', async () => {
  const { phone, actions, taskIds, readServerJob } =
    await createSyncFixture(server);
  phone.network.injectFault(/task-entries/, 'drop_reply');
  actions.startJob();
  actions.setTaskDone(taskIds[0], true);
  const getTickRequest = () => phone.network.findRequests(/task-entries/)[0];
  await expect.poll(() => getTickRequest()?.isForwarded, POLL).toBe(true);

  actions.setTaskDone(taskIds[0], false);
  await phone.waitUntilDrained();
  const reply = await phone.network.forwardRequest(getTickRequest());

  expect(reply.status).toBe(200);
  expect((await readServerJob()).tasks[0].done).toBe(false);
});

test("a tick that is undone in the same request still counts as the job's last entry", async () => {
  const { phone, job, actions, taskIds, readServerJob } =
    await createSyncFixture(server);
  phone.userSync.liveFeed.setEnabled(false);
  actions.startJob();
  await phone.waitUntilDrained();

  actions.setTaskDone(taskIds[0], true);
  actions.setTaskDone(taskIds[0], false);
  await phone.waitUntilDrained();

  const { lastEntryAt, startedAt } = await readServerJob();
  expect(lastEntryAt).not.toBe(startedAt);
  expect(phone.getJob(job.id)!.lastEntryAt).toBe(lastEntryAt);
});

test.each(['unavailable', 'internal_error', 'too_many_requests'] as const)(
  'ticks and the finish wait for a start that gets %s',
  async problem => {
    const { phone, job, readServerJob } = await createSyncFixture(server);
    phone.network.injectFault(/\/start/, { problem });

    await phone.runJob(job);
    await phone.waitUntilDrained();

    const routes = phone.network
      .findRequests(/^(POST|PATCH)/)
      .map(({ route }) => route.split('/').at(-1));
    expect(routes).toEqual([
      'start',
      'start',
      'task-entries',
      'complete',
      'uploads',
    ]);
    expect(await readServerJob()).toMatchObject({
      status: 'completed',
      doneCount: 3,
    });
  },
);

test('a job whose requests keep failing holds up no other', async () => {
  const { company, phone, job, readServerJob } =
    await createSyncFixture(server);
  const otherJob = await planJob(company);
  await phone.openJob(otherJob.id);
  phone.network.injectFault(
    new RegExp(job.id),
    { problem: 'internal_error' },
    Infinity,
  );

  await phone.runJob(job);
  await phone.runJob(otherJob);

  await expect
    .poll(() => phone.getJob(otherJob.id)?.syncState, POLL)
    .toBe('synced');
  expect((await readServerJob(otherJob.id)).status).toBe('completed');
  expect(phone.getJob(job.id)!.syncState).toBe('pending');
});

test('a Wi-Fi login page leaves the write queued and the user signed in', async () => {
  const { phone, job, actions } = await createSyncFixture(server);
  phone.network.injectFault(/./, 'captive_portal', Infinity);
  phone.network.closeWebSockets();

  actions.startJob();
  await expect
    .poll(() => phone.network.findRequests(/\/start/).length, POLL)
    .toBeGreaterThan(1);

  expect(phone.context.session.getState().user.role).toBe('cleaner');
  expect(phone.getJob(job.id)).toMatchObject({
    status: 'in_progress',
    syncState: 'pending',
  });
});

test('1,500 ticks and 40 photos arrive in requests of bounded size', async () => {
  const { company, phone, readServerJob } = await createSyncFixture(server);
  const jobs = await Promise.all(
    range(5).map(() => planJobWithTasks(company, 300)),
  );
  await expect
    .poll(() => jobs.every(job => phone.getJob(job.id)), POLL)
    .toBe(true);
  phone.device.setOnline(false);
  for (const job of jobs) {
    await Promise.all(
      range(8).map(() => phone.reportIrregularity(job.id, { hasPhoto: true })),
    );
    await phone.runJob(job);
  }

  await phone.restart();
  phone.device.setOnline(true);
  await phone.waitUntilDrained();

  const serverJobs = await Promise.all(jobs.map(job => readServerJob(job.id)));
  const batchSizes = phone.network
    .findRequests(/task-entries/)
    .map(({ body }) => JSON.parse(body.toString()).changes.length);
  expect(serverJobs.map(job => job.doneCount)).toEqual([
    300, 300, 300, 300, 300,
  ]);
  expect(
    serverJobs.flatMap(job => job.irregularities).filter(item => item.photoUrl),
  ).toHaveLength(40);
  expect(batchSizes).toHaveLength(10);
  expect(Math.max(...batchSizes)).toBe(LIMITS.taskChangesPerRequest);
});

test('a confirmed tick is still shown after a restart without network', async () => {
  const { phone, job, actions, taskIds } = await createSyncFixture(server);
  actions.startJob();
  actions.setTaskDone(taskIds[0], true);
  await phone.waitUntilDrained();

  phone.device.setOnline(false);
  await phone.restart();

  expect(phone.getJob(job.id)).toMatchObject({
    doneCount: 1,
    syncState: 'synced',
  });
});

test('a tick that a full device cannot store throws and is not shown', async () => {
  const { phone, job, actions, taskIds } = await createSyncFixture(server);
  actions.startJob();
  phone.device.isStorageFull = true;

  expect(() => actions.setTasksDone(taskIds, true)).toThrow(StorageFullError);

  expect(phone.getJob(job.id)!.doneCount).toBe(0);
});

test('a full device still sends the work and images that it has stored', async () => {
  const { phone, job, readServerJob } = await createSyncFixture(server);
  await phone.runJob(job);
  phone.device.isStorageFull = true;

  await phone.waitUntilDrained();

  expect((await readServerJob()).signature).toMatchObject({
    imageUrl: expect.any(String),
  });
  expect(phone.device.contents.files.size).toBe(0);
});

test("a reason given offline does not erase a partner's tick", async () => {
  const { company, phone, job, actions, taskIds, readServerJob } =
    await createSyncFixture(server);
  const partner = await openPhone(server, company.cleanerB);
  phone.device.setOnline(false);
  actions.startJob();
  actions.setNotDoneReason(taskIds[0], 'Room in use');
  partner.getActions(job.id).startJob();
  partner.getActions(job.id).setTaskDone(taskIds[0], true);
  await partner.waitUntilDrained();

  phone.device.setOnline(true);
  await phone.waitUntilDrained();

  const expectedTask = { done: true, doneBy: company.cleanerB.id };
  expect((await readServerJob()).tasks[0]).toMatchObject(expectedTask);
  expect(phone.getJob(job.id)!.tasks[0]).toMatchObject(expectedTask);
});
