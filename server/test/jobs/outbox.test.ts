import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS } from '@spruceline/contract';
import { chunk, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  changeTasks,
  completeJob,
  createStamp,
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
const { admin, cleanerA } = company;

test('an irregularity that is resent three times has one record and one event', async () => {
  const job = await planJob(company);
  const body = {
    ...createStamp(),
    jobId: job.id,
    category: 'access_denied',
    severity: 'low',
    description: 'Door locked',
  };
  const headers = { 'idempotency-key': randomUUID() };
  const sendRequest = () => cleanerA.post('/irregularities', body, headers);

  const responses = [
    await sendRequest(),
    ...(await Promise.all([sendRequest(), sendRequest()])),
    await sendRequest(),
  ];

  const { irregularities } = await getJob(cleanerA, job);
  expect(irregularities).toHaveLength(1);
  expect(responses).toMatchObject(
    range(4).map(() => ({ status: 201, body: irregularities[0] })),
  );
  expect(await readJobEvents(server, admin, job)).toMatchObject([
    { type: 'job_changed' },
    { type: 'irregularity_created' },
  ]);
});

test('three saves of one form under different keys create one irregularity', async () => {
  const job = await planJob(company);
  const id = randomUUID();

  const responses = await Promise.all(
    range(3).map(() => reportIrregularity(cleanerA, job, { id })),
  );

  expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
  expect((await getJob(admin, job)).irregularities).toHaveLength(1);
});

test('a tick that is resent after its untick leaves the task not done', async () => {
  const job = await createStartedJob(company);
  const tick = createTick(job.tasks[0]!);
  await changeTasks(cleanerA, job, [tick]);
  await tickTask(cleanerA, job, 0, { done: false });

  const { body } = await changeTasks(cleanerA, job, [tick]);

  expect(body).toMatchObject({ refused: [], tasks: [{ done: false }] });
});

test('a batch that is sent five times at once has its events once', async () => {
  const job = await createStartedJob(company);
  const changes = [
    createTick(job.tasks[0]!),
    createTick(job.tasks[0]!, { done: false }),
  ];

  await Promise.all(range(5).map(() => changeTasks(cleanerA, job, changes)));

  expect((await getJob(admin, job)).revision).toBe(job.revision + 2);
});

test('a refused writeId is evaluated again', async () => {
  const job = await planJob(company);
  const tick = createTick(job.tasks[0]!);
  await changeTasks(cleanerA, job, [tick]);
  await startJob(cleanerA, job);

  const { body } = await changeTasks(cleanerA, job, [tick]);

  expect(body).toMatchObject({ refused: [], tasks: [{ done: true }] });
});

test('an applied tick that is resent after the finish is not refused', async () => {
  const job = await createStartedJob(company);
  const tick = createTick(job.tasks[0]!);
  await changeTasks(cleanerA, job, [tick]);
  await completeJob(cleanerA, job);

  expect((await changeTasks(cleanerA, job, [tick])).body.refused).toEqual([]);
});

test('a cancellation that is resent after a reinstatement has no effect', async () => {
  const { id } = await planJob(company);
  const headers = { 'idempotency-key': randomUUID() };
  await admin.post(`/jobs/${id}/cancel`, undefined, headers);
  await admin.post(`/jobs/${id}/reinstate`);

  const { body } = await admin.post(`/jobs/${id}/cancel`, undefined, headers);

  expect(body.status).toBe('scheduled');
});

test('a job signed three days ago arrives with its times and its image', async () => {
  const job = await planJob(company, { date: addDays(company.today, -3) });
  const at = new Date(Date.now() - 3 * DAY_MS).toISOString();

  await startJob(cleanerA, job, { at });
  await tickTask(cleanerA, job, 0, { at });
  const { body } = await completeJob(cleanerA, job, { at });
  await uploadImage(cleanerA, 'signature', body.signatureId);

  expect(await getJob(admin, job)).toMatchObject({
    timeFlags: [],
    signature: { signedAt: at, imageUrl: expect.any(String) },
  });
});

test('1,500 changes arrive in batches of 200', async () => {
  const areaId = company.customerX.areas[0]!.id;
  const tasks = range(1000).map(index => ({
    id: randomUUID(),
    areaId,
    label: `Desk ${index}`,
  }));
  const job = await createStartedJob(company, { tasks });
  const changes = [
    ...tasks.map(task => createTick(task)),
    ...tasks.slice(0, 500).map(task => createTick(task, { done: false })),
  ];

  for (const batch of chunk(changes, 200)) {
    await changeTasks(cleanerA, job, batch);
  }

  expect(await getJob(admin, job)).toMatchObject({
    doneCount: 500,
    revision: job.revision + 1500,
  });
});
