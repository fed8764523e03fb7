import type { Job } from '@spruceline/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { jobKeys } from '../../sync/jobs/jobKeys';
import { getJobView, type JobView } from '../../sync/jobs/jobViews';
import { useUserContext } from '../core/clientContexts';
import type { LoadStatus } from '../core/LoadStatus';
import { useStructuralSharing } from '../core/useStructuralSharing';
import { useUnsentWork } from '../core/useUnsentWork';

interface JobResult extends LoadStatus {
  job: JobView | undefined;
  /** The job does not exist, or the user may not read it any more. */
  isNotFound: boolean;
}

export function useJob(jobId: string): JobResult {
  const context = useUserContext();
  const work = useUnsentWork();
  const { data, isLoading, error, refetch } = useQuery<Job | null>({
    queryKey: jobKeys.detail(jobId),
  });
  const job = useStructuralSharing(
    useMemo(
      () => getJobView(context, jobId, data ?? undefined, work),
      [context, jobId, data, work],
    ),
  );
  return {
    job,
    isLoading: isLoading && !job,
    isNotFound: data === null && !job,
    error,
    refetch,
  };
}
