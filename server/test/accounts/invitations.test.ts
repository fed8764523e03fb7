import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createTestCompany, type TestCompany } from '../support/companyFixture';
import { startAccountFixture } from './accountFixture';

const { server, mailCatcher, logIn, requestCode } = await startAccountFixture();
let company: TestCompany;
let email: string;

beforeEach(async () => {
  company = await createTestCompany(server);
  email = `${randomUUID()}@example.com`;
});

function inviteUser(fields: object = {}, headers?: Record<string, string>) {
  return company.admin.post(
    '/users',
    { name: 'Ioana Radu', email, role: 'cleaner', ...fields },
    headers,
  );
}

function listContacts() {
  return server.queryAsSystem(
    'SELECT customer_id, name FROM contacts WHERE email = $1',
    [email],
  );
}

test("an invitation leads with the firm's name and gives the web address", async () => {
  await inviteUser();

  const mail = await mailCatcher.waitForMail(email);

  expect(mail).toMatchObject({
    senderName: 'Clearview Cleaning',
    senderAddress: 'no-reply@example.com',
    subject: 'Clearview Cleaning has invited you',
    text: expect.stringMatching(/^Clearview Cleaning\n/),
  });
  expect(mail.text).toContain('https://reports.example.com/app/');
  expect(mail.html).toContain('href="https://reports.example.com/app/"');
});

test.each([
  ['de', 'Clearview Cleaning hat Sie eingeladen'],
  ['es', 'Clearview Cleaning le ha invitado'],
])('an invitation is written in %s', async (language, subject) => {
  await inviteUser({ language });

  expect((await mailCatcher.waitForMail(email)).subject).toBe(subject);
});

test('markup and placeholders in a name stay text', async () => {
  await inviteUser({ name: '<b>A&B</b> {{company}} $t(codeHeading) $&' });

  const mail = await mailCatcher.waitForMail(email);

  expect(mail.html).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
  expect(mail.text).toContain('<b>A&B</b> {{company}} $t(codeHeading) $&');
});

test("a line break in the firm's name adds no header", async () => {
  await company.admin.patch(`/companies/${company.id}`, {
    name: 'Firm\r\nBcc: other@example.com',
  });
  await inviteUser();

  const mail = await mailCatcher.waitForMail(email);

  expect(mail.subject).toBe('Firm Bcc: other@example.com has invited you');
  expect(mailCatcher.mails.map(({ to }) => to)).not.toContain(
    'other@example.com',
  );
});

test.each(['r&d@example.com', 'info@müller.example'])(
  '%s signs in with a mailed code',
  async address => {
    const { body: user } = await inviteUser({ email: address });

    const { body } = await logIn({
      email: address,
      code: await requestCode(address),
    });

    expect(body.user).toMatchObject({
      id: user.id,
      active: true,
      hasPassword: false,
    });
  },
);

test('the same create in parallel makes one user and one mail', async () => {
  const id = randomUUID();

  const responses = await Promise.all(range(3).map(() => inviteUser({ id })));
  // The queue is ordered, so a later mail proves that the earlier ones are out.
  await inviteUser({ email: `later-${email}` });
  await mailCatcher.waitForMail(`later-${email}`);

  expect(responses.map(({ body }) => body.id)).toEqual([id, id, id]);
  expect(mailCatcher.mails.filter(({ to }) => to === email)).toHaveLength(1);
});

test('a repeated Idempotency-Key answers the user, also without an id', async () => {
  const headers = { 'idempotency-key': 'invite' };
  const first = await inviteUser({}, headers);

  expect((await inviteUser({}, headers)).body).toEqual(first.body);
});

test('the id of another user is refused', async () => {
  const { cleanerA } = await createTestCompany(server);

  for (const { id } of [cleanerA, company.cleanerA]) {
    expect((await inviteUser({ id })).body.code).toBe('id_conflict');
  }
});

test('an address that has an account is refused, and the account is not moved', async () => {
  const { user, id: customerId } = company.customerX;

  const response = await inviteUser({
    email: user.email.toUpperCase(),
    role: 'customer',
    customerId: company.customerY.id,
  });

  expect(response.body.code).toBe('email_taken');
  expect((await user.get('/auth/session')).body.user.customerId).toBe(
    customerId,
  );
});

test('an address may have an account in another company', async () => {
  const { cleanerA } = await createTestCompany(server);

  expect((await inviteUser({ email: cleanerA.email })).status).toBe(201);
});

test('a customer account for a new address gets a contact', async () => {
  const customerId = company.customerX.id;

  await inviteUser({ role: 'customer', customerId });

  expect(await listContacts()).toEqual([{ customerId, name: 'Ioana Radu' }]);
});

test('a revoked contact is invited again without a second contact', async () => {
  const fields = { role: 'customer', customerId: company.customerX.id };
  const { body: user } = await inviteUser(fields);
  await company.admin.delete(`/users/${user.id}`);

  expect((await inviteUser(fields)).status).toBe(201);
  expect(await listContacts()).toHaveLength(1);
});

test('customerId is required for a customer and refused for a worker', async () => {
  const customer = await inviteUser({ role: 'customer' });
  const cleaner = await inviteUser({ customerId: company.customerX.id });

  expect(customer.body.errors).toMatchObject([
    { field: 'customerId', code: 'required' },
  ]);
  expect(cleaner.body.errors).toMatchObject([
    { field: 'customerId', code: 'invalid' },
  ]);
});

test("another company's customer is not found", async () => {
  const { customerX } = await createTestCompany(server);

  expect(
    (await inviteUser({ role: 'customer', customerId: customerX.id })).status,
  ).toBe(404);
});

test('an invitation can be sent again', async () => {
  await company.admin.post(`/users/${company.cleanerA.id}/invitation`);

  expect(
    (await mailCatcher.waitForMail(company.cleanerA.email)).text,
  ).toContain('Welcome, Ana Popescu');
});

test.each(['invitation', 'sign-in-code'])(
  'a deactivated user gets no %s',
  async route => {
    const { body: user } = await inviteUser({ active: false });

    expect(
      (await company.admin.post(`/users/${user.id}/${route}`)).body.code,
    ).toBe('user_inactive');
  },
);
