import { LIMITS } from '@spruceline/contract';
import { useEffect } from 'react';
import type { JobFilter } from '../../sync/jobs/jobKeys';
import type { PagedList } from '../core/usePagedQuery';
import type { JobSummaryView } from '../jobs/jobTypes';
import { useJobList } from '../jobs/useJobList';

/** Earliest first. Shows the first page while it loads the others. */
export function useAllJobs(filter: JobFilter): PagedList<JobSummaryView> {
  const list = useJobList({ ...filter, order: 'asc', limit: LIMITS.pageSize });
  const { hasMore, error, items, loadMore } = list;
  useEffect(() => {
    if (hasMore && !error) {
      loadMore();
    }
  }, [hasMore, error, items, loadMore]);
  return { ...list, isLoading: list.isLoading || hasMore };
}
