import { DAY_MS, LIMITS } from '@spruceline/contract';
import { range } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../../server/test/support/testServer';
import { retryItems } from '../../src/sync/outbox/outboxActions';
import type { TestPhone } from '../support/TestPhone';
import { waitUntil } from '../support/waitUntil';
import { createSyncFixture, openPhone, POLL } from './syncFixture';

const server = await startTestServer();
const UPLOAD_ROUTE = /POST \/uploads/;
const LINKED_SIGNATURE = { imageUrl: expect.any(String) };

afterEach(() => {
  vi.useRealTimers();
});

function exhaustTries(phone: TestPhone) {
  phone.network.injectFault(
    UPLOAD_ROUTE,
    { problem: 'internal_error' },
    LIMITS.uploadTries,
  );
  return waitUntil('the upload has failed', () => {
    phone.userSync.outboxSync.skipBackoff();
    return phone.uploads[0]?.failure;
  });
}

test('a signature uploads after a weekend in airplane mode, on its first try', async () => {
  const { phone, job, readServerJob } = await createSyncFixture(server);
  phone.device.setOnline(false);
  vi.setSystemTime(Date.now() - 3 * DAY_MS);
  await phone.runJob(job);
  vi.useRealTimers();

  await phone.restart();
  phone.device.setOnline(true);
  await phone.waitUntilDrained();

  expect(phone.network.findRequests(UPLOAD_ROUTE)).toHaveLength(1);
  expect((await readServerJob()).signature).toMatchObject(LINKED_SIGNATURE);
});

test.each(['drop_request', 'captive_portal'] as const)(
  'an attempt that ends in %s uses no try',
  async fault => {
    const { phone, job } = await createSyncFixture(server);
    phone.network.injectFault(UPLOAD_ROUTE, fault, Infinity);
    await phone.runJob(job);

    await waitUntil('more attempts than tries were made', () => {
      phone.userSync.outboxSync.skipBackoff();
      return (
        phone.network.findRequests(UPLOAD_ROUTE).length > LIMITS.uploadTries
      );
    });

    expect(phone.uploads).toMatchObject([{ tries: 0 }]);
  },
);

test('a job is not synced across a restart until its signature image is linked', async () => {
  const { phone, job } = await createSyncFixture(server);
  phone.network.injectFault(UPLOAD_ROUTE, 'drop_request', Infinity);
  await phone.runJob(job);
  await expect.poll(() => phone.writes, POLL).toEqual([]);

  await phone.restart();
  expect(phone.getJob(job.id)).toMatchObject({
    syncState: 'pending',
    signature: { imageUrl: null },
  });

  phone.network.clearFaults();
  await phone.waitUntilDrained();
  expect(phone.getJob(job.id)).toMatchObject({
    syncState: 'synced',
    signature: LINKED_SIGNATURE,
  });
});

test('an upload that gets a server error is tried again by itself', async () => {
  const { phone, job, readServerJob } = await createSyncFixture(server);
  phone.network.injectFault(UPLOAD_ROUTE, { problem: 'unavailable' });

  await phone.runJob(job);
  await phone.waitUntilDrained();

  expect(phone.network.findRequests(UPLOAD_ROUTE)).toHaveLength(2);
  expect((await readServerJob()).signature).toMatchObject(LINKED_SIGNATURE);
});

test('after the tenth try the file stays and the admin is told', async () => {
  const { phone, job, readSyncProblems } = await createSyncFixture(server);
  const signature = await phone.runJob(job);

  await exhaustTries(phone);

  expect(phone.network.findRequests(UPLOAD_ROUTE)).toHaveLength(10);
  expect([...phone.device.contents.files.keys()]).toEqual([signature.fileName]);
  await expect
    .poll(readSyncProblems, POLL)
    .toMatchObject([{ kind: 'signature', job: { id: job.id } }]);
});

test('retrying a failed upload links the image and clears the sync problem', async () => {
  const { phone, job, readServerJob, readSyncProblems } =
    await createSyncFixture(server);
  const signature = await phone.runJob(job);
  await exhaustTries(phone);
  await expect.poll(readSyncProblems, POLL).toHaveLength(1);

  retryItems(phone.context, [signature.id]);
  await phone.waitUntilDrained();

  expect((await readServerJob()).signature).toMatchObject(LINKED_SIGNATURE);
  expect(await readSyncProblems()).toEqual([]);
});

test('of 201 photos only the refused one is left on the phone', async () => {
  const { phone, job } = await createSyncFixture(server);
  phone.device.setOnline(false);
  const reports = await Promise.all(
    range(201).map(() => phone.reportIrregularity(job.id, { hasPhoto: true })),
  );
  const invalidFileName = reports[100].photoFileName!;
  phone.device.contents.files.set(invalidFileName, btoa('not an image'));

  phone.device.setOnline(true);
  await waitUntil('the outbox is drained', () => phone.isDrained(), 120_000);

  expect([...phone.device.contents.files.keys()]).toEqual([invalidFileName]);
  expect(phone.uploads).toMatchObject([
    { tries: 1, failure: { code: 'invalid_image' } },
  ]);
}, 150_000);

test('an upload on a job that was taken away fails, and goes once the job is given back', async () => {
  const { company, admin, phone, job } = await createSyncFixture(server);
  const restart = new Promise(resolve =>
    phone.context.uploads.store.subscribe(() => {
      phone.device.setOnline(false);
      resolve(phone.restart());
    }),
  );
  await phone.reportIrregularity(job.id, { hasPhoto: true });
  await restart;
  expect([...phone.writes, ...phone.uploads]).toHaveLength(2);
  await admin.patch(`/jobs/${job.id}`, { workerIds: [company.cleanerB.id] });

  phone.device.setOnline(true);
  await phone.waitUntilLive();
  await expect
    .poll(() => phone.uploads[0].failure?.code, POLL)
    .toBe('not_found');
  await admin.patch(`/jobs/${job.id}`, { workerIds: [company.cleanerA.id] });

  await expect
    .poll(() => [...phone.writes, ...phone.uploads], POLL)
    .toEqual([]);
});

test('an upload whose reply is lost is repeated and then leaves the phone', async () => {
  const { phone, job } = await createSyncFixture(server);
  phone.network.injectFault(UPLOAD_ROUTE, 'drop_reply');

  await phone.runJob(job);
  await phone.waitUntilDrained();

  expect(phone.uploads).toEqual([]);
  expect(phone.device.contents.files.size).toBe(0);
});

test("a signature that arrives after a partner's leaves nothing stuck", async () => {
  const { company, phone, job, actions, taskIds, readServerJob } =
    await createSyncFixture(server);
  actions.startJob();
  actions.setTaskDone(taskIds[0], true);
  await phone.waitUntilDrained();
  phone.device.setOnline(false);
  await phone.signJob(job.id, 'Second signer');
  const partner = await openPhone(server, company.cleanerB);
  await partner.signJob(job.id, 'First signer');
  await partner.waitUntilDrained();

  phone.device.setOnline(true);
  await phone.waitUntilDrained();

  const { signature } = await readServerJob();
  expect(signature!.signerName).toBe('First signer');
  expect(phone.getJob(job.id)).toMatchObject({
    syncState: 'synced',
    signature,
  });
  expect(phone.device.contents.files.size).toBe(0);
});
