import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createEventSource,
  createTestOverview,
} from '../../../test/support/createTestEvents';
import { createTestJob } from '../../../test/support/createTestJob';
import { createTestSession } from '../../../test/support/createTestSession';
import { pressButton } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import * as rowDescriptions from '../../components/feed/describeRow';

const session = createTestSession('customer');
const job = createTestJob(session, { status: 'in_progress' });
const EMPTY_PAGE = { items: [], nextCursor: null };

async function openPortal(routes = {}, path = 'live') {
  const { server } = await renderApp({
    session,
    path,
    routes: {
      'GET /overview/live': createTestOverview({ running: [job] }),
      'GET /feed': EMPTY_PAGE,
      'GET /jobs': EMPTY_PAGE,
      ...routes,
    },
  });
  await waitFor(() =>
    expect(screen.getByLabelText('Connection')).toHaveTextContent(/Live/),
  );
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0),
  );
  return server;
}

test('a tick updates the card and the feed without a request', async () => {
  const server = await openPortal();
  const requestCount = server.requests.length;

  await act(async () => server.sendEvents(createEventSource(job).tickTask(0)));

  expect(await screen.findByText('1 of 3 tasks')).toBeOnTheScreen();
  expect(await screen.findByText('Wipe worktops')).toBeOnTheScreen();
  expect(server.requests.slice(requestCount)).toEqual([]);
});

test('a tick renders no feed row but its own', async () => {
  const { startJob, tickTask } = createEventSource(job);
  const server = await openPortal(
    {
      'GET /feed': {
        items: [startJob(), tickTask(0)].reverse(),
        nextCursor: null,
      },
    },
    'feed',
  );
  const describeEvent = jest.spyOn(rowDescriptions, 'describeEvent');
  const tick = tickTask(2);

  await act(async () => server.sendEvents(tick));
  await screen.findByText('Mop floor');

  expect(new Set(describeEvent.mock.calls.map(([event]) => event.seq))).toEqual(
    new Set([tick.seq]),
  );
});

test('a screen reader hears one summary for several rows', async () => {
  const server = await openPortal();
  const { tickTask } = createEventSource(job);
  const announce = jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockClear();

  await act(async () => server.sendEvents(tickTask(0), tickTask(2)));

  await waitFor(() =>
    expect(announce.mock.calls).toEqual([['2 new updates in the live feed']]),
  );
});

test('the card lists the tasks that are still to do', async () => {
  await openPortal();

  await userEvent.press(screen.getByText('3 tasks still to do'));

  expect(screen.getByText('Mop floor')).toBeOnTheScreen();
});

test('a finished area opens to its tasks', async () => {
  const { tickTask } = createEventSource(job);
  await openPortal(
    {
      'GET /feed': {
        items: [tickTask(0), tickTask(1)].reverse(),
        nextCursor: null,
      },
    },
    'feed',
  );
  expect(screen.queryByText('Empty bins')).toBeNull();

  await userEvent.press(screen.getByText('Kitchen finished · 2 tasks'));

  expect(screen.getByText('Empty bins')).toBeOnTheScreen();
});

test('Retry loads the page after the server was unreachable', async () => {
  const server = await openPortal({ 'GET /overview/live': undefined });
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  server.routes['GET /overview/live'] = createTestOverview();

  await pressButton('Retry');

  expect(
    await screen.findByText('No visits are planned yet'),
  ).toBeOnTheScreen();
});

test('the mail switch says so when the server cannot send mail', async () => {
  await openPortal(
    {
      'GET /auth/session': {
        ...session,
        server: { ...session.server, canSendMail: false },
      },
    },
    'jobs',
  );

  expect(
    await screen.findByRole('switch', { name: /not set up to send e-mail/ }),
  ).toBeDisabled();
});
