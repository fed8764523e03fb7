import type { Job } from '@spruceline/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ApiError } from '../../api/ApiError';
import { jobKeys } from '../../sync/jobs/jobKeys';
import { getJobView, type JobView } from '../../sync/jobs/jobViews';
import { useUserContext } from '../core/clientContexts';
import { useStructuralSharing } from '../core/useStructuralSharing';
import { useUnsentWork } from '../core/useUnsentWork';

interface JobResult {
  job: JobView | undefined;
  isLoading: boolean;
  /** The job does not exist, or the user may not read it any more. */
  isNotFound: boolean;
  /** The error of the latest request. `job` may still hold cached data. */
  error: ApiError | null;
  refetch(): Promise<unknown>;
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
