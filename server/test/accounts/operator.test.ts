import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { execaNode } from 'execa';
import { beforeEach, expect, inject, test } from 'vitest';
import { startAccountFixture } from './accountFixture';

const { server, logIn } = await startAccountFixture();
let email: string;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

async function runOperator(
  command: string,
  options: Record<string, string> = {},
) {
  const result = await execaNode(
    join(inject('buildDirectory'), 'operator.mjs'),
    [command, ...Object.entries(options).flat()],
    { env: { DATABASE_URL: server.databaseUrl }, reject: false },
  );
  return {
    ...result,
    companyId: result.stdout.match(/^Company: (\S+)$/m)?.[1] as string,
    code: result.stdout.match(/^Sign-in code: (\d{6})$/m)?.[1],
  };
}

function createCompany(options: Record<string, string> = {}) {
  return runOperator('create-company', {
    '--name': 'Northlight Cleaning',
    '--admin-name': 'Noah Fielding',
    '--admin-email': email,
    '--time-zone': 'America/New_York',
    '--paid-until': '2099-07-31',
    ...options,
  });
}

test("create-company prints a code for the admin, and runs to the end of the company's day", async () => {
  const { companyId, code } = await createCompany();

  const { body } = await logIn({ email, code });

  expect(body).toMatchObject({
    user: { role: 'admin', name: 'Noah Fielding', hasPassword: false },
    company: {
      id: companyId,
      subscriptionActive: true,
      subscriptionUntil: '2099-08-01T03:59:59.999Z',
    },
  });
});

test('a new company has starter task templates', async () => {
  const { code } = await createCompany();
  const { client } = await logIn({ email, code });

  const { body } = await client.get('/task-templates');

  expect(body.items.length).toBeGreaterThan(0);
});

test.each([
  ['--time-zone', 'Mars/Olympus', /time zone/],
  ['--paid-until', '2027-02-30', /--paid-until/],
  ['--admin-email', 'noah', /--admin-email/],
])(
  'create-company refuses %s %s in one line',
  async (option, value, message) => {
    const { exitCode, stderr } = await createCompany({
      '--name': 'Refused',
      [option]: value,
    });

    expect(exitCode).toBe(1);
    expect(stderr.split('\n')).toEqual([expect.stringMatching(message)]);
    expect(
      await server.queryAsSystem(
        `SELECT id FROM companies WHERE name = 'Refused'`,
      ),
    ).toEqual([]);
  },
);

test('set-subscription sets the day that list-companies shows', async () => {
  const { companyId } = await createCompany();

  await runOperator('set-subscription', {
    '--company': companyId,
    '--paid-until': '2025-01-31',
  });

  expect((await runOperator('list-companies')).stdout).toMatch(
    new RegExp(`${companyId}.*2025-01-31`),
  );
});

test('set-subscription names an unknown company', async () => {
  const id = randomUUID();

  const result = await runOperator('set-subscription', {
    '--company': id,
    '--paid-until': '2099-01-01',
  });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: `error: No company has the id ${id}.`,
  });
});

test('sign-in-code lists the companies of an address with several accounts', async () => {
  await createCompany();
  const { companyId } = await createCompany();

  const result = await runOperator('sign-in-code', { '--email': email });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`--company ${companyId}`),
  });
});

test('the code of sign-in-code opens the chosen account only', async () => {
  const { companyId } = await createCompany();
  await createCompany();

  const { code } = await runOperator('sign-in-code', {
    '--email': email,
    '--company': companyId,
  });

  expect((await logIn({ email, code })).body.company.id).toBe(companyId);
});

test('--help lists the commands', async () => {
  const { stdout } = await runOperator('--help');

  expect(stdout).toMatch(/create-company.*set-subscription.*sign-in-code/s);
});
