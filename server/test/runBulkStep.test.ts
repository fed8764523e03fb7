import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BULK_SLOT_COUNT, runBulkStep } from '../src/runBulkStep';

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(async () => {
  await vi.runAllTimersAsync();
  vi.useRealTimers();
});

function occupySlots(step: () => Promise<unknown>) {
  return Promise.allSettled(
    range(BULK_SLOT_COUNT).map(() => runBulkStep(step)),
  );
}

function createTimedStep(durationMs: number) {
  return () => new Promise(resolve => setTimeout(resolve, durationMs));
}

async function measureWaitMs() {
  const queuedAt = Date.now();
  const waitMs = runBulkStep(async () => Date.now() - queuedAt);
  await vi.runAllTimersAsync();
  return waitMs;
}

test('a step waits until a running one ends', async () => {
  void occupySlots(createTimedStep(200));

  expect(await measureWaitMs()).toBe(200);
});

test('a long step gives up its slot after 500 ms', async () => {
  void occupySlots(createTimedStep(60_000));

  expect(await measureWaitMs()).toBe(500);
});

test('a failed step releases its slot', async () => {
  await occupySlots(() => Promise.reject(new Error('Step failed')));

  expect(await measureWaitMs()).toBe(0);
});
