import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { sortJobs } from '../../sync/jobs/jobLists';
import {
  getJobSummaryViews,
  type JobSummaryView,
} from '../../sync/jobs/jobViews';
import {
  getScheduleOptions,
  selectScheduledJobs,
} from '../../sync/jobs/schedule';
import { useSession } from '../account/useSession';
import { useUserContext } from '../core/clientContexts';
import type { LoadStatus } from '../core/LoadStatus';
import { useStructuralSharing } from '../core/useStructuralSharing';
import { useDeferredUnsentWork } from '../core/useUnsentWork';

interface CleanerJobs extends LoadStatus {
  /** From yesterday to 7 days ahead, and every running job, earliest first. */
  items: JobSummaryView[];
  /** False until the jobs have been loaded once on this device. */
  hasData: boolean;
}

export function useCleanerJobs(): CleanerJobs {
  const context = useUserContext();
  const work = useDeferredUnsentWork();
  const { zoneOffsets } = useSession().company;
  const { data, isLoading, error, refetch } = useQuery(
    getScheduleOptions(context),
  );
  const items = useMemo(() => {
    const jobs = getJobSummaryViews(context, data ?? [], work);
    return sortJobs(selectScheduledJobs(jobs, zoneOffsets), 'asc');
  }, [context, data, work, zoneOffsets]);
  return {
    items: useStructuralSharing(items),
    isLoading,
    hasData: data !== undefined,
    error,
    refetch,
  };
}
