import type { Dashboard, FeedEvent } from '@spruceline/contract';
import { useEffect } from 'react';
import type { Write } from '../../store/Write';
import {
  refreshQueries,
  updateQueryData,
  findQueries,
} from '../../sync/cache/queryUpdates';
import { applyEventToSummary } from '../../sync/jobs/jobUpdates';
import { useUserContext } from '../core/clientContexts';
import { useFeedEvents } from '../core/useFeedEvents';
import { useRefreshOnEvents } from '../core/useRefreshOnEvents';
import { officeKeys } from './officeKeys';

function hasUnsentWrite(writes: readonly Write[]): boolean {
  return writes.some(write => !write.isConfirmed && !write.failure);
}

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
  const { queryClient, outbox } = useUserContext();
  useRefreshOnEvents(officeKeys.all, event => !('task' in event));
  useFeedEvents(events =>
    updateQueryData<Dashboard>(queryClient, officeKeys.dashboard, dashboard =>
      applyTicks(dashboard, events),
    ),
  );

  // A write to a customer, site or worker changes these queries without a feed event.
  useEffect(
    () =>
      outbox.store.subscribe(({ items }, previous) => {
        if (hasUnsentWrite(previous.items) && !hasUnsentWrite(items)) {
          void refreshQueries(findQueries(queryClient, [officeKeys.all]));
        }
      }),
    [outbox, queryClient],
  );
}
