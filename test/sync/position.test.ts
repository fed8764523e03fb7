import { MINUTE_MS } from '@spruceline/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../../server/test/support/testServer';
import { createMemoryDevice } from '../support/createMemoryDevice';
import { createSyncFixture, POLL } from './syncFixture';

const server = await startTestServer();

async function createFixtureWithGps() {
  const fixture = await createSyncFixture(
    server,
    createMemoryDevice({ locationPermission: 'granted' }),
  );
  fixture.phone.client.locationTracker.startWatch();
  await expect
    .poll(() => fixture.phone.device.isWatchingPosition(), POLL)
    .toBe(true);
  const { lat, lng } = fixture.company.customerX.site;
  return { ...fixture, sitePosition: { lat, lng } };
}

test("a start with a current fix gets the site's address", async () => {
  const { phone, job, actions, sitePosition } = await createFixtureWithGps();
  phone.device.setFix(sitePosition);

  actions.startJob();
  await phone.waitUntilDrained();

  expect(phone.getJob(job.id)!.address).toBe('12 Quay Street');
});

test('a start shows at once and takes the first fix that follows', async () => {
  const { phone, job, actions, sitePosition, readServerJob } =
    await createFixtureWithGps();

  actions.startJob();
  const { status, startedAt } = phone.getJob(job.id)!;
  expect(status).toBe('in_progress');
  expect((await readServerJob()).status).toBe('scheduled');
  phone.device.setFix(sitePosition);
  await phone.waitUntilDrained();

  expect(await readServerJob()).toMatchObject({
    startedAt,
    address: '12 Quay Street',
  });
});

test('a fix from the previous site 50 minutes ago is not used', async () => {
  const { company, phone, actions, readServerJob } =
    await createFixtureWithGps();
  const { lat, lng } = company.customerY.site;
  phone.device.setFix({ lat, lng, timestamp: Date.now() - 50 * MINUTE_MS });

  actions.startJob();
  await phone.waitUntilDrained();

  expect(await readServerJob()).toMatchObject({
    status: 'in_progress',
    startLat: null,
    address: null,
  });
});

test('with the permission denied a tick has a time and no position', async () => {
  const { phone, actions, taskIds, readServerJob } =
    await createSyncFixture(server);

  actions.startJob();
  actions.setTaskDone(taskIds[0], true);
  await phone.waitUntilDrained();

  expect((await readServerJob()).tasks[0]).toMatchObject({
    doneAt: expect.any(String),
    lat: null,
    address: null,
  });
});
