import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestJob } from '../../../test/support/createTestJob';
import { createTestSession } from '../../../test/support/createTestSession';
import { overlayJob } from './overlayJob';

const session = createTestSession('cleaner');
const job = createTestJob(session, {
  status: 'scheduled',
  tasks: [{ label: 'Empty bins' }, { label: 'Mop floor' }],
});
const at = '2027-01-07T17:00:00.000Z';

const start = { kind: 'job.start', body: { at } };
const finish = {
  kind: 'job.complete',
  body: { at, skipReason: 'Nobody on site' },
};
const createChange = (taskIndex, done) => ({
  kind: 'job.task',
  body: { at, id: job.tasks[taskIndex].id, done },
});

test('a further tick keeps the identity of the other tasks', () => {
  const writes = [start, createChange(0, true)];
  const before = overlayJob(job, writes, session);

  const after = overlayJob(job, [...writes, createChange(1, true)], session);

  expect(after.doneCount).toBe(2);
  expect(after.tasks[0]).toBe(before.tasks[0]);
});

test('a tick that fails disappears', () => {
  const tick = createChange(0, true);
  expect(overlayJob(job, [start, tick], session).doneCount).toBe(1);

  const failedTick = { ...tick, failure: { code: 'not_found' } };

  expect(overlayJob(job, [start, failedTick], session).doneCount).toBe(0);
});

test('adding writes one by one equals applying them after a restart', () => {
  const write = fc.oneof(
    fc.constantFrom(start, start, finish),
    fc
      .tuple(fc.nat(1), fc.boolean())
      .map(([index, done]) => createChange(index, done)),
  );
  fc.assert(
    fc.property(fc.array(write, { minLength: 1 }), unstampedWrites => {
      const writes = unstampedWrites.map((item, index) => ({
        ...item,
        body: {
          ...item.body,
          at: new Date(Date.parse(at) + index * 1000).toISOString(),
        },
      }));
      const results = writes.map((_, index) =>
        overlayJob(job, writes.slice(0, index + 1), session),
      );

      expect(results.at(-1)).toEqual(overlayJob({ ...job }, writes, session));
    }),
    { seed: 1, numRuns: 300 },
  );
});
