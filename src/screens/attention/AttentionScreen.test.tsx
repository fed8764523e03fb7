import { screen, waitFor } from '@testing-library/react-native';
import {
  enterText,
  pressControl,
} from '../../../test/support/renderCleanerApp';
import {
  createIrregularity,
  createSyncProblem,
  renderOfficeApp,
} from '../../../test/support/renderOfficeApp';

const NOTE_LABEL = 'What was done? (optional)';

async function openResolveDialog() {
  const app = await renderOfficeApp('attention', {
    attention: { irregularities: [createIrregularity()] },
  });
  await pressControl('button', /The tap is leaking/);
  await pressControl('button', 'Resolve');
  return app;
}

test('assigning a worker again keeps the job’s other workers', async () => {
  const problem = createSyncProblem({
    code: 'not_found',
    remedy: 'assign_worker',
  });
  const { server } = await renderOfficeApp('attention', {
    attention: { syncProblems: [problem] },
  });

  await pressControl('button', 'Assign again');

  await waitFor(() =>
    expect(server.requests).toContainEqual({
      route: `PATCH /jobs/${problem.job!.id}`,
      params: {},
      body: { workerIds: [...problem.job!.workerIds, problem.userId] },
    }),
  );
});

test('a remedy that waits in the outbox shows as not synced', async () => {
  await renderOfficeApp('attention', {
    attention: { syncProblems: [createSyncProblem()] },
  });

  await pressControl('button', 'Reinstate job');

  expect(await screen.findByText('Not synced')).toBeOnTheScreen();
});

test('a problem without a remedy shows its cause and its work', async () => {
  await renderOfficeApp('attention', {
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

  await renderOfficeApp('attention', {
    attention: { failedUploads: [problem] },
  });

  expect(
    await screen.findByText(/Ask Ana Popescu to open Sync status/),
  ).toBeOnTheScreen();
});

test('a resolution shows before the server has it', async () => {
  await openResolveDialog();

  await enterText(NOTE_LABEL, 'Plumber booked');
  await pressControl('button', 'Mark resolved');

  expect(await screen.findByText('Plumber booked')).toBeOnTheScreen();
});

test('a note that is too long is marked', async () => {
  await openResolveDialog();

  await enterText(NOTE_LABEL, 'x'.repeat(1001));
  await pressControl('button', 'Mark resolved');

  expect(
    await screen.findByText(/Use at most 1,?000 characters/),
  ).toBeOnTheScreen();
});

test('closing the dialog keeps the typed note', async () => {
  await openResolveDialog();

  await enterText(NOTE_LABEL, 'Plumber booked');
  await pressControl('button', 'Cancel');
  await pressControl('button', 'Resolve');

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(
    'Plumber booked',
  );
});

test('a full storage is reported, and the note is kept', async () => {
  const { device } = await openResolveDialog();
  device.isStorageFull = true;

  await enterText(NOTE_LABEL, 'Plumber booked');
  await pressControl('button', 'Mark resolved');

  expect(await screen.findByText(/the device is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(
    'Plumber booked',
  );
});
