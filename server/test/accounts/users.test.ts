import { addDays } from '@spruceline/contract';
import { beforeEach, expect, test } from 'vitest';
import {
  createTestCompany,
  createTestUser,
  type TestCompany,
} from '../support/companyFixture';
import { joinFeed } from '../support/feedClient';
import {
  createCompletedJob,
  createStartedJob,
  getJob,
  planJob,
} from '../support/jobFixture';
import { PASSWORD, startAccountFixture } from './accountFixture';

const { server, logIn } = await startAccountFixture();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

function updateUser(user: { id: string }, changes: object) {
  return company.admin.patch(`/users/${user.id}`, changes);
}

test('users are listed by name, filtered by role and paged', async () => {
  const path = '/users?role=admin,cleaner&limit=2';

  const { body: first } = await company.admin.get(path);
  const { body: second } = await company.admin.get(
    `${path}&cursor=${first.nextCursor}`,
  );

  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
    'Ana Popescu',
    'Bruno Kowalski',
    'Olivia Brandt',
  ]);
  expect(second.nextCursor).toBeNull();
});

test('no response holds a password hash', async () => {
  await company.cleanerA.post('/auth/password', { password: PASSWORD });

  const text = (await company.admin.get('/users')).bytes.toString();

  expect(text).toContain('"hasPassword":true');
  expect(text).not.toContain('argon2');
});

test('a cleaner reads their own user and no other', async () => {
  const { cleanerA, cleanerB } = company;

  expect((await cleanerA.get(`/users/${cleanerA.id}`)).status).toBe(200);
  expect((await cleanerA.get(`/users/${cleanerB.id}`)).status).toBe(404);
  expect((await cleanerA.get('/users')).status).toBe(403);
});

test.each([
  ['GET', '', undefined],
  ['PATCH', '', { active: false }],
  ['DELETE', '', undefined],
  ['POST', '/invitation', undefined],
  ['POST', '/sign-in-code', undefined],
  ['GET', '/activity?from=2027-01-01&to=2027-01-31', undefined],
])(
  "%s /users/:id%s does not find another company's user",
  async (method, suffix, body) => {
    const { customerX } = await createTestCompany(server);

    const response = await company.admin.sendRequest(
      method,
      `/users/${customerX.user.id}${suffix}`,
      body,
    );

    expect(response.status).toBe(404);
  },
);

test.each([
  [{ active: false }, 401],
  [{ role: 'admin' }, 401],
  [{ email: 'new@example.com' }, 401],
  [{ name: 'Ana P.', role: 'cleaner', active: true }, 200],
  [{}, 200],
])(
  "after the change %j the user's token answers %i",
  async (changes, status) => {
    expect((await updateUser(company.cleanerA, changes)).status).toBe(200);

    expect((await company.cleanerA.get('/auth/session')).status).toBe(status);
  },
);

test("moving a contact's account to another customer closes its socket", async () => {
  const feed = await joinFeed(server.url, company.customerX.user);

  await updateUser(company.customerX.user, {
    customerId: company.customerY.id,
  });

  await expect.poll(() => feed.closeCodes).toContain(1008);
});

test('reactivation restores the password and no earlier token', async () => {
  const { cleanerA } = company;
  await cleanerA.post('/auth/password', { password: PASSWORD });
  await updateUser(cleanerA, { active: false });

  await updateUser(cleanerA, { active: true });

  expect((await cleanerA.get('/auth/session')).status).toBe(401);
  expect(
    (await logIn({ email: cleanerA.email, password: PASSWORD })).status,
  ).toBe(200);
});

test('a changed address removes the password', async () => {
  await company.cleanerA.post('/auth/password', { password: PASSWORD });

  const { body } = await updateUser(company.cleanerA, {
    email: 'new@example.com',
  });

  expect(body).toMatchObject({ email: 'new@example.com', hasPassword: false });
});

test("a change to a colleague's address is refused", async () => {
  const { body } = await updateUser(company.cleanerA, {
    email: company.cleanerB.email,
  });

  expect(body.code).toBe('email_taken');
});

test.each([{ active: false }, { role: 'cleaner' }])(
  'the last active admin refuses %j',
  async changes => {
    const { body } = await updateUser(company.admin, changes);

    expect(body.code).toBe('last_admin');
    expect((await company.admin.get('/auth/session')).body.user).toMatchObject({
      role: 'admin',
      active: true,
    });
  },
);

test('of two admins who demote themselves at once, one remains', async () => {
  const secondAdmin = await createTestUser(server, {
    companyId: company.id,
    role: 'admin',
    name: 'Noah',
  });

  const responses = await Promise.all(
    [company.admin, secondAdmin].map(admin =>
      admin.patch(`/users/${admin.id}`, { role: 'cleaner' }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('deactivation removes the worker from future jobs and keeps their history', async () => {
  const jobs = [
    await planJob(company, { date: addDays(company.today, 1) }),
    await createStartedJob(company),
    await createCompletedJob(company),
  ];

  await updateUser(company.cleanerA, { active: false });

  const currentJobs = await Promise.all(
    jobs.map(job => getJob(company.admin, job)),
  );
  expect(currentJobs.map(job => job.workerIds.length)).toEqual([0, 1, 1]);
});

test('a worker with jobs cannot become a customer contact', async () => {
  await planJob(company);

  const { body } = await updateUser(company.cleanerA, {
    role: 'customer',
    customerId: company.customerX.id,
  });

  expect(body.code).toBe('conflict');
});

test("a contact's account is deleted, and its token ends", async () => {
  const { user } = company.customerX;

  expect((await company.admin.delete(`/users/${user.id}`)).status).toBe(204);
  expect((await user.get('/auth/session')).status).toBe(401);
});

test('a worker cannot be deleted', async () => {
  expect(
    (await company.admin.delete(`/users/${company.cleanerA.id}`)).status,
  ).toBe(409);
});
