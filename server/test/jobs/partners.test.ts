import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@spruceline/contract';
import { describe, expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  completeJob,
  getJob,
  planJob,
  reportIrregularity,
  startJob,
  tickTask,
  uploadImage,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const { admin, cleanerA, cleanerB } = company;

function createPastStamp(minutesAgo: number) {
  return { at: new Date(Date.now() - minutesAgo * MINUTE_MS).toISOString() };
}

/** Cleaner A started 60 minutes ago and has ticked the first task. */
async function createSharedJob() {
  const job = await planJob(company, { workerIds: [cleanerA.id, cleanerB.id] });
  await startJob(cleanerA, job, createPastStamp(60));
  await tickTask(cleanerA, job, 0, createPastStamp(50));
  return getJob(admin, job);
}

describe('on a running job', () => {
  test("a partner's earlier start stands", async () => {
    const stamp = createPastStamp(70);

    const { body } = await startJob(cleanerB, await createSharedJob(), stamp);

    expect(body).toMatchObject({ startedAt: stamp.at, startedBy: cleanerB.id });
  });

  test('a second tick succeeds and leaves the first', async () => {
    const { body } = await tickTask(cleanerB, await createSharedJob());

    expect(body).toMatchObject({
      refused: [],
      tasks: [{ doneBy: cleanerA.id }],
    });
  });

  test("an untick leaves a partner's tick that the device had not seen", async () => {
    const { body } = await tickTask(cleanerB, await createSharedJob(), 0, {
      done: false,
      expectedDoneAt: null,
    });

    expect(body).toMatchObject({ refused: [], tasks: [{ done: true }] });
  });
});

describe('after sign-off', () => {
  async function createSignedJob() {
    const job = await createSharedJob();
    await completeJob(cleanerA, job, createPastStamp(10));
    return getJob(admin, job);
  }

  test('a second finish succeeds and changes nothing', async () => {
    const job = await createSignedJob();

    expect((await completeJob(cleanerB, job)).status).toBe(200);
    expect(await getJob(admin, job)).toEqual(job);
  });

  test("the second finisher's signature image is accepted and replaces nothing", async () => {
    const job = await createSignedJob();
    const signature = { id: randomUUID(), signerName: 'Night guard' };
    await completeJob(cleanerB, job, { signature });

    expect(
      (await uploadImage(cleanerB, 'signature', signature.id)).status,
    ).toBe(201);
    expect((await getJob(admin, job)).signature).toEqual(job.signature);
  });

  test("a partner's earlier tick is kept apart from the signed count", async () => {
    const job = await createSignedJob();

    await tickTask(cleanerB, job, 1, createPastStamp(20));

    const { doneCount, tasks } = await getJob(admin, job);
    expect(doneCount).toBe(1);
    expect(tasks[1]).toMatchObject({ done: true, afterSignOff: true });
  });

  test("a partner's later tick is refused", async () => {
    const { body } = await tickTask(cleanerB, await createSignedJob(), 1);

    expect(body.refused).toMatchObject([{ code: 'job_completed' }]);
  });

  test("a partner's earlier start only marks the job", async () => {
    const job = await createSignedJob();

    await startJob(cleanerB, job, createPastStamp(90));

    expect(await getJob(admin, job)).toEqual({
      ...job,
      revision: job.revision + 1,
      timeFlags: ['earlier_start'],
    });
  });

  test('an irregularity is marked as after sign-off', async () => {
    const { body } = await reportIrregularity(
      cleanerB,
      await createSignedJob(),
    );

    expect(body.afterSignOff).toBe(true);
  });

  test('a signature is added to a skipped job', async () => {
    const job = await createSharedJob();
    await completeJob(cleanerA, job, { skipReason: 'Nobody on site' });

    const { body } = await completeJob(cleanerB, job);

    expect(body).toMatchObject({
      finishedBy: cleanerA.id,
      signatureSkipReason: 'Nobody on site',
      signature: { afterSignOff: true },
    });
  });
});
