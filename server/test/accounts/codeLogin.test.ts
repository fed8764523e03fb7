import { range } from 'es-toolkit';
import pg from 'pg';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import {
  createTestCompany,
  createTestUser,
  type TestCompany,
} from '../support/companyFixture';
import {
  CODE_SUBJECT,
  createWrongCode,
  PASSWORD,
  startAccountFixture,
} from './accountFixture';

const { server, mailCatcher, logIn, requestCode } = await startAccountFixture();
let company: TestCompany;
let email: string;

beforeEach(async () => {
  company = await createTestCompany(server);
  email = company.cleanerA.email;
});

async function createSecondAccount() {
  const { id: companyId, admin } = await createTestCompany(server);
  const user = await createTestUser(server, {
    companyId,
    role: 'cleaner',
    name: 'Ana P.',
    email,
  });
  return { user, admin };
}

function sendWrongCodes(code: string, count: number) {
  return Promise.all(
    range(count).map(() => logIn({ email, code: createWrongCode(code) })),
  );
}

test('a mailed code signs in', async () => {
  const { body } = await logIn({ email, code: await requestCode(email) });

  expect(body.user.id).toBe(company.cleanerA.id);
});

test('a code works once, also when it is sent in parallel', async () => {
  const code = await requestCode(email);

  const responses = await Promise.all(
    range(3).map(() => logIn({ email, code })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test.each([
  [9, 200],
  [10, 401],
])('a code that is %i minutes old answers %i', async (minutes, status) => {
  const code = await requestCode(email);
  await server.queryAsSystem(
    'UPDATE sign_in_codes SET expires_at = expires_at - make_interval(mins => $2) WHERE email = $1',
    [email, minutes],
  );

  expect((await logIn({ email, code })).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code answers %i', async (count, status) => {
  const code = await requestCode(email);
  await sendWrongCodes(code, count);

  expect((await logIn({ email, code })).status).toBe(status);
});

test('a new code works after the previous one was exhausted', async () => {
  await sendWrongCodes(await requestCode(email), 5);

  expect((await logIn({ email, code: await requestCode(email) })).status).toBe(
    200,
  );
});

test('an unknown address gets the same reply and no mail', async () => {
  const unknown = await server.anonymous.post('/auth/code', {
    email: 'nobody@example.com',
  });
  const known = await server.anonymous.post('/auth/code', { email });
  await mailCatcher.waitForMail(email, CODE_SUBJECT);

  expect(unknown).toMatchObject({ status: 202, body: known.body });
  expect(mailCatcher.mails.map(mail => mail.to)).not.toContain(
    'nobody@example.com',
  );
});

test('an address may ask five times in a row, whether or not it exists', async () => {
  for (const address of [email, `unknown-${email}`]) {
    const responses = await Promise.all(
      range(6).map(() =>
        server.anonymous.post('/auth/code', { email: address }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      202, 202, 202, 202, 202, 429,
    ]);
  }
});

test('a mailed code survives the question for the company, on its last try too', async () => {
  const { user } = await createSecondAccount();
  const code = await requestCode(email);
  await sendWrongCodes(code, 4);

  const question = await logIn({ email, code });
  const answer = await logIn({ email, code, companyId: user.companyId });

  expect(question.body.companies).toHaveLength(2);
  expect(answer.body.user.id).toBe(user.id);
});

test("a code that an admin shows opens only that company's account", async () => {
  const { user, admin } = await createSecondAccount();
  const { code } = (await admin.post(`/users/${user.id}/sign-in-code`)).body;

  const otherCompany = await logIn({ email, code, companyId: company.id });
  const ownCompany = await logIn({ email, code });

  expect(otherCompany.status).toBe(401);
  expect(ownCompany.body.user.id).toBe(user.id);
});

test('requesting a mailed code keeps a shown code valid', async () => {
  const { body } = await company.admin.post(
    `/users/${company.cleanerA.id}/sign-in-code`,
  );
  await requestCode(email);

  expect((await logIn({ email, code: body.code })).status).toBe(200);
});

test('a code with newPassword replaces a forgotten password', async () => {
  await company.cleanerA.post('/auth/password', {
    password: 'forgotten password',
  });

  await logIn({ email, code: await requestCode(email), newPassword: PASSWORD });

  expect((await logIn({ email, password: PASSWORD })).status).toBe(200);
  expect((await logIn({ email, password: 'forgotten password' })).status).toBe(
    401,
  );
});

test('replacing a forgotten password ends the other sessions', async () => {
  const { client } = await logIn({
    email,
    code: await requestCode(email),
    newPassword: PASSWORD,
  });

  expect((await company.cleanerA.get('/auth/session')).status).toBe(401);
  expect((await client.get('/auth/session')).status).toBe(200);
});

test('a code arrives and works after the SMTP server failed once', async () => {
  await requestCode(company.admin.email);
  mailCatcher.failDeliveries(1);

  expect((await logIn({ email, code: await requestCode(email) })).status).toBe(
    200,
  );
});

test('no table holds a code, token or password in clear, the work queue included', async () => {
  const { body } = await logIn({
    email,
    code: await requestCode(email),
    newPassword: PASSWORD,
  });
  const unusedCode = await requestCode(email);
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());

  const { rows } = await client.query(
    `SELECT query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, true, '')::text AS content
     FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`,
  );
  const dump = rows.map(row => row.content).join();

  expect(dump).toContain(`{"email": "${email}"}`);
  expect(dump).not.toMatch(new RegExp(`[>" ]${unusedCode}[<" ,}]`));
  expect(dump).not.toContain(body.accessToken);
  expect(dump).not.toContain(PASSWORD);
});
