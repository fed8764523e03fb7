import { screen, waitFor } from '@testing-library/react-native';
import {
  ANA,
  createIrregularity,
  createSyncProblem,
} from '../../../test/support/adminFixtures';
import {
  fillField,
  pressButton,
  pressDialogButton,
} from '../../../test/support/interactions';
import { renderAdminApp } from '../../../test/support/renderAdminApp';

const NOTE_LABEL = 'What was done? (optional)';

async function openResolveDialog() {
  const app = await renderAdminApp('attention', {
    attention: { irregularities: [createIrregularity()] },
  });
  await pressButton(/The tap is leaking/);
  await pressButton('Resolve');
  return app;
}

test('assigning a worker again keeps the job’s other workers', async () => {
  const problem = createSyncProblem({
    code: 'not_found',
    remedy: 'assign_worker',
  });
  const { server } = await renderAdminApp('attention', {
    attention: { syncProblems: [problem] },
  });

  await pressButton('Assign again');

  await waitFor(() =>
    expect(server.requests).toContainEqual({
      route: `PATCH /jobs/${problem.job!.id}`,
      params: {},
      body: { workerIds: [...problem.job!.workerIds, problem.userId] },
    }),
  );
});

test('a remedy that waits in the outbox shows as not synced', async () => {
  await renderAdminApp('attention', {
    attention: { syncProblems: [createSyncProblem()] },
  });

  await pressButton('Reinstate job');

  expect(await screen.findByText('Not synced')).toBeOnTheScreen();
});

test('a problem without a remedy shows its cause and its work', async () => {
  await renderAdminApp('attention', {
    attention: {
      syncProblems: [
        createSyncProblem({ code: 'job_completed', remedy: 'none' }),
      ],
    },
  });

  expect(
    await screen.findByText(/^This job is already completed/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Mop floor')).toBeOnTheScreen();
});

test('a failed upload names whom to ask', async () => {
  const problem = createSyncProblem({
    kind: 'photo',
    code: 'image_missing',
    remedy: 'retry_on_device',
    entries: [],
  });

  await renderAdminApp('attention', {
    attention: { failedUploads: [problem] },
  });

  expect(
    await screen.findByText(/Ask Ana Popescu to open Sync status/),
  ).toBeOnTheScreen();
});

test('a resolution shows before the server has it', async () => {
  await openResolveDialog();

  await fillField(NOTE_LABEL, 'Plumber booked');
  await pressButton('Mark resolved');

  expect(await screen.findByText('Plumber booked')).toBeOnTheScreen();
});

test('a note that is too long is marked', async () => {
  await openResolveDialog();

  await fillField(NOTE_LABEL, 'x'.repeat(1001));
  await pressButton('Mark resolved');

  expect(
    await screen.findByText(/Use at most 1,?000 characters/),
  ).toBeOnTheScreen();
});

test('closing the dialog keeps the typed note', async () => {
  await openResolveDialog();

  await fillField(NOTE_LABEL, 'Plumber booked');
  await pressButton('Cancel');
  await pressButton('Resolve');

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(
    'Plumber booked',
  );
});

test('a full storage is reported, and the note is kept', async () => {
  const { device } = await openResolveDialog();
  device.isStorageFull = true;

  await fillField(NOTE_LABEL, 'Plumber booked');
  await pressButton('Mark resolved');

  expect(await screen.findByText(/the device is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(
    'Plumber booked',
  );
});

test('Reactivate worker activates the worker whose work was refused', async () => {
  const problem = createSyncProblem({
    userId: ANA.id,
    remedy: 'reactivate_worker',
  });
  const { server } = await renderAdminApp('attention', {
    attention: { syncProblems: [problem] },
  });

  await pressButton('Reactivate worker');

  expect(await server.waitForRequestBody(`PATCH /users/${ANA.id}`)).toEqual({
    active: true,
  });
});

test('Renew subscription opens the subscription', async () => {
  const problem = createSyncProblem({ remedy: 'renew_subscription' });
  await renderAdminApp('attention', { attention: { syncProblems: [problem] } });

  await pressButton('Renew subscription');

  expect(
    await screen.findByRole('heading', { name: 'Subscription' }),
  ).toBeOnTheScreen();
});

test('a dismissed problem leaves the list and is sent', async () => {
  const problem = createSyncProblem();
  const { server } = await renderAdminApp('attention', {
    attention: { syncProblems: [problem] },
  });

  await pressButton('Dismiss');
  await pressDialogButton('Dismiss');

  expect(screen.queryByText('Mop floor')).toBeNull();
  await server.waitForRequestBody(`POST /sync-problems/${problem.id}/dismiss`);
});
