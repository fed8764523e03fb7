import { randomUUID } from 'node:crypto';
import { feedEventSchema, jobSchema, MINUTE_MS } from '@spruceline/contract';
import { describe, expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  changeTasks,
  completeJob,
  createCompletedJob,
  createStartedJob,
  createTick,
  getJob,
  planJob,
  reportIrregularity,
  startJob,
  tickTask,
  uploadImage,
} from '../support/jobFixture';
import { readJobEvents } from '../support/readJobEvents';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const { admin, cleanerA, customerX } = company;

async function runWholeJob() {
  const job = await createStartedJob(company);
  await changeTasks(
    cleanerA,
    job,
    job.tasks.map(task => createTick(task)),
  );
  await tickTask(cleanerA, job, 3, { done: false });
  await reportIrregularity(cleanerA, job);
  const { body } = await completeJob(cleanerA, job);
  await uploadImage(cleanerA, 'signature', body.signatureId);
  return job;
}

describe('a whole job', () => {
  test('records one event for each revision', async () => {
    const events = await readJobEvents(server, admin, await runWholeJob());

    expect(events).toMatchObject(
      [
        'job_changed',
        'job_started',
        'task_done',
        'task_done',
        'task_done',
        'task_done',
        'task_undone',
        'irregularity_created',
        'job_completed',
        'job_changed',
      ].map((type, index) => ({ type, revision: index + 1 })),
    );
  });

  test('has exactly the fields of the contract', async () => {
    const job = await getJob(admin, await runWholeJob());

    expect(jobSchema.parse(job)).toEqual(job);
  });

  test('has events with exactly the fields of the contract', async () => {
    const events = await readJobEvents(server, admin, await runWholeJob());

    expect(feedEventSchema.array().min(1).parse(events)).toEqual(events);
  });
});

describe('start', () => {
  test("stores the device's time, the position and the site's address", async () => {
    const at = new Date(Date.now() - MINUTE_MS).toISOString();

    const { body } = await startJob(cleanerA, await planJob(company), { at });

    expect(body).toMatchObject({
      status: 'in_progress',
      startedAt: at,
      startedBy: cleanerA.id,
      startLat: 52.5201,
      address: '12 Quay Street',
    });
  });

  test('is forbidden for an admin who is not assigned', async () => {
    const { status } = await startJob(admin, await planJob(company));

    expect(status).toBe(403);
  });
});

describe('task changes', () => {
  test('a tick stores its time, worker and address', async () => {
    const job = await createStartedJob(company);
    const tick = createTick(job.tasks[0]!);

    await changeTasks(cleanerA, job, [tick]);

    expect((await getJob(admin, job)).tasks[0]).toMatchObject({
      done: true,
      doneAt: tick.at,
      doneBy: cleanerA.id,
      address: '12 Quay Street',
    });
  });

  test('the response holds the tasks as a read returns them', async () => {
    const job = await createStartedJob(company);
    await tickTask(cleanerA, job);

    const { body } = await changeTasks(
      cleanerA,
      job,
      job.tasks.map(task => createTick(task)),
    );

    expect(new Set(body.tasks)).toEqual(
      new Set((await getJob(cleanerA, job)).tasks),
    );
  });

  test('each event carries the progress of the job and of the area', async () => {
    const job = await createStartedJob(company);
    await tickTask(cleanerA, job);

    await changeTasks(cleanerA, job, [
      createTick(job.tasks[1]!),
      createTick(job.tasks[2]!),
    ]);

    expect(
      (await readJobEvents(server, customerX.user, job)).slice(-2),
    ).toMatchObject([
      { doneCount: 2, taskCount: 4, areaDoneCount: 2, areaTaskCount: 2 },
      { doneCount: 3, taskCount: 4, areaDoneCount: 1, areaTaskCount: 2 },
    ]);
  });

  test('an untick removes the stamp and stores the reason', async () => {
    const job = await createStartedJob(company);
    await tickTask(cleanerA, job);

    await tickTask(cleanerA, job, 0, {
      done: false,
      notDoneReason: 'Room in use',
    });

    expect((await getJob(admin, job)).tasks[0]).toMatchObject({
      done: false,
      doneAt: null,
      address: null,
      notDoneReason: 'Room in use',
    });
  });

  test('a tick before the start is refused', async () => {
    const { body } = await tickTask(cleanerA, await planJob(company));

    expect(body.refused).toMatchObject([{ code: 'job_not_started' }]);
  });

  test("another job's task is refused while the other changes apply", async () => {
    const job = await createStartedJob(company);
    const otherJob = await createStartedJob(company);
    const foreignTick = createTick(otherJob.tasks[0]!);

    const { body } = await changeTasks(cleanerA, job, [
      foreignTick,
      createTick(job.tasks[0]!),
    ]);

    expect(body.refused).toEqual([
      { writeId: foreignTick.writeId, code: 'not_found' },
    ]);
    expect(await getJob(admin, job)).toMatchObject({ doneCount: 1 });
    expect(await getJob(admin, otherJob)).toMatchObject({ doneCount: 0 });
  });

  test('concurrent ticks count each task once', async () => {
    const areaId = customerX.areas[0]!.id;
    const tasks = Array.from({ length: 30 }, (_, index) => ({
      id: randomUUID(),
      areaId,
      label: `Desk ${index}`,
    }));
    const job = await createStartedJob(company, { tasks });

    await Promise.all(tasks.map((_, index) => tickTask(cleanerA, job, index)));

    expect((await readJobEvents(server, admin, job)).slice(2)).toMatchObject(
      tasks.map((_, index) => ({
        revision: index + 3,
        doneCount: index + 1,
        areaDoneCount: index + 1,
      })),
    );
  });

  test('more than 200 changes are refused with the limit', async () => {
    const job = await createStartedJob(company);
    const changes = Array.from({ length: 201 }, () =>
      createTick(job.tasks[0]!),
    );

    const { body } = await changeTasks(cleanerA, job, changes);

    expect(body).toMatchObject({ status: 400, errors: [{ limit: 200 }] });
  });
});

describe('completion', () => {
  test('stores the signature without waiting for its image', async () => {
    expect(await createCompletedJob(company)).toMatchObject({
      status: 'completed',
      signature: { signerName: 'Maya Okafor', imageUrl: null },
    });
  });

  test('stores the reason of a skip', async () => {
    const job = await createStartedJob(company);
    await tickTask(cleanerA, job);

    const { body } = await completeJob(cleanerA, job, {
      skipReason: 'Nobody on site',
    });

    expect(body).toMatchObject({
      status: 'completed',
      signature: null,
      signatureSkipReason: 'Nobody on site',
    });
  });

  test('is refused while no task is done', async () => {
    const { body } = await completeJob(
      cleanerA,
      await createStartedJob(company),
    );

    expect(body).toMatchObject({ status: 409, code: 'no_task_done' });
  });

  test("is refused with the id of another job's signature", async () => {
    const { signatureId } = await createCompletedJob(company);
    const job = await createStartedJob(company);
    await tickTask(cleanerA, job);

    const { body } = await completeJob(cleanerA, job, {
      signature: { id: signatureId!, signerName: 'Maya' },
    });

    expect(body).toMatchObject({ code: 'id_conflict' });
    expect(await getJob(admin, job)).toMatchObject({ status: 'in_progress' });
  });

  test('by an admin is a skip that ends at the last entry', async () => {
    const job = await planJob(company);
    const startedAt = Date.now() - 300 * MINUTE_MS;
    const at = new Date(startedAt + 45 * MINUTE_MS).toISOString();
    await startJob(cleanerA, job, { at: new Date(startedAt).toISOString() });
    await tickTask(cleanerA, job, 0, { at });

    const { body } = await admin.post(`/jobs/${job.id}/close`, {
      reason: 'Phone lost',
    });

    expect(body).toMatchObject({
      status: 'completed',
      finishedAt: at,
      minutes: 45,
      signatureSkipReason: 'Phone lost',
    });
  });
});
