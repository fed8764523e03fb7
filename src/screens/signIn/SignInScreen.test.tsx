import { screen, waitFor } from '@testing-library/react-native';
import { createTestSession } from '../../../test/support/createTestSession';
import { fillField, pressButton } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import {
  createProblemResponse,
  type StubServer,
} from '../../../test/support/StubServer';

const EMAIL = 'ana@example.com';
const WRONG_CREDENTIALS = {
  'POST /auth/login': createProblemResponse('invalid_credentials'),
  'POST /auth/code': { canSendMail: true },
};

async function submitPassword() {
  await fillField('E-mail', EMAIL);
  await fillField('Password', 'secret');
  await pressButton('Sign in');
}

async function requestCode() {
  await fillField('E-mail', EMAIL);
  await pressButton('Sign in with a code');
  await pressButton('Send code');
}

function listLogins(server: StubServer) {
  return server.requests
    .filter(({ route }) => route === 'POST /auth/login')
    .map(({ body }) => body);
}

test('an empty form marks both fields and sends nothing', async () => {
  const { server } = await renderApp();

  await pressButton('Sign in');

  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  expect(server.requests).toEqual([]);
});

test.each([
  ['invalid_credentials', /address or password is wrong/],
  ['account_deactivated', /account is deactivated/],
  ['too_many_requests', /Too many tries/],
] as const)(
  '%s shows its own error and keeps the input',
  async (code, message) => {
    await renderApp({
      routes: { 'POST /auth/login': createProblemResponse(code) },
    });

    await submitPassword();

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  },
);

test('an unreachable server shows its own error', async () => {
  await renderApp();

  await submitPassword();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /server cannot be reached/,
  );
});

test('choosing a company repeats the sign-in with its id', async () => {
  const companies = [
    { id: 'first', name: 'Brightwell' },
    { id: 'second', name: 'Old Town' },
  ];
  const { server } = await renderApp({
    routes: {
      'POST /auth/login': createProblemResponse('company_required', {
        companies,
      }),
    },
  });
  await submitPassword();

  await pressButton(/Old Town/);

  await waitFor(() =>
    expect(listLogins(server)[1]).toMatchObject({
      password: 'secret',
      companyId: 'second',
    }),
  );
});

test('a code that is pasted behind typed digits replaces them and is submitted', async () => {
  const { server } = await renderApp({ routes: WRONG_CREDENTIALS });
  await requestCode();
  await fillField('6-digit code', '99');

  await fillField('6-digit code', '99123 456');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /code is wrong or has expired/,
  );
  expect(listLogins(server)).toMatchObject([{ email: EMAIL, code: '123456' }]);
});

test('a new code can be requested after the cooldown', async () => {
  await renderApp({ routes: WRONG_CREDENTIALS });
  await requestCode();
  await screen.findByText(/Send a new code in/);

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 21_000);
  await pressButton('Send a new code');
  clock.mockRestore();

  expect(await screen.findByText(/A new code is on its way/)).toBeVisible();
});

test('a server without SMTP says so instead of announcing a mail', async () => {
  await renderApp({ routes: { 'POST /auth/code': { canSendMail: false } } });

  await requestCode();

  expect(await screen.findByText(/cannot send e-mail/)).toBeVisible();
  expect(screen.queryByText(/on its way/)).toBeNull();
});

test('a build without a default server asks for its address first', async () => {
  await renderApp({ serverUrl: '' });

  await fillField('Server address', 'reports.example.com');
  await pressButton('Continue');

  expect(
    await screen.findByRole('button', { name: 'Server: reports.example.com' }),
  ).toBeVisible();
});

test('a release build refuses a server address without TLS', async () => {
  await renderApp();
  await pressButton(/^Server:/);

  await fillField('Server address', 'http://reports.example.com');
  await pressButton('Continue');

  expect(await screen.findByText(/must start with https/)).toBeVisible();
});

test('an expired session returns to Sign-in with the reason', async () => {
  await renderApp({
    session: createTestSession('cleaner'),
    routes: { 'GET /auth/session': createProblemResponse('unauthenticated') },
  });

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
});
