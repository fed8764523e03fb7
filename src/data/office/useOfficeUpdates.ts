import type { Dashboard, FeedEvent } from '@spruceline/contract';
import { useQueryClient } from '@tanstack/react-query';
import { updateQueryData } from '../../sync/cache/queryUpdates';
import { applyEventToSummary } from '../../sync/jobs/jobUpdates';
import { useFeedEvents } from '../core/useFeedEvents';
import { useRefreshOnEvents } from '../core/useRefreshOnEvents';
import { officeKeys } from './officeKeys';

function applyTicks(dashboard: Dashboard, events: FeedEvent[]): Dashboard {
  const runningJobs = dashboard.runningJobs.map(runningJob =>
    events.reduce(
      (job, event) =>
        'task' in event &&
        event.jobId === job.id &&
        event.revision > job.revision
          ? applyEventToSummary(job, event)
          : job,
      runningJob,
    ),
  );
  return { ...dashboard, runningJobs };
}

/** Keeps the admin's counts, lists and reports current. A tick causes no request. */
export function useOfficeUpdates(): void {
  const queryClient = useQueryClient();
  useRefreshOnEvents(officeKeys.all, event => !('task' in event));
  useFeedEvents(events =>
    updateQueryData<Dashboard>(queryClient, officeKeys.dashboard, dashboard =>
      applyTicks(dashboard, events),
    ),
  );
}
