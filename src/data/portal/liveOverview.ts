import type { FeedEvent, LiveOverview } from '@spruceline/contract';
import { applyEventToJob } from '../../sync/jobs/jobUpdates';

/** Updates the running jobs. Whatever the events leave unchanged keeps its identity. */
export function applyEventsToOverview(
  overview: LiveOverview,
  events: readonly FeedEvent[],
): LiveOverview {
  const running = overview.running.map(runningJob =>
    events.reduce(
      (job, event) =>
        event.type !== 'job_removed' && event.jobId === job.id
          ? applyEventToJob(job, event)
          : job,
      runningJob,
    ),
  );
  const isUnchanged = running.every(
    (job, index) => job === overview.running[index],
  );
  return isUnchanged ? overview : { ...overview, running };
}

/** Whether `overview`, with `event` applied, still differs from the server's. */
export function isOverviewOutdated(
  overview: LiveOverview | undefined,
  event: FeedEvent,
): boolean {
  if (!('task' in event)) {
    return true;
  }
  const job = overview?.running.find(({ id }) => id === event.jobId);
  return job !== undefined && job.revision < event.revision;
}
