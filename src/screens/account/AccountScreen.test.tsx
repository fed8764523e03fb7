import type { Role } from '@spruceline/contract';
import { act, screen } from '@testing-library/react-native';
import { createTestSession } from '../../../test/support/createTestSession';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import {
  createProblemResponse,
  type StubRoutes,
} from '../../../test/support/StubServer';

async function renderAccount(role: Role, routes?: StubRoutes) {
  const session = createTestSession(role);
  session.user.hasPassword = true;
  const app = await renderApp({ session, path: 'account', routes });
  await screen.findByText('Profile');
  return { ...app, companyId: session.company.id };
}

async function renameOffline() {
  const { device } = await renderAccount('cleaner');
  await act(async () => device.setOnline(false));
  await pressButton(/Your name/);
  await fillField('Name', 'Maya Adeyemi');
  await pressButton('Save');
}

test.each([
  ['cleaner', ['Your position']],
  ['admin', ['Company']],
  ['customer', []],
] as const)('the role %s sees the extra cards %j', async (role, titles) => {
  await renderAccount(role);

  expect(
    ['Your position', 'Company'].filter(name =>
      screen.queryByRole('heading', { name }),
    ),
  ).toEqual(titles);
});

test('a new name shows at once while offline', async () => {
  await renameOffline();

  expect(
    await screen.findByRole('heading', { name: 'Maya Adeyemi' }),
  ).toBeVisible();
});

test('signing out says that unsent work is kept', async () => {
  await renameOffline();

  await pressButton('Sign out');

  expect(
    await screen.findByText(
      /1 entry is not synced yet. It stays on this device/,
    ),
  ).toBeVisible();
});

test('a language applies to the screen and is stored for mails', async () => {
  const { server } = await renderAccount('cleaner', { 'PATCH /auth/me': {} });

  await pressButton('Language: Automatic');
  await pressControl('radio', 'Español');

  expect(await screen.findByText('Idioma y tema')).toBeVisible();
  expect(await server.waitForRequestBody('PATCH /auth/me')).toEqual({
    language: 'es',
  });
});

test('a wrong current password is marked, and the new one is kept', async () => {
  await renderAccount('cleaner', {
    'POST /auth/password': createProblemResponse('wrong_password'),
  });
  await pressButton(/Change password/);
  await fillField('Current password', 'wrong');
  await fillField('New password', 'correct horse battery');

  await pressButton('Save');

  expect(
    await screen.findByText('The current password is wrong.'),
  ).toBeVisible();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'correct horse battery',
  );
});

test('signing out everywhere needs the server, and keeps the session without it', async () => {
  await renderAccount('cleaner');
  await pressButton('Sign out everywhere');

  await pressDialogButton('Sign out');

  expect(await screen.findByText(/needs a connection/)).toBeVisible();
});

test('editing the company sends only the changed field', async () => {
  const { server, companyId } = await renderAccount('admin', {
    'GET /time-zones': { timeZones: ['Africa/Lagos', 'America/New_York'] },
  });
  await pressButton(/Brightwell Cleaning/);
  await pressButton('Time zone: Africa/Lagos');
  await pressControl('radio', 'America/New York');

  await pressButton('Save');

  expect(
    await server.waitForRequestBody(`PATCH /companies/${companyId}`),
  ).toEqual({
    timeZone: 'America/New_York',
  });
});
