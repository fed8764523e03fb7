import type { JobSummary } from '@spruceline/contract';
import { useMemo } from 'react';
import { jobKeys, type JobFilter } from '../../sync/jobs/jobKeys';
import { matchesJobFilter, sortJobs } from '../../sync/jobs/jobLists';
import {
  getJobSummaryViews,
  type JobSummaryView,
} from '../../sync/jobs/jobViews';
import { useUserContext } from '../core/clientContexts';
import { usePagedQuery, type PagedList } from '../core/usePagedQuery';
import { useStructuralSharing } from '../core/useStructuralSharing';
import { useDeferredUnsentWork } from '../core/useUnsentWork';

/** A page-by-page list of jobs that follows live events and the outbox. */
export function useJobList(jobFilter: JobFilter): PagedList<JobSummaryView> {
  const context = useUserContext();
  const work = useDeferredUnsentWork();
  const filter = useStructuralSharing(jobFilter);
  const list = usePagedQuery<JobSummary>({
    queryKey: jobKeys.list(filter),
    path: '/jobs',
    params: filter,
  });
  const items = useMemo(() => {
    const jobs = getJobSummaryViews(context, list.items, work);
    return sortJobs(
      jobs.filter(job => matchesJobFilter(job, filter)),
      filter.order,
    );
  }, [context, list.items, work, filter]);
  return { ...list, items: useStructuralSharing(items) };
}
