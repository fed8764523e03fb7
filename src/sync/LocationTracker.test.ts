import { MINUTE_MS } from '@spruceline/contract';
import { expect, test, vi } from 'vitest';
import { createMemoryDevice } from '../../test/support/createMemoryDevice';
import { LocationTracker } from './LocationTracker';

const POSITION = { lat: 52.52, lng: 13.405, accuracy: 12 };

async function startTracker() {
  const device = createMemoryDevice({ locationPermission: 'granted' });
  const tracker = new LocationTracker(device.location);
  const stopWatch = tracker.startWatch();
  await vi.waitUntil(() => device.isWatchingPosition());
  return { device, tracker, stopWatch };
}

test.each([
  [1.9, POSITION],
  [2.1, null],
  [-50, null],
])('a fix that is %d minutes old gives %j', async (ageMinutes, expected) => {
  const { device, tracker } = await startTracker();

  device.setFix({
    ...POSITION,
    timestamp: Date.now() - ageMinutes * MINUTE_MS,
  });

  expect(tracker.getPosition()).toEqual(expected);
});

test('reads no position in the background', async () => {
  const { device, tracker } = await startTracker();

  tracker.setForeground(false);

  expect(device.isWatchingPosition()).toBe(false);
});

test('reads no position after the last screen has stopped watching', async () => {
  const { device, stopWatch } = await startTracker();

  stopWatch();

  expect(device.isWatchingPosition()).toBe(false);
});

test('forgets its fix when the permission is revoked in the settings', async () => {
  const { device, tracker } = await startTracker();
  device.setFix(POSITION);

  device.locationPermission = 'denied';
  tracker.setForeground(true);

  await expect.poll(() => tracker.getPosition()).toBeNull();
});

test('waiting for one position ends its watch', async () => {
  const device = createMemoryDevice({ locationPermission: 'granted' });
  device.setFix(POSITION);

  const position = await new LocationTracker(device.location).waitForPosition(
    MINUTE_MS,
  );

  expect(position).toEqual(POSITION);
  await expect.poll(() => device.isWatchingPosition()).toBe(false);
});

test('waiting for a position never prompts', async () => {
  const device = createMemoryDevice({ locationPermission: 'undetermined' });

  const position = await new LocationTracker(device.location).waitForPosition(
    MINUTE_MS,
  );

  expect(position).toBeNull();
  expect(device.locationPermission).toBe('undetermined');
});
