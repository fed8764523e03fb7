import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createMemoryDevice } from '../../../test/support/createMemoryDevice';
import { createTestSession } from '../../../test/support/createTestSession';
import {
  pressButton,
  pressDialogButton,
} from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { createProblemResponse } from '../../../test/support/StubServer';
import { PersistentQueue } from '../../store/PersistentQueue';
import { getUserKeyPrefix } from '../../store/storedValue';

const SERVER_URL = 'https://spruceline.test';
const at = new Date().toISOString();

const jobWrite = {
  method: 'POST',
  recordId: 'job',
  summary: { subject: 'Harbour House' },
};
const start = {
  ...jobWrite,
  kind: 'job.start',
  path: '/jobs/job/start',
  body: { at },
};
const ticks = ['Empty bins', 'Mop floor'].map(detail => ({
  ...jobWrite,
  kind: 'job.task',
  body: { at, id: detail, done: true },
  summary: { ...jobWrite.summary, detail },
}));
const failedEdit = {
  kind: 'customer.update',
  method: 'PATCH',
  path: '/customers/1',
  recordId: 'customer',
  summary: { subject: 'Alder & Finch', detail: 'Customer changed' },
  failure: { code: 'conflict', isBlocking: false },
};

function renderWithWrites(writes, { isOnline = true, path = 'sync' } = {}) {
  const session = createTestSession('cleaner');
  const device = createMemoryDevice({ isOnline });
  const keyPrefix = `${getUserKeyPrefix(SERVER_URL, session.user.id)}write|`;
  new PersistentQueue(device.storage, keyPrefix).append(
    writes.map(write => ({ ...write, id: randomUUID(), createdAt: at })),
  );
  const routes = {
    'POST /jobs/job/start': createProblemResponse('job_cancelled'),
    'PATCH /customers/1': {},
    'POST /sync-problems': () => undefined,
  };
  return renderApp({ session, device, path, routes, serverUrl: SERVER_URL });
}

test('says so when nothing waits', async () => {
  await renderWithWrites([]);

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test("lists a job's waiting ticks as one row that cannot be discarded", async () => {
  await renderWithWrites([start, ...ticks], { isOnline: false });

  expect(await screen.findByText('2 tasks done')).toBeOnTheScreen();
  expect(screen.getByText('Empty bins, Mop floor')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Discard/ })).toBeNull();
});

test('shows why a write failed, and that the office knows', async () => {
  const { device } = await renderWithWrites([start, ...ticks], {
    isOnline: false,
  });

  act(() => device.setOnline(true));

  await waitFor(() => {
    expect(screen.getByText('This job was cancelled.')).toBeOnTheScreen();
    expect(screen.getByText(/The office has been told/)).toBeOnTheScreen();
  });
});

test('Retry sends a failed write again', async () => {
  const { server } = await renderWithWrites([failedEdit]);

  await pressButton('Retry: Alder & Finch');

  await screen.findByText('Everything is synced');
  expect(
    server.requests.filter(({ route }) => route === 'PATCH /customers/1'),
  ).toHaveLength(1);
});

test.each([
  ['Keep', 'Job started'],
  ['Discard', 'Everything is synced'],
])(
  'Discard asks first, and the answer %s leaves "%s"',
  async (answer, expectedText) => {
    const failure = { code: 'job_cancelled', isBlocking: true };
    await renderWithWrites([{ ...start, failure }, ...ticks], {
      isOnline: false,
    });

    await pressButton('Discard: Harbour House');
    await screen.findByText('Discard 3 entries?');
    await pressDialogButton(answer);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  [[start, ...ticks], 'Sync status, 3 entries waiting'],
  [[start, failedEdit], 'Sync status, 1 entry failed'],
])('the header button counts the unsent entries (%#)', async (writes, name) => {
  await renderWithWrites(writes, { isOnline: false, path: 'today' });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
