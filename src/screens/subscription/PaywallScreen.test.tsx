import { DAY_MS } from '@spruceline/contract';
import { act, screen } from '@testing-library/react-native';
import { createSandboxBilling } from '../../../dev/standIns/sandboxBilling';
import { createTestSession } from '../../../test/support/createTestSession';
import { pressButton, pressControl } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { createProblemResponse } from '../../../test/support/StubServer';
import type { BillingService } from '../../types/BillingService';

const LAPSED = {
  subscriptionActive: false,
  subscriptionUntil: '2020-01-01T00:00:00.000Z',
};
const VERIFY_ROUTE = 'POST /subscription/verify';

function renderPaywall(billing?: BillingService) {
  const session = createTestSession('admin', LAPSED);
  const activateCompany = () =>
    Object.assign(session.company, {
      subscriptionActive: true,
      subscriptionUntil: '2999-01-01T00:00:00.000Z',
    });
  return renderApp({
    session,
    billing,
    routes: {
      'GET /health': { status: 'ok' },
      [VERIFY_ROUTE]: activateCompany,
    },
  });
}

test('buying the chosen plan sends its receipt and opens Admin home', async () => {
  const { server } = await renderPaywall(createSandboxBilling());

  await pressControl('radio', /Yearly/);
  await pressButton('Subscribe');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  expect(
    server.requests.find(({ route }) => route === VERIFY_ROUTE)?.body,
  ).toEqual({
    receipt: expect.stringMatching(/^sandbox:yearly:/),
  });
});

test.each([
  ['cancelled', /Nothing was charged/],
  ['failed', /The purchase failed/],
] as const)(
  'a %s purchase leaves the Paywall in place',
  async (outcome, message) => {
    await renderPaywall(createSandboxBilling(() => outcome));

    await pressButton('Subscribe');

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  },
);

test('nothing is bought while the server is unreachable', async () => {
  const billing = createSandboxBilling();
  const { device } = await renderPaywall(billing);
  await act(async () => device.setOnline(false));

  await pressButton('Subscribe');

  expect(await screen.findByText(/needs a connection/)).toBeVisible();
  expect(await billing.restore()).toBeNull();
});

test('a purchase that the server did not confirm is restored', async () => {
  const { server } = await renderPaywall(createSandboxBilling());
  const activateCompany = server.routes[VERIFY_ROUTE]!;
  server.routes[VERIFY_ROUTE] = createProblemResponse('unavailable');
  await pressButton('Subscribe');
  await screen.findByText(/Do not buy again/);
  server.routes[VERIFY_ROUTE] = activateCompany;

  await pressButton('Restore purchases');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

test('restoring without a purchase says so', async () => {
  await renderPaywall(createSandboxBilling());

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no current purchase/)).toBeVisible();
});

test('without billing the Paywall refers to whoever runs the server', async () => {
  await renderPaywall();

  expect(
    await screen.findByText(/Contact whoever runs your Spruceline server/),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('an admin can go on to read and export, under a reminder', async () => {
  await renderPaywall();

  await pressButton('Read and export your data');

  expect(await screen.findByRole('tab', { name: 'Reports' })).toBeVisible();
  expect(await screen.findByText('Subscription inactive')).toBeVisible();
});

test.each(['cleaner', 'customer'] as const)(
  'a %s of a lapsed company can only sign out',
  async role => {
    await renderApp({
      session: createTestSession(role, LAPSED),
      billing: createSandboxBilling(),
    });

    expect(
      await screen.findByText('Subscription inactive, contact your employer'),
    ).toBeVisible();
    expect(screen.getAllByRole('button')).toEqual([
      screen.getByRole('button', { name: /theme/ }),
      screen.getByRole('button', { name: 'Sign out' }),
    ]);
  },
);

test.each([
  [7, 1],
  [8, 0],
])(
  '%i days before the end Admin home shows %i warnings',
  async (dayCount, warningCount) => {
    const subscriptionUntil = new Date(
      Date.now() + dayCount * DAY_MS,
    ).toISOString();

    await renderApp({
      session: createTestSession('admin', { subscriptionUntil }),
    });

    await screen.findByRole('heading', { name: 'Brightwell Cleaning' });
    expect(
      screen.queryAllByText(`Your subscription ends in ${dayCount} days`),
    ).toHaveLength(warningCount);
  },
);

test('no plan is offered while the subscription has long to run', async () => {
  await renderApp({
    session: createTestSession('admin'),
    path: 'subscription',
    billing: createSandboxBilling(),
  });

  expect(
    await screen.findByText(/You can renew in the last 7 days/),
  ).toBeVisible();
  expect(
    screen.queryByRole('button', { name: /Subscribe|Restore/ }),
  ).toBeNull();
});
