import { randomUUID } from 'node:crypto';
import type { Job } from '@spruceline/contract';
import { describe, expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  completeJob,
  createCompletedJob,
  getJob,
  planJob,
  startJob,
  tickTask,
  uploadImage,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const { admin, cleanerA, cleanerB } = company;

function createReport(job: Job, code: string) {
  const at = new Date().toISOString();
  return {
    id: randomUUID(),
    kind: 'write',
    jobId: job.id,
    code,
    entries: [
      { type: 'start', at },
      { type: 'task_done', at, taskId: job.tasks[0]!.id },
    ],
  };
}

/** Sends cleaner A's start, and reports its refusal as the phone does. */
async function reportRefusedStart(job: Job) {
  const report = createReport(job, (await startJob(cleanerA, job)).body.code);
  await cleanerA.post('/sync-problems', report);
  return report;
}

async function listProblems(job: Job) {
  return (await admin.get(`/sync-problems?jobId=${job.id}`)).body.items;
}

async function createCancelledJob() {
  return (await admin.post(`/jobs/${(await planJob(company)).id}/cancel`)).body;
}

async function createReassignedJob() {
  const { id } = await planJob(company);
  return (await admin.patch(`/jobs/${id}`, { workerIds: [cleanerB.id] })).body;
}

function pollTimeFlags(job: Job) {
  return expect.poll(async () => (await getJob(admin, job)).timeFlags);
}

describe('work on a cancelled job', () => {
  test('is shown with its worker, tasks and remedy', async () => {
    const job = await createCancelledJob();

    await reportRefusedStart(job);

    expect(await listProblems(job)).toMatchObject([
      {
        userName: 'Ana Popescu',
        code: 'job_cancelled',
        remedy: 'reinstate_job',
        entries: [{ type: 'start' }, { text: 'Wipe worktops' }],
      },
    ]);
  });

  test('goes through after the reinstatement', async () => {
    const job = await createCancelledJob();
    await reportRefusedStart(job);

    await admin.post(`/jobs/${job.id}/reinstate`);

    expect(await listProblems(job)).toMatchObject([
      { remedy: 'retry_on_device' },
    ]);
    expect((await startJob(cleanerA, job)).status).toBe(200);
  });

  test('is replaced by a second report with the same id', async () => {
    const job = await createCancelledJob();
    const report = await reportRefusedStart(job);

    await cleanerA.post('/sync-problems', {
      ...report,
      entries: report.entries.slice(0, 1),
    });

    expect(await listProblems(job)).toMatchObject([
      { entries: [{ type: 'start' }] },
    ]);
  });

  test('stays on the job and marks it when an admin dismisses it', async () => {
    const job = await createCancelledJob();
    const { id } = await reportRefusedStart(job);

    await admin.post(`/sync-problems/${id}/dismiss`);

    expect(await listProblems(job)).toMatchObject([{ dismissed: true }]);
    await pollTimeFlags(job).toEqual(['unsynced_work']);
  });
});

describe('work on a job that went to another worker', () => {
  test('is reported although the worker can no longer read the job', async () => {
    const job = await createReassignedJob();

    await reportRefusedStart(job);

    expect(await listProblems(job)).toMatchObject([
      { code: 'not_found', remedy: 'assign_worker' },
    ]);
  });

  test('marks the job once the other worker completes it', async () => {
    const job = await createReassignedJob();
    await reportRefusedStart(job);

    await startJob(cleanerB, job);
    await tickTask(cleanerB, job);
    await completeJob(cleanerB, job);

    expect(await listProblems(job)).toMatchObject([{ remedy: 'none' }]);
    expect((await getJob(admin, job)).timeFlags).toEqual(['unsynced_work']);
  });
});

test('withdrawing a problem removes it and its mark', async () => {
  const job = await createCompletedJob(company);
  const { id } = await reportRefusedStart(job);
  await pollTimeFlags(job).toEqual(['unsynced_work']);

  await cleanerA.delete(`/sync-problems/${id}`);

  expect(await listProblems(job)).toEqual([]);
  await pollTimeFlags(job).toEqual([]);
});

test('a worker who was never on the job cannot report work for it', async () => {
  const report = createReport(await planJob(company), 'not_found');

  expect((await cleanerB.post('/sync-problems', report)).status).toBe(404);
});

test("a worker can neither replace nor withdraw another worker's problem", async () => {
  const job = await createReassignedJob();
  const report = await reportRefusedStart(job);

  expect((await cleanerB.post('/sync-problems', report)).body.code).toBe(
    'id_conflict',
  );
  await cleanerB.delete(`/sync-problems/${report.id}`);

  expect(await listProblems(job)).toMatchObject([{ userId: cleanerA.id }]);
});

describe('an announced image', () => {
  test('is a failed upload only after 24 hours', async () => {
    const job = await createCompletedJob(company);
    const advanceHours = (hours: number) =>
      server.queryAsSystem(
        'UPDATE sync_problems SET reported_at = reported_at - make_interval(hours => $2) WHERE job_id = $1',
        [job.id, hours],
      );

    await advanceHours(23);
    expect(await listProblems(job)).toEqual([]);
    await advanceHours(2);
    expect(await listProblems(job)).toMatchObject([
      { kind: 'signature', code: 'image_missing' },
    ]);
  });

  test("is a failed upload from the phone's report until it arrives", async () => {
    const job = await createCompletedJob(company);

    await cleanerA.post('/sync-problems', {
      id: job.signatureId,
      kind: 'signature',
      code: 'timeout',
    });
    expect(await listProblems(job)).toMatchObject([
      { code: 'timeout', remedy: 'retry_on_device' },
    ]);
    await uploadImage(cleanerA, 'signature', job.signatureId!);
    expect(await listProblems(job)).toEqual([]);
  });
});

test('work that was refused as forbidden can be retried once its worker is assigned', async () => {
  const job = await planJob(company);

  await cleanerA.post('/sync-problems', createReport(job, 'forbidden'));

  expect(await listProblems(job)).toMatchObject([
    { remedy: 'retry_on_device' },
  ]);
});
