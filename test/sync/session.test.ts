import { addDays, DAY_MS } from '@spruceline/contract';
import { expect, onTestFinished, test } from 'vitest';
import { SYSTEM_ACTOR } from '../../server/src/db/Actor';
import { createSession } from '../../server/src/features/accounts/createSession';
import {
  createTestCompany,
  type TestUser,
} from '../../server/test/support/companyFixture';
import {
  createStartedJob,
  planJob,
  planJobWithTasks,
} from '../../server/test/support/jobFixture';
import { startTestServer } from '../../server/test/support/testServer';
import { TestPhone } from '../support/TestPhone';
import { createSyncFixture, openPhone, POLL } from './syncFixture';

const server = await startTestServer();

function endSessions(user: TestUser) {
  return server.queryAsSystem('DELETE FROM sessions WHERE user_id = $1', [
    user.id,
  ]);
}

async function signInAgain(phone: TestPhone, user: TestUser) {
  const accessToken = await server.database.runAs(SYSTEM_ACTOR, transaction =>
    createSession(transaction, user),
  );
  await phone.signIn({ accessToken });
}

function setSubscriptionEnd(companyId: string, instant: number) {
  return server.queryAsSystem(
    'UPDATE companies SET subscription_until = $2 WHERE id = $1',
    [companyId, new Date(instant)],
  );
}

test('a session that was opened with a code survives a restart without network', async () => {
  const { admin, cleanerA } = await createTestCompany(server);
  const { code } = (await admin.post(`/users/${cleanerA.id}/sign-in-code`))
    .body;
  const phone = await TestPhone.create(server.url);
  onTestFinished(() => phone.close());
  await phone.client.signIn({ email: cleanerA.email, code });

  phone.device.setOnline(false);
  await phone.restart();

  expect(phone.context.session.getState().user.id).toBe(cleanerA.id);
});

test('a cold start without network has the jobs of the next 7 days, ready to run', async () => {
  const company = await createTestCompany(server);
  const lastJob = await planJob(company, { date: addDays(company.today, 7) });
  const laterJob = await planJob(company, { date: addDays(company.today, 9) });
  const phone = await openPhone(server, company.cleanerA);
  phone.client.setForeground(false);
  await expect.poll(() => phone.device.contents.cache.size).toBeGreaterThan(1);

  phone.device.setOnline(false);
  await phone.restart();

  expect(phone.getJob(lastJob.id)).toMatchObject({
    tasks: lastJob.tasks,
    accessNotes: 'Alarm code 4711',
  });
  expect(phone.getJob(laterJob.id)).toBeUndefined();
});

test('a running job of an earlier week is cached with its tasks', async () => {
  const company = await createTestCompany(server);
  const job = await createStartedJob(company, {
    date: addDays(company.today, -7),
  });

  const phone = await openPhone(server, company.cleanerA);

  expect(phone.getJob(job.id)?.tasks).toHaveLength(4);
});

test('an expired token fails none of 12 queued writes, and all go after signing in', async () => {
  const { company, phone, readServerJob } = await createSyncFixture(server);
  const job = await planJobWithTasks(company, 10);
  await phone.openJob(job.id);
  phone.device.setOnline(false);
  await phone.runJob(job);
  const { outbox } = phone.context;
  await endSessions(company.cleanerA);

  phone.device.setOnline(true);
  await expect.poll(() => phone.account.signOutReason, POLL).toBe('expired');
  expect(outbox.getItems().filter(write => !write.failure)).toHaveLength(12);

  await signInAgain(phone, company.cleanerA);
  await phone.waitUntilDrained();
  expect(await readServerJob(job.id)).toMatchObject({
    status: 'completed',
    doneCount: 10,
  });
});

test("on a shared phone one cleaner's ticks are neither shown, erased nor sent as another's", async () => {
  const { company, phone, job, actions, taskIds, readServerJob } =
    await createSyncFixture(server);
  phone.device.setOnline(false);
  actions.startJob();
  actions.setTasksDone(taskIds, true);
  await phone.client.signOut();
  phone.device.setOnline(true);

  await phone.signIn(company.cleanerB);
  expect(phone.writes).toEqual([]);
  expect(phone.getJob(job.id)).toMatchObject({
    doneCount: 0,
    syncState: 'synced',
  });

  await phone.client.signOut();
  await signInAgain(phone, company.cleanerA);
  await phone.waitUntilDrained();
  const { tasks } = await readServerJob();
  expect(tasks.map(task => task.doneBy)).toEqual(
    taskIds.map(() => company.cleanerA.id),
  );
});

test('signing out clears the cache and ends the token', async () => {
  const { company, phone } = await createSyncFixture(server);
  await phone.context.cachePersister.flush();
  const { cache, secureStorage } = phone.device.contents;
  expect(cache.size).toBeGreaterThan(0);

  await phone.client.signOut();

  expect([...cache, ...secureStorage]).toEqual([]);
  await expect
    .poll(
      async () => (await company.cleanerA.get('/auth/session')).status,
      POLL,
    )
    .toBe(401);
});

test('work that was started before a lapse drains behind the lapse screen', async () => {
  const { company, phone, job, readServerJob } =
    await createSyncFixture(server);
  phone.device.setOnline(false);
  await phone.runJob(job);
  await setSubscriptionEnd(company.id, Date.now() + 1);

  phone.device.setOnline(true);
  await phone.waitUntilDrained();

  await expect
    .poll(
      () => phone.context.session.getState().company.subscriptionActive,
      POLL,
    )
    .toBe(false);
  expect(await readServerJob()).toMatchObject({
    status: 'completed',
    signature: { imageUrl: expect.any(String) },
  });
});

test('a renewal lets through the work that the lapse refused', async () => {
  const { company, phone, job, readServerJob } =
    await createSyncFixture(server);
  phone.device.setOnline(false);
  await setSubscriptionEnd(company.id, Date.now() - DAY_MS);
  await phone.runJob(job);
  phone.device.setOnline(true);
  await phone.waitUntilDrained();
  await phone.userSync.refreshSession();
  expect(phone.writes[0].failure?.code).toBe('subscription_inactive');

  await setSubscriptionEnd(company.id, Date.now() + DAY_MS);
  phone.client.setForeground(true);

  await expect
    .poll(() => readServerJob(), POLL)
    .toMatchObject({ status: 'completed', doneCount: 3 });
});
