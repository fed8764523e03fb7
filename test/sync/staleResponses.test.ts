import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../server/test/support/testServer';
import { jobKeys } from '../../src/sync/jobs/jobKeys';
import type { TestPhone } from '../support/TestPhone';
import { waitUntil } from '../support/waitUntil';
import { createSyncFixture } from './syncFixture';

const server = await startTestServer();

/** The feed is off, so that no event repairs the cache after a stale response. */
async function createStartedJobFixture() {
  const fixture = await createSyncFixture(server);
  const { phone, job, actions } = fixture;
  await phone.openJob(job.id);
  phone.userSync.liveFeed.stop();
  actions.startJob();
  await phone.waitUntilDrained();
  return fixture;
}

/** Holds the response that `sendRequest` causes. Returns a function that releases it. */
async function holdResponse(
  { network }: TestPhone,
  route: RegExp,
  sendRequest: () => Promise<unknown>,
) {
  let releaseReply;
  const delayReplyUntil = new Promise(resolve => (releaseReply = resolve));
  network.requests.length = 0;
  network.injectFault(route, { delayReplyUntil }, Infinity);
  const request = sendRequest();
  await waitUntil(
    'the server has responded',
    () => network.findRequests(route)[0]?.isForwarded,
  );
  return () => {
    releaseReply();
    return request;
  };
}

describe.each([
  { name: 'job', queryKey: jobKeys.details, route: /GET \/jobs\// },
  { name: 'schedule', queryKey: jobKeys.schedule, route: /details=true/ },
])('a stale $name response', ({ queryKey, route }) => {
  const holdRefetch = (phone: TestPhone) =>
    holdResponse(phone, route, () =>
      phone.context.queryClient.refetchQueries({ queryKey }),
    );

  test('keeps a confirmed tick', async () => {
    const { phone, job, actions, taskIds } = await createStartedJobFixture();
    const releaseResponse = await holdRefetch(phone);

    actions.setTaskDone(taskIds[0], true);
    await phone.waitUntilDrained();
    await releaseResponse();

    expect(phone.writes).toEqual([]);
    expect(phone.getJob(job.id)!.tasks[0].done).toBe(true);
    expect(
      phone.context.queryClient.getQueryData(jobKeys.schedule),
    ).toMatchObject([{ doneCount: 1 }]);
  });

  test('keeps a confirmed irregularity', async () => {
    const { phone, job } = await createStartedJobFixture();
    const releaseResponse = await holdRefetch(phone);

    const { id } = await phone.reportIrregularity(job.id);
    await phone.waitUntilDrained();
    await releaseResponse();

    expect(phone.getJob(job.id)!.irregularities).toMatchObject([{ id }]);
  });

  test('keeps an uploaded signature image', async () => {
    const { phone, job } = await createStartedJobFixture();
    phone.network.injectFault(/POST \/uploads/, 'drop_request', Infinity);
    await phone.runJob(job);
    await waitUntil('the outbox is empty', () => phone.writes.length === 0);
    const releaseResponse = await holdRefetch(phone);

    phone.network.clearFaults();
    await phone.waitUntilDrained();
    await releaseResponse();

    expect(phone.getJob(job.id)!.signature).toMatchObject({
      imageUrl: expect.any(String),
    });
  });
});

test('a stale reply to a completion keeps an uploaded photo', async () => {
  const { phone, job, actions, taskIds } = await createStartedJobFixture();
  phone.network.injectFault(/POST \/uploads/, 'drop_request', Infinity);
  actions.setTasksDone(taskIds, true);
  await phone.reportIrregularity(job.id, { hasPhoto: true });
  await waitUntil('the outbox is empty', () => phone.writes.length === 0);
  const releaseResponse = await holdResponse(phone, /\/complete/, () =>
    phone.signJob(job.id),
  );

  phone.network.clearFaults();
  await waitUntil('the photo is uploaded', () => phone.uploads.length === 0);
  await releaseResponse();
  await phone.waitUntilDrained();

  expect(phone.getJob(job.id)!.irregularities).toMatchObject([
    { photoUrl: expect.any(String) },
  ]);
});
