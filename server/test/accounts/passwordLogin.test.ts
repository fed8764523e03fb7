import { range } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../support/apiClient';
import {
  createTestCompany,
  createTestUser,
  type TestCompany,
} from '../support/companyFixture';
import { startProductionProcess } from '../support/serverProcess';
import { PASSWORD, startAccountFixture } from './accountFixture';

const { server, logIn, requestCode } = await startAccountFixture();
let company: TestCompany;
let email: string;

beforeEach(async () => {
  company = await createTestCompany(server);
  email = company.cleanerA.email;
  await company.cleanerA.post('/auth/password', { password: PASSWORD });
});

async function createSecondAccount(password: string) {
  const { id: companyId } = await createTestCompany(server);
  const user = await createTestUser(server, {
    companyId,
    role: 'admin',
    name: 'Ana P.',
    email,
  });
  await user.post('/auth/password', { password });
  return user;
}

function sendWrongPasswords(address: string, count: number) {
  return Promise.all(
    range(count).map(() => logIn({ email: address, password: 'wrong' })),
  );
}

test('the right password answers a working token, the user and the company', async () => {
  const { body, client } = await logIn({ email, password: PASSWORD });

  expect(body.user).toEqual({
    id: company.cleanerA.id,
    companyId: company.id,
    role: 'cleaner',
    customerId: null,
    name: 'Ana Popescu',
    email,
    active: true,
    language: 'en',
    mailReports: false,
    hasPassword: true,
    lastLoginAt: expect.any(String),
    lastSeenAt: expect.any(String),
  });
  expect(body.company).toMatchObject({
    id: company.id,
    subscriptionActive: true,
  });
  expect((await client.get('/auth/session')).body.user).toEqual(body.user);
});

test('the address is trimmed and compared without case', async () => {
  const response = await logIn({
    email: `  ${email.toUpperCase()} `,
    password: PASSWORD,
  });

  expect(response.status).toBe(200);
});

test('a password matches in either Unicode normal form', async () => {
  await company.admin.post('/auth/password', {
    password: 'contraseña'.normalize('NFC'),
  });

  const response = await logIn({
    email: company.admin.email,
    password: 'contraseña'.normalize('NFD'),
  });

  expect(response.status).toBe(200);
});

test('a wrong password, no password and an unknown address get the same reply', async () => {
  const addresses = [email, company.cleanerB.email, 'nobody@example.com'];

  const responses = await Promise.all(
    addresses.map(address => logIn({ email: address, password: 'wrong' })),
  );

  expect(responses[0]!.body).toMatchObject({
    status: 401,
    code: 'invalid_credentials',
  });
  expect(new Set(responses.map(({ bytes }) => bytes.toString())).size).toBe(1);
});

test.each([
  [PASSWORD, 403, 'account_deactivated'],
  ['wrong', 401, 'invalid_credentials'],
])(
  'a deactivated user who sends "%s" gets %i',
  async (password, status, code) => {
    await company.admin.patch(`/users/${company.cleanerA.id}`, {
      active: false,
    });

    expect((await logIn({ email, password })).body).toMatchObject({
      status,
      code,
    });
  },
);

test('a contact of a deactivated customer is told that access is paused', async () => {
  const { user, id } = company.customerX;
  await user.post('/auth/password', { password: PASSWORD });
  await server.queryAsSystem(
    'UPDATE customers SET active = false WHERE id = $1',
    [id],
  );

  const response = await logIn({ email: user.email, password: PASSWORD });

  expect(response.body).toMatchObject({ status: 403, code: 'access_paused' });
});

test('a password that fits two companies asks for the company', async () => {
  const second = await createSecondAccount(PASSWORD);

  const { body } = await logIn({ email, password: PASSWORD });

  expect(body.code).toBe('company_required');
  expect(body.companies.map(({ id }) => id).sort()).toEqual(
    [company.id, second.companyId].sort(),
  );
});

test('companyId selects among the accounts of an address', async () => {
  const second = await createSecondAccount(PASSWORD);

  const { body } = await logIn({
    email,
    password: PASSWORD,
    companyId: second.companyId,
  });

  expect(body.user.id).toBe(second.id);
});

test('a password does not open the same address in another company', async () => {
  const second = await createSecondAccount('another password');

  const response = await logIn({
    email,
    password: PASSWORD,
    companyId: second.companyId,
  });

  expect(response.status).toBe(401);
});

test('a deactivated account is not offered as a choice', async () => {
  const second = await createSecondAccount(PASSWORD);
  await company.admin.patch(`/users/${company.cleanerA.id}`, { active: false });

  expect((await logIn({ email, password: PASSWORD })).body.user.id).toBe(
    second.id,
  );
});

test('of parallel wrong passwords only ten are verified, for an unknown address too', async () => {
  for (const address of [email, `unknown-${email}`]) {
    const statuses = (await sendWrongPasswords(address, 13)).map(
      ({ status }) => status,
    );

    expect(statuses.sort()).toEqual([...Array(10).fill(401), 429, 429, 429]);
  }
});

test('the wrong-password limit holds in a second server process', async () => {
  const secondServer = await startProductionProcess(server.databaseUrl);
  onTestFinished(() => secondServer.stop());
  await sendWrongPasswords(email, 10);

  const response = await createApiClient(secondServer.url).post('/auth/login', {
    email,
    password: PASSWORD,
    deviceId: 'device-2',
  });

  expect(response.body.code).toBe('too_many_requests');
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('a right password does not reset the count of wrong ones', async () => {
  await sendWrongPasswords(email, 9);
  await logIn({ email, password: PASSWORD });

  const responses = await sendWrongPasswords(email, 2);

  expect(responses.map(({ status }) => status).sort()).toEqual([401, 429]);
});

test('a code signs in while passwords are locked', async () => {
  await sendWrongPasswords(email, 11);

  expect((await logIn({ email, code: await requestCode(email) })).status).toBe(
    200,
  );
});

test('thirty colleagues sign in at once from one IP address', async () => {
  const colleagues = await server.queryAsSystem<{ email: string }>(
    `INSERT INTO users (id, company_id, role, name, email, password_hash)
     SELECT gen_random_uuid(), company_id, role, name, index || email, password_hash
     FROM users, generate_series(1, 30) AS index WHERE id = $1 RETURNING email`,
    [company.cleanerA.id],
  );

  const responses = await Promise.all(
    colleagues.map(colleague => logIn({ ...colleague, password: PASSWORD })),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(30).fill(200));
});

test('the language of a sign-in becomes the language of the account', async () => {
  const { body } = await logIn({ email, password: PASSWORD, language: 'es' });

  expect(body.user.language).toBe('es');
});

test.each([
  ['neither password nor code', {}],
  ['both password and code', { password: PASSWORD, code: '123456' }],
  [
    'newPassword without a code',
    { password: PASSWORD, newPassword: 'another password' },
  ],
  ['a latitude out of range', { password: PASSWORD, lat: 91, lng: 0 }],
  ['NUL in deviceId', { password: PASSWORD, deviceId: 'a\0b' }],
])('%s is a validation error', async (_name, fields) => {
  expect((await logIn({ email, ...fields })).body.code).toBe(
    'validation_failed',
  );
});
