import type { Job, JobSummary } from '@spruceline/contract';
import { uniqBy } from 'es-toolkit';
import type { SyncState } from '../../types/SyncState';
import { overlayRecord, overlayRecords } from '../outbox/previews';
import { getSyncStates, type UnsentWork } from '../outbox/syncStates';
import type { UserContext } from '../UserContext';
import { toJobSummary } from './jobLists';
import { overlayJob, type TaskView } from './overlayJob';

export interface JobSummaryView extends JobSummary {
  syncState: SyncState;
}

/** The server's last copy of a job with the outbox laid over it. */
export interface JobView extends Job {
  tasks: TaskView[];
  syncState: SyncState;
  /** True while the start comes from the outbox, so its address is unknown. */
  isStartPending: boolean;
}

export function getJobView(
  context: UserContext,
  jobId: string,
  serverJob: Job | undefined,
  work: UnsentWork,
): JobView | undefined {
  const plannedJob = overlayRecord('jobs', jobId, serverJob, work.writes);
  if (!plannedJob) {
    return undefined;
  }
  const writes = work.writes.filter(write => write.recordId === jobId);
  const job = overlayJob(plannedJob, writes, context.session.getState());
  return {
    ...job,
    irregularities: overlayRecords(
      'irregularities',
      job.irregularities,
      work.writes,
    ),
    syncState: getSyncStates(work).get(jobId) ?? 'synced',
    isStartPending: job.startedAt !== plannedJob.startedAt,
  };
}

/** The result is unsorted and includes every job that the outbox creates. */
export function getJobSummaryViews(
  context: UserContext,
  serverJobs: readonly JobSummary[],
  work: UnsentWork,
): JobSummaryView[] {
  const syncStates = getSyncStates(work);
  const changedIds = new Set(work.writes.map(write => write.recordId));
  // A write can move a job into a list whose server copy does not have it.
  const changedJobs = [...changedIds].flatMap(jobId => {
    const job = context.jobCache.getJob(jobId);
    if (!job) {
      return [];
    }
    const writes = work.writes.filter(write => write.recordId === jobId);
    return toJobSummary(overlayJob(job, writes, context.session.getState()));
  });
  const jobs = uniqBy([...changedJobs, ...serverJobs], job => job.id);
  return overlayRecords('jobs', jobs, work.writes).map(job => ({
    ...job,
    syncState: syncStates.get(job.id) ?? 'synced',
  }));
}
