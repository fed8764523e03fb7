import { expect, test } from 'vitest';
import {
  createEventSource,
  createTestOverview,
} from '../../../test/support/createTestEvents';
import { createTestJob } from '../../../test/support/createTestJob';
import { createTestSession } from '../../../test/support/createTestSession';
import { applyEventsToOverview, isOverviewOutdated } from './liveOverview';

const session = createTestSession('customer');
const job = createTestJob(session, { status: 'in_progress' });
const otherJob = createTestJob(session, { status: 'in_progress' });
const overview = createTestOverview({ running: [job, otherJob] });

test('a tick changes its own job and leaves the others identical', () => {
  const { running } = applyEventsToOverview(overview, [
    createEventSource(job).tickTask(0),
  ]);

  expect(running[0].doneCount).toBe(1);
  expect(running[1]).toBe(otherJob);
});

test('an applied tick needs no refetch', () => {
  const tick = createEventSource(job).tickTask(0);

  expect(
    isOverviewOutdated(applyEventsToOverview(overview, [tick]), tick),
  ).toBe(false);
});

test('an event that the snapshot already includes changes nothing', () => {
  const { tickTask, untickTask } = createEventSource(job);
  const tick = tickTask(0);
  const current = applyEventsToOverview(overview, [tick, untickTask(0)]);

  expect(applyEventsToOverview(current, [tick])).toBe(current);
});

test('a tick after a missing revision needs a refetch', () => {
  const { tickTask } = createEventSource(job);
  tickTask(0);
  const tick = tickTask(1);

  expect(
    isOverviewOutdated(applyEventsToOverview(overview, [tick]), tick),
  ).toBe(true);
});
