import { beforeEach, expect, test } from 'vitest';
import { ExpiredRowCleanup } from '../../src/features/accounts/ExpiredRowCleanup';
import {
  createTestCompany,
  type TestCompany,
  type TestUser,
} from '../support/companyFixture';
import { PASSWORD, startAccountFixture } from './accountFixture';

const { server, logIn } = await startAccountFixture();
let company: TestCompany;
let cleaner: TestUser;

beforeEach(async () => {
  company = await createTestCompany(server);
  cleaner = company.cleanerA;
  await cleaner.post('/auth/password', { password: PASSWORD });
});

async function openSecondSession() {
  return (await logIn({ email: cleaner.email, password: PASSWORD })).client;
}

async function isSignedIn(client: Pick<TestUser, 'get'>) {
  return (await client.get('/auth/session')).status === 200;
}

function ageSessions(dayCount: number) {
  return server.queryAsSystem(
    'UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1',
    [cleaner.id, dayCount],
  );
}

test('signing out ends that token only', async () => {
  const secondSession = await openSecondSession();

  await cleaner.post('/auth/logout');

  expect(await isSignedIn(cleaner)).toBe(false);
  expect(await isSignedIn(secondSession)).toBe(true);
});

test("logout-others ends the user's other tokens and nobody else's", async () => {
  const secondSession = await openSecondSession();

  await cleaner.post('/auth/logout-others');

  expect(await isSignedIn(secondSession)).toBe(false);
  expect(await isSignedIn(cleaner)).toBe(true);
  expect(await isSignedIn(company.cleanerB)).toBe(true);
});

test('a token expires 30 days after its last use', async () => {
  await ageSessions(30);

  expect(await isSignedIn(cleaner)).toBe(false);
});

test('using a token extends it', async () => {
  await ageSessions(29);
  await cleaner.get('/auth/session');
  await ageSessions(29);

  expect(await isSignedIn(cleaner)).toBe(true);
});

test('the cleanup deletes expired sessions and keeps live ones', async () => {
  await ageSessions(31);

  await server.app.get(ExpiredRowCleanup).deleteExpiredRows();

  expect(
    await server.queryAsSystem('SELECT id FROM sessions WHERE user_id = $1', [
      cleaner.id,
    ]),
  ).toEqual([]);
  expect(await isSignedIn(company.cleanerB)).toBe(true);
});

test('a new password ends the other sessions and keeps the current one', async () => {
  const secondSession = await openSecondSession();

  await cleaner.post('/auth/password', {
    currentPassword: PASSWORD,
    password: 'another password',
  });

  expect(await isSignedIn(secondSession)).toBe(false);
  expect(await isSignedIn(cleaner)).toBe(true);
});

test.each(['wrong', undefined])(
  'currentPassword %s changes nothing',
  async currentPassword => {
    const response = await cleaner.post('/auth/password', {
      currentPassword,
      password: 'another password',
    });

    expect(response.body).toMatchObject({
      status: 403,
      code: 'wrong_password',
    });
    expect(await isSignedIn(await openSecondSession())).toBe(true);
  },
);

test('a password under 8 characters is refused', async () => {
  const { body } = await company.admin.post('/auth/password', {
    password: '1234567',
  });

  expect(body.errors).toMatchObject([
    { field: 'password', code: 'too_short', limit: 8 },
  ]);
});

test('a user changes their own name, language and report mail', async () => {
  const changes = { name: 'Maya O.', language: 'de', mailReports: true };

  await company.customerX.user.patch('/auth/me', changes);

  expect(
    (await company.customerX.user.get('/auth/session')).body.user,
  ).toMatchObject(changes);
});

test('a user cannot change their own role through the profile', async () => {
  const response = await cleaner.patch('/auth/me', { role: 'admin' });

  expect(response.body.code).toBe('validation_failed');
});

test('a cleaner cannot change their own role in SQL', async () => {
  await server.database.runAs(cleaner.actor, transaction =>
    transaction.query(`UPDATE users SET role = 'admin'`),
  );

  expect((await cleaner.get('/auth/session')).body.user.role).toBe('cleaner');
});

test('a repeated profile write does not undo a later one', async () => {
  const headers = { 'idempotency-key': 'first' };
  await cleaner.patch('/auth/me', { name: 'First' }, headers);
  await cleaner.patch('/auth/me', { name: 'Second' });

  const { body } = await cleaner.patch('/auth/me', { name: 'First' }, headers);

  expect(body.name).toBe('Second');
});
