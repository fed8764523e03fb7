import type { FeedEvent } from '@spruceline/contract';
import type { JobWrite } from '../../../src/sync/jobs/jobWrites';

export type Verdict = 'applied' | 'superseded' | 'failed' | 'lost' | 'doubled';

/** Stamps are unique within a run, apart from the tasks of one "tick all". */
function isEventOfWrite(event: FeedEvent, write: JobWrite) {
  const hasSameStamp = event.at === write.body.at;
  switch (write.kind) {
    case 'job.start':
      return hasSameStamp && event.type === 'job_started';
    case 'job.task':
      return (
        hasSameStamp && 'taskId' in event && event.taskId === write.body.id
      );
    case 'job.irregularity':
      return (
        event.type === 'irregularity_created' &&
        event.irregularity.id === write.body.id
      );
    case 'job.complete':
      return hasSameStamp && event.type === 'job_completed';
  }
}

/** Whether `write` has nothing to change after `events`. Independent of the contract's rules. */
function isSuperseded(write: JobWrite, userId: string, events: FeedEvent[]) {
  if (write.kind !== 'job.task') {
    const type = {
      'job.start': 'job_started',
      'job.complete': 'job_completed',
      'job.irregularity': null,
    }[write.kind];
    return events.some(event => event.type === type);
  }
  const { id, done, notDoneReason, expectedDoneAt } = write.body;
  const task = events
    .flatMap(event =>
      'task' in event && event.taskId === id ? event.task : [],
    )
    .at(-1);
  if (task?.done) {
    return done || (task.doneBy !== userId && task.doneAt !== expectedDoneAt);
  }
  return (
    !done &&
    (notDoneReason === undefined || notDoneReason === task?.notDoneReason)
  );
}

/**
 * Judges one user's writes on one job against that job's events. A write must
 * have one event, in the order of the writes, or be superseded at its position
 * in that order, or be visibly stuck on the phone.
 */
export function auditWrites(
  writes: JobWrite[],
  userId: string,
  events: FeedEvent[],
  stuckIds: ReadonlySet<string>,
): Verdict[] {
  let cursor = 0;
  return writes.map(write => {
    const matches = events.filter(event => isEventOfWrite(event, write));
    if (matches.length > 1) {
      return 'doubled';
    }
    if (stuckIds.has(write.id)) {
      return 'failed';
    }
    if (matches[0]) {
      const eventIndex = events.indexOf(matches[0]);
      const isInOrder = eventIndex >= cursor;
      cursor = eventIndex + 1;
      return isInOrder ? 'applied' : 'lost';
    }
    for (
      let eventCount = cursor;
      eventCount <= events.length;
      eventCount += 1
    ) {
      if (isSuperseded(write, userId, events.slice(0, eventCount))) {
        cursor = eventCount;
        return 'superseded';
      }
    }
    return 'lost';
  });
}
