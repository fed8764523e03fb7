import { screen } from '@testing-library/react-native';
import { createMemoryDevice } from '../../../test/support/createMemoryDevice';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import {
  createCleanerJob,
  renderCleanerApp,
} from '../../../test/support/renderCleanerApp';

const DESCRIPTION = 'The tap in the kitchen leaks';
const job = createCleanerJob();

function renderForm(device?) {
  return renderCleanerApp(`jobs/${job.id}/irregularity`, [job], device);
}

async function renderFilledForm() {
  const app = await renderForm();
  await pressControl('radio', 'Damage');
  await fillField('Description', DESCRIPTION);
  await pressControl('radio', 'High');
  await pressButton('Take photo');
  return app;
}

it('sends an irregularity before the job is started', async () => {
  const { server } = await renderFilledForm();
  await pressButton('Send');

  expect(await server.waitForRequestBody('POST /irregularities')).toMatchObject(
    {
      jobId: job.id,
      category: 'damage',
      severity: 'high',
      description: DESCRIPTION,
      hasPhoto: true,
    },
  );
});

it('requires a category and a description', async () => {
  await renderForm();
  await pressButton('Send');

  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
});

it('keeps an overlong description and names the limit', async () => {
  await renderForm();
  await fillField('Description', 'x'.repeat(1001));
  await pressButton('Send');

  expect(
    await screen.findByText(/at most 1,?000 characters/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(
    'x'.repeat(1001),
  );
});

it('restores the draft from Today after the app was ended', async () => {
  const { device } = await renderFilledForm();
  await screen.unmountAsync();
  await renderCleanerApp(
    'today',
    [job],
    createMemoryDevice({ contents: device.contents }),
  );
  await pressButton(/Unfinished irregularity report/);

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(
    DESCRIPTION,
  );
  expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
  expect(
    screen.getByRole('button', { name: 'Remove photo' }),
  ).toBeOnTheScreen();
});

it('offers no draft after sending', async () => {
  await renderFilledForm();
  await pressButton('Send');
  await screen.findByRole('heading', { name: 'Today' });

  expect(screen.queryByText('Unfinished irregularity report')).toBeNull();
});

it('deletes the draft and its photo on Discard', async () => {
  const { device } = await renderFilledForm();
  await pressButton('Discard');
  await pressButton('Discard report');
  await screen.findByRole('heading', { name: 'Today' });

  expect(screen.queryByText('Unfinished irregularity report')).toBeNull();
  expect(device.contents.files.size).toBe(0);
});

it('keeps the form open when storage is full', async () => {
  const { device } = await renderFilledForm();
  device.isStorageFull = true;
  await pressButton('Send');

  expect(await screen.findByText(/the device is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
});

it('asks before leaving a draft that could not be stored', async () => {
  const { device } = await renderForm();
  device.isStorageFull = true;
  await fillField('Description', DESCRIPTION);
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('links to the system settings when the camera is denied', async () => {
  const device = Object.assign(createMemoryDevice(), {
    camera: { pickPhoto: async () => ({ status: 'denied' }) },
    openSystemSettings: jest.fn(),
  });
  await renderForm(device);
  await pressButton('Take photo');
  await pressButton('Open settings');

  expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
});
