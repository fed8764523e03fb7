import { beforeEach, expect, test } from 'vitest';
import {
  createTestCompany,
  type TestCompany,
  type TestUser,
} from '../support/companyFixture';
import { startAccountFixture } from './accountFixture';

const { server, logIn } = await startAccountFixture();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

async function logInAs(user: TestUser, fields: object = {}) {
  const { body } = await company.admin.post(`/users/${user.id}/sign-in-code`);
  await logIn({ email: user.email, code: body.code, ...fields });
}

async function listEvents(query = '') {
  return (await company.admin.get(`/login-events?${query}`)).body;
}

test('an event records who signed in, when, how, on which device and where', async () => {
  const device = {
    deviceId: 'phone-7',
    deviceName: 'Android 15',
    lat: 48.1,
    lng: 11.6,
  };

  await logInAs(company.cleanerA, device);

  expect((await listEvents()).items).toEqual([
    {
      ...device,
      id: expect.any(String),
      companyId: company.id,
      userId: company.cleanerA.id,
      userName: 'Ana Popescu',
      role: 'cleaner',
      method: 'code',
      at: expect.any(String),
      address: null,
    },
  ]);
});

test('only an accurate position gets an address', async () => {
  const position = { lat: 52.5201, lng: 13.4051 };

  await logInAs(company.cleanerA, { ...position, accuracy: 500 });
  await logInAs(company.cleanerA, { ...position, accuracy: 12 });

  await expect
    .poll(async () => (await listEvents()).items.map(({ address }) => address))
    .toEqual(['12 Quay Street', null]);
});

test('three sign-ins are three events, newest first, across pages', async () => {
  for (const deviceId of ['first', 'second', 'third']) {
    await logInAs(company.cleanerA, { deviceId });
  }

  const first = await listEvents('limit=2');
  const second = await listEvents(`limit=2&cursor=${first.nextCursor}`);

  expect(
    [...first.items, ...second.items].map(({ deviceId }) => deviceId),
  ).toEqual(['third', 'second', 'first']);
});

test('userId filters the events', async () => {
  await logInAs(company.cleanerA);
  await logInAs(company.cleanerB);

  expect(
    (await listEvents(`userId=${company.cleanerA.id}`)).items,
  ).toMatchObject([{ userName: 'Ana Popescu' }]);
});

test('a failed sign-in writes no event', async () => {
  await logIn({ email: company.cleanerA.email, password: 'wrong' });

  expect((await listEvents()).items).toEqual([]);
});

test("the events of a contact outlive the contact's account", async () => {
  await logInAs(company.customerX.user);

  await company.admin.delete(`/users/${company.customerX.user.id}`);

  expect((await listEvents()).items).toMatchObject([
    { userName: 'Maya Okafor' },
  ]);
});

test("only the company's admins read its events", async () => {
  const { admin: otherAdmin } = await createTestCompany(server);
  const path = `/login-events?userId=${company.cleanerA.id}`;
  await logInAs(company.cleanerA);

  expect((await otherAdmin.get(path)).body.items).toEqual([]);
  expect((await company.cleanerA.get(path)).status).toBe(403);
});

test('an unknown cursor is refused', async () => {
  expect((await listEvents('cursor=unknown')).code).toBe('invalid_cursor');
});
