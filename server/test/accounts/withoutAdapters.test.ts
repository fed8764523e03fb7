import { expect, test } from 'vitest';
import { createSandboxBilling } from '../../../dev/standIns/sandboxBilling';
import { createTestCompany } from '../support/companyFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { admin, cleanerA } = await createTestCompany(server);

test('without a mailer, a code request says that no mail is sent', async () => {
  const response = await server.anonymous.post('/auth/code', {
    email: admin.email,
  });

  expect(response).toMatchObject({ status: 202, body: { canSendMail: false } });
});

test('without a mailer, resending an invitation is refused', async () => {
  expect((await admin.post(`/users/${cleanerA.id}/invitation`)).body.code).toBe(
    'mail_unavailable',
  );
});

test('without a mailer, a new worker signs in with a shown code', async () => {
  const email = 'ioana@example.com';
  const { body: user } = await admin.post('/users', {
    name: 'Ioana',
    email,
    role: 'cleaner',
  });
  const { code } = (await admin.post(`/users/${user.id}/sign-in-code`)).body;

  const { body } = await server.anonymous.post('/auth/login', {
    email,
    code,
    deviceId: 'phone',
  });

  expect(body).toMatchObject({
    user: { id: user.id },
    server: { canSendMail: false },
  });
});

test('without a receipt verifier, a sandbox receipt is refused', async () => {
  const purchase = await createSandboxBilling().purchase('yearly');

  expect((await admin.post('/subscription/verify', purchase)).body.code).toBe(
    'invalid_receipt',
  );
});
