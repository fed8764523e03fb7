import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { Svg } from 'react-native-svg';
import { PNG_BASE64 } from '../../../test/support/createMemoryDevice';
import { getMinutesAgo } from '../../../test/support/createTestJob';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import {
  createCleanerJob,
  renderCleanerApp,
} from '../../../test/support/renderCleanerApp';

// The test renderer has no native view to rasterise.
jest.spyOn(Svg.prototype, 'render').mockImplementation(function (this: Svg) {
  this.toDataURL = callback => callback(PNG_BASE64);
  return null;
});

async function renderSignature(fields = {}) {
  const job = createCleanerJob({
    status: 'in_progress',
    tasks: [
      { label: 'Empty bins', done: true },
      { label: 'Vacuum carpet', notDoneReason: 'Room in use' },
    ],
    ...fields,
  });
  const app = await renderCleanerApp(`jobs/${job.id}/signature`, [job]);
  return {
    device: app.device,
    waitForCompletion: () =>
      app.server.waitForRequestBody(`POST /jobs/${job.id}/complete`),
  };
}

async function drawLine() {
  await fireEventAsync(
    await screen.findByLabelText('Signature pad'),
    'layout',
    {
      nativeEvent: { layout: { width: 360 } },
    },
  );
  const gesture = createGestureController('signature-gesture');
  await act(async () => {
    gesture.begin({ x: 20, y: 80 });
    gesture.activate({ x: 20, y: 80 });
    gesture.update({ x: 160, y: 120 });
    gesture.end({ x: 160, y: 120 });
  });
}

async function signAs(signerName) {
  await fillField('Signer’s name', signerName);
  await drawLine();
}

it('shows the signer what was not done, and why', async () => {
  await renderSignature();

  expect(await screen.findByText('Vacuum carpet · not done')).toBeOnTheScreen();
  expect(screen.getByText('Kitchen · Room in use')).toBeOnTheScreen();
});

it('completes the job with the name and the image', async () => {
  const { device, waitForCompletion } = await renderSignature();
  await signAs(' Sofia Marin ');
  await pressButton('Confirm');

  expect(await waitForCompletion()).toMatchObject({
    signature: { signerName: 'Sofia Marin' },
  });
  expect([...device.contents.files.values()]).toEqual([PNG_BASE64]);
});

it('requires a new signature after Clear', async () => {
  await renderSignature();
  await signAs('Sofia Marin');
  await pressButton('Clear');
  await pressButton('Confirm');

  expect(
    await screen.findByText('Sign in the white box first.'),
  ).toBeOnTheScreen();
});

it.each([
  [0, 'This is required.'],
  [81, 'Use at most 80 characters.'],
])('rejects a name of %i characters', async (length, expected) => {
  await renderSignature();
  await signAs('x'.repeat(length));
  await pressButton('Confirm');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it("fills in the main contact's name with one tap", async () => {
  await renderSignature({ contact: { name: 'Sofia Marin', phone: '' } });
  await pressButton('Sofia Marin');

  expect(screen.getByLabelText('Signer’s name')).toHaveDisplayValue(
    'Sofia Marin',
  );
});

it('keeps the signature for a retry when storage is full', async () => {
  const { device, waitForCompletion } = await renderSignature();
  await signAs('Sofia Marin');
  device.isStorageFull = true;
  await pressButton('Confirm');
  await screen.findByText(/the device is full/);
  device.isStorageFull = false;
  await pressButton('Confirm');

  expect(await waitForCompletion()).toHaveProperty('signature');
  expect(device.contents.files.size).toBe(1);
});

it('asks before leaving a drawn signature', async () => {
  await renderSignature();
  await drawLine();
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('skips the signature with a one-tap reason', async () => {
  const { waitForCompletion } = await renderSignature();
  await pressButton(/Skip/);
  await pressButton('Nobody on site');

  expect(await waitForCompletion()).toMatchObject({
    skipReason: 'Nobody on site',
  });
});

it('refuses a skip without a reason', async () => {
  await renderSignature();
  await pressButton(/Skip/);
  await pressButton('Complete job');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

it('redirects to the tasks of a job that is not started', async () => {
  await renderSignature({ status: 'scheduled', tasks: undefined });

  expect(
    await screen.findByRole('button', { name: 'Start job' }),
  ).toBeOnTheScreen();
});

describe('over 2 hours after the last entry', () => {
  const idleFields = {
    startedAt: getMinutesAgo(200),
    lastEntryAt: getMinutesAgo(121),
  };

  async function finishWithAnswer(answer) {
    const { waitForCompletion } = await renderSignature(idleFields);
    await pressButton(answer);
    await signAs('Sofia Marin');
    await pressButton('Confirm');
    return waitForCompletion();
  }

  it('can end the job at the last entry', async () => {
    const { at } = await finishWithAnswer(/At the last entry/);

    expect(at).toBe(idleFields.lastEntryAt);
  });

  it('does not ask after a new tick that is still unsent', async () => {
    const job = createCleanerJob({ status: 'in_progress', ...idleFields });
    await renderCleanerApp(`jobs/${job.id}/run`, [job]);
    await pressControl('checkbox', 'Empty bins');
    await pressButton('Finish');
    await pressButton('Finish anyway');
    await screen.findByLabelText('Signature pad');

    expect(screen.queryByText('When did the work end?')).toBeNull();
  });

  it('can end the job now', async () => {
    const testStartTime = Date.now();
    const { at } = await finishWithAnswer(/Just now/);

    expect(Date.parse(at)).toBeGreaterThanOrEqual(testStartTime);
  });
});
