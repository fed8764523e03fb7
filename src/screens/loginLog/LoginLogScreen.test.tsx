import type { LoginEvent } from '@spruceline/contract';
import { screen } from '@testing-library/react-native';
import { createTestSession } from '../../../test/support/createTestSession';
import { pressButton, pressControl } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

const session = createTestSession('admin');
const event: LoginEvent = {
  id: 'event',
  companyId: session.company.id,
  userId: 'ana',
  userName: 'Ana Popescu',
  role: 'cleaner',
  method: 'code',
  at: '2025-03-09T23:30:00.000Z',
  deviceId: 'device-9f2c',
  deviceName: 'Android 15',
  lat: 52.52,
  lng: 13.405,
  address: '12 Quay Street',
};

function renderLog(fields?: Partial<LoginEvent>) {
  return renderApp({
    session,
    path: 'login-log',
    routes: {
      'GET /users': { items: [session.user], nextCursor: null },
      'GET /login-events': ({ params }) => ({
        items: params.userId ? [] : [{ ...event, ...fields }],
        nextCursor: null,
      }),
    },
  });
}

test("an event shows who, device, place and time under the company's day", async () => {
  await renderLog();

  expect(await screen.findByTestId('login-event')).toHaveTextContent(
    /Ana Popescu.*Android 15 \(9F2C\).*12 Quay Street.*00:30/,
  );
  expect(screen.getByRole('heading', { name: /10 March 2025/ })).toBeVisible();
});

test('a position without an address shows its coordinates', async () => {
  await renderLog({ address: null });

  expect(await screen.findByText(/52\.520000, 13\.405000/)).toBeVisible();
});

test('choosing a user filters the log', async () => {
  await renderLog();
  await screen.findByText('Ana Popescu');

  await pressButton('User: Everyone');
  await pressControl('radio', /Maya Okafor/);

  expect(await screen.findByText('No sign-ins yet')).toBeVisible();
});
