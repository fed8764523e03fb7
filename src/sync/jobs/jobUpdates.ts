import {
  getLastEntryAt,
  isDoneAtSignOff,
  type FeedEvent,
  type Irregularity,
  type Job,
  type JobSummary,
  type TaskEntry,
} from '@spruceline/contract';
import { sortBy } from 'es-toolkit';

export type JobEvent = Exclude<FeedEvent, { type: 'job_removed' }>;

/** Replaces the tasks that have the ids of `changedTasks`. */
export function mergeTasks(job: Job, changedTasks: readonly TaskEntry[]): Job {
  const tasksById = new Map(changedTasks.map(task => [task.id, task]));
  const tasks = job.tasks.map(task => tasksById.get(task.id) ?? task);
  let { lastEntryAt } = job;
  for (const { doneAt } of changedTasks) {
    lastEntryAt = doneAt
      ? getLastEntryAt({ lastEntryAt }, doneAt)
      : lastEntryAt;
  }
  const doneCount = tasks.filter(isDoneAtSignOff).length;
  return { ...job, tasks, doneCount, lastEntryAt };
}

export function hasIrregularity(job: Job, irregularityId: string): boolean {
  return job.irregularities.some(({ id }) => id === irregularityId);
}

export function mergeIrregularity(job: Job, irregularity: Irregularity): Job {
  const others = job.irregularities.filter(({ id }) => id !== irregularity.id);
  return {
    ...job,
    lastEntryAt: getLastEntryAt(job, irregularity.at),
    irregularities: sortBy([...others, irregularity], ['at', 'id']),
  };
}

/** Sets the image URL of the signature or irregularity `targetId`. */
export function linkImage(job: Job, targetId: string, url: string): Job {
  const { signature, irregularities } = job;
  return {
    ...job,
    signature:
      signature?.id === targetId ? { ...signature, imageUrl: url } : signature,
    irregularities: irregularities.map(irregularity =>
      irregularity.id === targetId
        ? { ...irregularity, photoUrl: url }
        : irregularity,
    ),
  };
}

/**
 * Adds the irregularities and image URLs that only `cachedJob` has. The server
 * confirms them without a revision and never removes them, so `job` predates them.
 */
export function keepConfirmedRecords(job: Job, cachedJob: Job): Job {
  const { signature, irregularities } = cachedJob;
  let mergedJob = signature?.imageUrl
    ? linkImage(job, signature.id, signature.imageUrl)
    : job;
  for (const irregularity of irregularities) {
    if (!hasIrregularity(job, irregularity.id)) {
      mergedJob = mergeIrregularity(mergedJob, irregularity);
    } else if (irregularity.photoUrl) {
      mergedJob = linkImage(mergedJob, irregularity.id, irregularity.photoUrl);
    }
  }
  return mergedJob;
}

/** Uses `event.at`: a tick that is restored after sign-off keeps its signed `doneAt`. */
function getLastEntryAfterEvent(
  job: JobSummary,
  event: JobEvent,
): string | null {
  return event.type === 'task_done' || event.type === 'irregularity_created'
    ? getLastEntryAt(job, event.at)
    : job.lastEntryAt;
}

export function applyEventToSummary(
  job: JobSummary,
  event: JobEvent,
): JobSummary {
  const { revision } = event;
  if ('job' in event) {
    return { ...event.job, revision };
  }
  return {
    ...job,
    revision,
    lastEntryAt: getLastEntryAfterEvent(job, event),
    ...('task' in event && {
      doneCount: event.doneCount,
      taskCount: event.taskCount,
    }),
  };
}

/** Returns `job` itself unless `event` fully describes its next revision. */
export function applyEventToJob(job: Job, event: JobEvent): Job {
  const { revision } = event;
  if (revision !== job.revision + 1) {
    return job;
  }
  switch (event.type) {
    case 'task_done':
    case 'task_undone':
      return {
        ...mergeTasks(job, [event.task]),
        lastEntryAt: getLastEntryAfterEvent(job, event),
        revision,
      };
    case 'irregularity_created':
    case 'irregularity_resolved':
      return { ...mergeIrregularity(job, event.irregularity), revision };
    case 'job_started':
      return { ...job, ...event.job, revision };
    case 'job_completed':
      return { ...job, ...event.job, signature: event.signature, revision };
    case 'job_changed':
      return job;
  }
}
