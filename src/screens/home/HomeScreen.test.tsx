import { DAY_MS } from '@spruceline/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createIrregularity,
  createPlannedJob,
  createSyncProblem,
} from '../../../test/support/adminFixtures';
import { pressButton } from '../../../test/support/interactions';
import { renderAdminApp } from '../../../test/support/renderAdminApp';
import { createProblemResponse } from '../../../test/support/StubServer';

const job = createPlannedJob({ status: 'in_progress' });

async function sendEvent(server, seq: number, fields) {
  await waitFor(() => expect(server.isJoined).toBe(true));
  const at = new Date().toISOString();
  await act(async () =>
    server.sendEvents({
      seq,
      at,
      receivedAt: at,
      jobId: job.id,
      revision: job.revision + seq,
      ...fields,
    }),
  );
}

test('shows the counts of the day', async () => {
  await renderAdminApp('home', {
    dashboard: { pendingCount: 11, inProgressCount: 4, completedCount: 17 },
  });

  for (const name of ['Pending: 11', 'In progress: 4', 'Completed: 17']) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

test('a tick moves its job without a new dashboard', async () => {
  const { server } = await renderAdminApp('home', {
    dashboard: { runningJobs: [job] },
  });
  await screen.findByText(/^0 of 3/);
  delete server.routes['GET /dashboard'];

  await sendEvent(server, 1, {
    type: 'task_done',
    task: { ...job.tasks[0], done: true },
    doneCount: 1,
    taskCount: 3,
  });

  expect(await screen.findByText(/^1 of 3/)).toBeOnTheScreen();
});

test.each([
  [{}, 'Add your first customer'],
  [{ hasCustomer: true }, 'Add a site'],
  [{ hasCustomer: true, hasSite: true }, 'Invite a worker'],
  [
    { hasCustomer: true, hasSite: true, hasWorker: true },
    'Plan your first job',
  ],
])('after %j the guided start offers "%s"', async (steps, name) => {
  const setup = {
    hasCustomer: false,
    hasSite: false,
    hasWorker: false,
    hasJob: false,
    ...steps,
  };

  await renderAdminApp('home', { dashboard: { setup } });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('the bell counts every kind of problem', async () => {
  await renderAdminApp('home', {
    attention: {
      irregularities: [createIrregularity()],
      syncProblems: [createSyncProblem()],
      missingReports: [createPlannedJob()],
    },
  });

  expect(
    await screen.findByRole('button', { name: 'Needs attention: 3' }),
  ).toBeOnTheScreen();
});

test('warns in the last days of the subscription', async () => {
  await renderAdminApp('home', {
    company: {
      subscriptionUntil: new Date(Date.now() + 3 * DAY_MS).toISOString(),
    },
  });

  expect(await screen.findByText(/ends in 3 days/)).toBeOnTheScreen();
});

test('keeps its links when the counts cannot be loaded', async () => {
  await renderAdminApp('home', {
    routes: { 'GET /dashboard': () => createProblemResponse('conflict') },
  });

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Login log')).toBeOnTheScreen();
});

test('the alert of a new irregularity can be closed', async () => {
  const { server } = await renderAdminApp('more');

  await sendEvent(server, 1, {
    type: 'irregularity_created',
    irregularity: createIrregularity(),
  });
  expect(await screen.findByText('The tap is leaking')).toBeOnTheScreen();
  await pressButton('Close');

  expect(screen.queryByText('The tap is leaking')).toBeNull();
});

test('the alert ends when another admin resolves the irregularity', async () => {
  const irregularity = createIrregularity();
  const { server } = await renderAdminApp('more');
  await sendEvent(server, 1, { type: 'irregularity_created', irregularity });
  await screen.findByText('New irregularity');

  await sendEvent(server, 2, {
    type: 'irregularity_resolved',
    irregularity: { ...irregularity, resolved: true },
  });

  await waitFor(() =>
    expect(screen.queryByText('New irregularity')).not.toBeOnTheScreen(),
  );
});
