import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { runExclusive } from './runExclusive';

it('runs tasks with the same lock name in sequence', async () => {
  const events = [];
  await Promise.all(
    ['a', 'b'].map(name =>
      runExclusive('outbox', async () => {
        events.push(`start ${name}`);
        await setImmediate();
        events.push(`end ${name}`);
      }),
    ),
  );

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

it('releases the lock when a task rejects', async () => {
  await expect(
    runExclusive('outbox', () => Promise.reject(new Error('timeout'))),
  ).rejects.toThrow('timeout');

  expect(await runExclusive('outbox', async () => 'sent')).toBe('sent');
});
