import { expect, test } from 'vitest';
import { startTestServer } from '../../server/test/support/testServer';
import { createSyncFixture, POLL } from './syncFixture';

const server = await startTestServer();

test('a start whose reply is lost is no sync problem after its worker was removed', async () => {
  const {
    company,
    admin,
    phone,
    job,
    actions,
    readServerJob,
    readSyncProblems,
  } = await createSyncFixture(server);
  phone.device.setOnline(false);
  actions.startJob();
  const { id, path, body } = phone.writes[0]!;
  await company.cleanerA.post(path, body, { 'idempotency-key': id });
  await admin.patch(`/jobs/${job.id}`, { workerIds: [company.cleanerB.id] });

  phone.device.setOnline(true);

  await expect.poll(() => phone.writes, POLL).toEqual([]);
  expect((await readServerJob()).status).toBe('in_progress');
  expect(await readSyncProblems()).toEqual([]);
});
