import { getEarliestOpenDate, LIMITS } from '@spruceline/contract';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../account/useSession';
import type { LoadStatus } from '../core/LoadStatus';
import type { JobSummaryView } from '../jobs/jobTypes';
import { useJobList } from '../jobs/useJobList';

interface WorkerJobs extends LoadStatus {
  runningJobs: JobSummaryView[];
  /** The scheduled jobs from which deactivation removes the worker. */
  futureJobs: JobSummaryView[];
  hasMoreFutureJobs: boolean;
}

export function useWorkerJobs(workerId: string): WorkerJobs {
  const from = getEarliestOpenDate(useNow(), useSession().company.zoneOffsets);
  const running = useJobList({ workerId, status: 'in_progress' });
  const future = useJobList({
    workerId,
    status: 'scheduled',
    from,
    order: 'asc',
    limit: LIMITS.pageSize,
  });
  return {
    runningJobs: running.items,
    futureJobs: future.items,
    hasMoreFutureJobs: future.hasMore,
    isLoading: running.isLoading || future.isLoading,
    error: running.error ?? future.error,
    refetch: () => Promise.all([running.refetch(), future.refetch()]),
  };
}
