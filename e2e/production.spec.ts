import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createDatabase, dropDatabase } from '../dev/database/postgresServer';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/demo/testLogins';
import { startServerProcess } from '../dev/process/startServerProcess';
import { createBuildDirectory } from '../dev/server/buildDirectory';
import { createApiClient } from '../server/test/support/apiClient';
import { expect, test } from './support/fixtures';

/** A string from each stand-in, the demo data and the test logins. */
const DEVELOPMENT_MARKERS = [
  TEST_PASSWORD,
  TEST_LOGINS.admin.email,
  'Northgate Labs',
  'Foundry Lane',
  'sandbox:',
  'Mail catcher',
  'isAirplaneMode',
];

const runProgram = promisify(execFile);
let buildDirectory: string;

function readFiles(directory: string, namePattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => namePattern.test(name))
    .map(name => readFileSync(join(directory, name), 'utf8'));
}

function findMarkers(directory: string) {
  const code = readFiles(directory, /\.(m?js|html)$/).join();
  return DEVELOPMENT_MARKERS.filter(marker => code.includes(marker));
}

// One worker runs the whole file, so that it builds once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  buildDirectory = createBuildDirectory();
  await runProgram('npm', [
    'run',
    'build:server',
    '--',
    `--dir=${buildDirectory}/server`,
  ]);
  await runProgram('npm', [
    'run',
    'build:web',
    '--',
    `--outDir=${buildDirectory}/web`,
  ]);
});

test('no production bundle holds a stand-in, demo data or a test login', () => {
  expect(findMarkers(process.env.E2E_BUILD_DIRECTORY!)).toEqual(
    DEVELOPMENT_MARKERS,
  );
  expect(findMarkers(buildDirectory)).toEqual([]);
});

test('the production build serves a company that the operator created', async ({
  openApp,
}) => {
  const databaseName = `spruceline_e2e_${randomBytes(6).toString('hex')}`;
  const environment = { DATABASE_URL: await createDatabase(databaseName) };
  const server = await startServerProcess(
    join(buildDirectory, 'server/main.mjs'),
    environment,
  );
  try {
    const credentials = { email: 'noah@example.com', deviceId: 'test' };
    const password = 'correct horse battery';
    const { stdout } = await runProgram(
      process.execPath,
      [
        join(buildDirectory, 'server/operator.mjs'),
        'create-company',
        '--name=Fresh Start',
        '--admin-name=Noah Fielding',
        `--admin-email=${credentials.email}`,
        '--time-zone=Europe/Berlin',
        '--paid-until=2999-01-01',
      ],
      { env: { ...process.env, ...environment } },
    );
    const code = stdout.match(/Sign-in code: (\d+)/)![1];
    const { body } = await createApiClient(server.url).post('/auth/login', {
      ...credentials,
      code,
    });
    await createApiClient(server.url, body.accessToken).post('/auth/password', {
      password,
    });

    // The production entry ignores the token in the URL, so Sign-in shows.
    const page = await openApp(body, { serverUrl: server.url });
    await page.getByLabel('E-mail').fill(credentials.email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();

    await expect(
      page.getByRole('button', { name: 'Add your first customer' }),
    ).toBeVisible();
    await page.close();
  } finally {
    await server.stop();
    await dropDatabase(databaseName);
  }
});
