import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { planJob } from '../../server/test/support/jobFixture';
import { startTestServer } from '../../server/test/support/testServer';
import { groupUnsentWork } from '../../src/data/sync/groupUnsentWork';
import {
  discardItems,
  enqueueWrites,
  retryItems,
} from '../../src/sync/outbox/outboxActions';
import { createSyncFixture, openPhone, POLL } from './syncFixture';

const server = await startTestServer();

async function runJobWhileCancelled() {
  const fixture = await createSyncFixture(server);
  const { phone, admin, job, readSyncProblems } = fixture;
  phone.device.setOnline(false);
  await phone.runJob(job);
  await admin.post(`/jobs/${job.id}/cancel`);
  phone.device.setOnline(true);
  await phone.waitUntilLive();
  await phone.waitUntilDrained();
  await expect.poll(readSyncProblems, POLL).toHaveLength(1);
  return fixture;
}

test('a refused tick and a missing photo stay failed while another job syncs', async () => {
  const { company, admin, phone, job, actions, taskIds, readServerJob } =
    await createSyncFixture(server);
  const otherJob = await planJob(company);
  await phone.openJob(otherJob.id);
  phone.device.setOnline(false);
  await admin.patch(`/jobs/${job.id}`, { removedTaskIds: [job.tasks[0].id] });
  actions.startJob();
  actions.setTaskDone(taskIds[0], true);
  const { photoFileName } = await phone.reportIrregularity(job.id, {
    hasPhoto: true,
  });
  await phone.device.files.deleteFile(photoFileName!);
  await phone.runJob(otherJob);

  phone.device.setOnline(true);
  await phone.waitUntilDrained();

  expect((await readServerJob(otherJob.id)).status).toBe('completed');
  expect(phone.getJob(otherJob.id)!.syncState).toBe('synced');
  expect(phone.writes).toMatchObject([
    { kind: 'job.task', failure: { code: 'not_found' } },
  ]);
  expect(phone.uploads).toMatchObject([
    { kind: 'photo', failure: { code: 'file_missing' } },
  ]);
});

test('a tick on a removed task does not hold up the finish', async () => {
  const { admin, phone, job, readServerJob } = await createSyncFixture(server);
  phone.device.setOnline(false);
  await admin.patch(`/jobs/${job.id}`, { removedTaskIds: [job.tasks[0].id] });
  await phone.runJob(job);

  phone.device.setOnline(true);
  await phone.waitUntilDrained();

  expect(await readServerJob()).toMatchObject({
    status: 'completed',
    doneCount: 2,
  });
});

test('work on a cancelled job reaches the admin as one sync problem', async () => {
  const { job, readSyncProblems } = await runJobWhileCancelled();

  expect(await readSyncProblems()).toMatchObject([
    {
      code: 'job_cancelled',
      job: { id: job.id },
      entries: [
        { type: 'start' },
        ...job.tasks.map(task => ({ type: 'task_done', text: task.label })),
        { type: 'signature', text: 'Maya Okafor' },
      ],
    },
  ]);
});

test('reinstating a job delivers its work and withdraws the sync problem', async () => {
  const { admin, job, readServerJob, readSyncProblems } =
    await runJobWhileCancelled();

  await admin.post(`/jobs/${job.id}/reinstate`);

  await expect
    .poll(() => readServerJob(), POLL)
    .toMatchObject({
      status: 'completed',
      doneCount: 3,
      signature: { imageUrl: expect.any(String) },
    });
  await expect.poll(readSyncProblems, POLL).toEqual([]);
});

test('work on a job that was given to a colleague arrives once it is given back', async () => {
  const { company, admin, phone, job, readServerJob, readSyncProblems } =
    await createSyncFixture(server);
  phone.device.setOnline(false);
  await phone.runJob(job);
  await admin.patch(`/jobs/${job.id}`, { workerIds: [company.cleanerB.id] });
  phone.device.setOnline(true);
  await expect
    .poll(readSyncProblems, POLL)
    .toMatchObject([{ remedy: 'assign_worker' }]);
  await expect.poll(() => phone.getJob(job.id), POLL).toBeUndefined();

  await admin.patch(`/jobs/${job.id}`, { workerIds: [company.cleanerA.id] });

  await expect.poll(() => phone.getJob(job.id)?.syncState, POLL).toBe('synced');
  expect(await readServerJob()).toMatchObject({
    status: 'completed',
    doneCount: 3,
  });
});

test('a job that was taken away while the app was closed is dropped, and its work is kept', async () => {
  const { company, admin, phone, job } = await createSyncFixture(server);
  await phone.context.cachePersister.flush();
  phone.device.setOnline(false);
  await phone.runJob(job);
  await admin.patch(`/jobs/${job.id}`, { workerIds: [company.cleanerB.id] });
  await phone.restart();

  phone.device.setOnline(true);

  await expect.poll(() => phone.getJob(job.id), POLL).toBeUndefined();
  expect(phone.writes).toHaveLength(5);
});

test('discarded work leaves the phone and stays with the admin', async () => {
  const { phone, readSyncProblems } = await runJobWhileCancelled();
  const [group] = groupUnsentWork(phone, []);

  await discardItems(phone.context, group.discardIds);
  await phone.restart();
  await phone.waitUntilLive();

  expect(phone.writes).toEqual([]);
  expect(phone.device.contents.files.size).toBe(0);
  expect(phone.network.findRequests(/DELETE/)).toEqual([]);
  expect((await readSyncProblems())[0].entries).toHaveLength(5);
});

test("a finish that a partner's untick defeated can be retried after another tick", async () => {
  const { company, phone, job, actions, taskIds, readServerJob } =
    await createSyncFixture(server);
  actions.startJob();
  actions.setTaskDone(taskIds[0], true);
  await phone.waitUntilDrained();
  phone.device.setOnline(false);
  const partner = await openPhone(server, company.cleanerB);
  partner.getActions(job.id).setTaskDone(taskIds[0], false);
  await partner.waitUntilDrained();
  const signature = await phone.signJob(job.id);
  phone.device.setOnline(true);
  await phone.waitUntilDrained();
  expect(phone.writes).toMatchObject([{ failure: { code: 'no_task_done' } }]);

  actions.setTaskDone(taskIds[1], true);
  await phone.waitUntilDrained();
  retryItems(phone.context, [phone.writes[0].id]);
  await phone.waitUntilDrained();

  expect((await readServerJob()).signatureId).toBe(signature.id);
});

test("an admin's edit of a job that was completed meanwhile fails and changes nothing", async () => {
  const { admin, phone, job, readServerJob } = await createSyncFixture(server);
  const adminPhone = await openPhone(server, admin);
  await adminPhone.openJob(job.id);
  await phone.runJob(job);
  await phone.waitUntilDrained();
  const completedJob = await readServerJob();

  const tasks = [
    { id: randomUUID(), areaId: job.tasks[0].areaId, label: 'Dust' },
  ];
  enqueueWrites(adminPhone.context, [
    {
      kind: 'job.update',
      method: 'PATCH',
      path: `/jobs/${job.id}`,
      body: { tasks },
      recordId: job.id,
      summary: { subject: job.siteName },
      previews: [
        { collection: 'jobs', id: job.id, action: 'update', fields: { tasks } },
      ],
      reply: 'job',
    },
  ]);
  await adminPhone.waitUntilDrained();

  expect(adminPhone.writes).toMatchObject([
    { failure: { code: 'job_completed' } },
  ]);
  expect(await readServerJob()).toEqual(completedJob);
  await expect
    .poll(() => adminPhone.getJob(job.id)!.tasks, POLL)
    .toEqual(completedJob.tasks);
});
