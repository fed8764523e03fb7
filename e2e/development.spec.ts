import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { dropDatabase, queryServer } from '../dev/database/postgresServer';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/demo/testLogins';
import { createApiClient } from '../server/test/support/apiClient';
import { getTask, pressStart } from './support/cleanerActions';
import { expect, test } from './support/fixtures';

/** The first page waits for Vite to bundle the dependencies. */
const START_TIMEOUT_MS = 180_000;

const databaseName = `spruceline_dev_e2e${randomBytes(6).toString('hex')}`;
let launcher: ChildProcess;
let serverUrl: string;

/** Signals the launcher's whole process group, as a terminal does. */
function signalLauncher(signal: NodeJS.Signals) {
  if (launcher.exitCode === null && launcher.signalCode === null) {
    process.kill(-launcher.pid!, signal);
  }
}

async function openFrontPage(openApp) {
  const page = await openApp(null, {
    serverUrl,
    path: '/',
    viewport: 'desktop',
  });
  const phone = page.frameLocator('[name=phone]');
  const desk = page.frameLocator('[name=desk]');
  await expect(phone.getByRole('heading', { name: 'Today' })).toBeVisible({
    timeout: START_TIMEOUT_MS,
  });
  return { page, phone, desk };
}

test.describe.configure({ mode: 'serial', timeout: 2 * START_TIMEOUT_MS });

test.beforeAll(async () => {
  test.setTimeout(START_TIMEOUT_MS);
  launcher = spawn('npm', ['run', 'dev', '--', `--database=${databaseName}`], {
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  let output = '';
  launcher.stdout!.on('data', chunk => (output += chunk));
  await expect
    .poll(() => output, { timeout: START_TIMEOUT_MS })
    .toContain(TEST_PASSWORD);
  serverUrl = output.match(/http:\/\/localhost:\d+/)![0];
});

test.afterAll(async () => {
  signalLauncher('SIGTERM');
  await dropDatabase(databaseName);
});

test('the pretend crew ticks tasks', async ({ openApp }) => {
  const { page, desk } = await openFrontPage(openApp);

  // The seed leaves 14 done, and a member takes a step every 10 seconds.
  await expect(desk.getByText(/^(1[5-9]|2\d) of 24 tasks$/)).toBeVisible({
    timeout: 60_000,
  });

  await page.getByRole('switch', { name: 'Pretend crew' }).click();
  await expect(
    page.getByRole('switch', { name: 'Pretend crew' }),
  ).not.toBeChecked();
});

test('the phone stands at the site of the job on screen', async ({
  openApp,
}) => {
  const { phone } = await openFrontPage(openApp);

  await phone.getByText('Mill Lane studio').first().click();
  await pressStart(phone);

  await expect(phone.getByText(/Started .* · 4 Mill Lane/)).toBeVisible();
});

test('airplane mode holds the phone’s ticks back', async ({ openApp }) => {
  const { page, phone, desk } = await openFrontPage(openApp);
  const airplaneSwitch = page.getByRole('switch', { name: 'Airplane mode' });
  await phone.getByText('Mill Lane studio').first().click();
  await expect(getTask(phone, 'Wipe work tables')).toBeVisible();

  await airplaneSwitch.click();
  await expect(airplaneSwitch).toBeChecked();
  await getTask(phone, 'Wipe work tables').click();
  await expect(fetch(`${serverUrl}/phone-api/health`)).rejects.toThrow();
  await expect(desk.getByText('0 of 12 tasks', { exact: true })).toBeVisible();
  await airplaneSwitch.click();

  await expect(desk.getByText('1 of 12 tasks', { exact: true })).toBeVisible();
});

test('a test login changes one frame only', async ({ openApp }) => {
  const { page, phone, desk } = await openFrontPage(openApp);

  await page
    .getByRole('region', { name: 'Web view' })
    .getByRole('radio', { name: 'Admin', exact: true })
    .click();
  await expect(
    desk.getByRole('heading', { name: 'Brightwell Cleaning' }),
  ).toBeVisible();
  await page.reload();

  await expect(
    desk.getByRole('heading', { name: 'Brightwell Cleaning' }),
  ).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('mail is caught and shown', async ({ openApp }) => {
  const { page } = await openFrontPage(openApp);
  const { email } = TEST_LOGINS.customer;

  await createApiClient(serverUrl).post('/auth/code', { email });
  await page.getByRole('button', { name: /Caught mail/ }).click();

  await expect(page.getByRole('button', { name: email })).toContainText(
    /\d{6}/,
  );
});

test('Ctrl-C closes the port and every database connection', async () => {
  const listConnections = () =>
    queryServer('SELECT pid FROM pg_stat_activity WHERE datname = $1', [
      databaseName,
    ]);
  expect(await listConnections()).not.toEqual([]);

  signalLauncher('SIGINT');

  await expect.poll(listConnections).toEqual([]);
  await expect(() => expect(fetch(serverUrl)).rejects.toThrow()).toPass();
});
