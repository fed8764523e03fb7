import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  changeTasks,
  createStamp,
  createStartedJob,
  createTick,
  getJob,
  planJob,
  reportIrregularity,
  requireSuccess,
  uploadImage,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const { admin, cleanerA, cleanerB } = company;

function reassignJob(job: { id: string }) {
  return requireSuccess(
    admin.patch(`/jobs/${job.id}`, { workerIds: [cleanerB.id] }),
  );
}

async function resendAfterRemoval(
  job: { id: string },
  path: string,
  body: object,
) {
  const headers = { 'idempotency-key': randomUUID() };
  await requireSuccess(cleanerA.post(path, body, headers));
  await reassignJob(job);
  return cleanerA.post(path, body, headers);
}

test('a resent start succeeds without the job', async () => {
  const job = await planJob(company);

  expect(
    await resendAfterRemoval(job, `/jobs/${job.id}/start`, createStamp()),
  ).toMatchObject({ status: 204, body: undefined });
});

test('a resent irregularity succeeds without the record', async () => {
  const job = await planJob(company);

  const response = await resendAfterRemoval(job, '/irregularities', {
    ...createStamp(),
    jobId: job.id,
    category: 'access_denied',
    severity: 'low',
    description: 'Door locked',
  });

  expect(response).toMatchObject({ status: 204, body: undefined });
});

test('a resent tick succeeds without the task', async () => {
  const job = await createStartedJob(company);
  const tick = createTick(job.tasks[0]!);
  await changeTasks(cleanerA, job, [tick]);
  await reassignJob(job);

  expect(await changeTasks(cleanerA, job, [tick])).toMatchObject({
    status: 200,
    body: { refused: [], tasks: [] },
  });
});

test('of a resent tick and a new one, only the new one is refused', async () => {
  const job = await createStartedJob(company);
  const appliedTick = createTick(job.tasks[0]!);
  const newTick = createTick(job.tasks[1]!);
  await changeTasks(cleanerA, job, [appliedTick]);
  await reassignJob(job);

  const { body } = await changeTasks(cleanerA, job, [appliedTick, newTick]);

  expect(body.refused).toEqual([
    { writeId: newTick.writeId, code: 'forbidden' },
  ]);
  expect((await getJob(admin, job)).doneCount).toBe(1);
});

test('a resent upload succeeds', async () => {
  const job = await planJob(company);
  const { body } = await reportIrregularity(cleanerA, job, { hasPhoto: true });
  const result = await requireSuccess(uploadImage(cleanerA, 'photo', body.id));
  await reassignJob(job);

  expect((await uploadImage(cleanerA, 'photo', body.id)).body).toEqual(result);
});

test('a first upload is refused', async () => {
  const job = await planJob(company);
  const { body } = await reportIrregularity(cleanerA, job, { hasPhoto: true });
  await reassignJob(job);

  expect((await uploadImage(cleanerA, 'photo', body.id)).status).toBe(404);
});
