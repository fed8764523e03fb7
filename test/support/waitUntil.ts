import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `condition`. Uses the monotonic clock, because tests set the date. */
export async function waitUntil(
  description: string,
  condition: () => unknown,
  timeoutMs = 30_000,
) {
  const deadline = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(
        `Timed out after ${timeoutMs} ms waiting until ${description}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
