import { LIMITS } from '@spruceline/contract';
import type { JobFilter } from '../../sync/jobs/jobKeys';
import { useLoadAllPages } from '../core/useLoadAllPages';
import type { PagedList } from '../core/usePagedQuery';
import type { JobSummaryView } from '../jobs/jobTypes';
import { useJobList } from '../jobs/useJobList';

/** Earliest first. Shows the first page while it loads the others. */
export function useAllJobs(filter: JobFilter): PagedList<JobSummaryView> {
  const list = useJobList({ ...filter, order: 'asc', limit: LIMITS.pageSize });
  useLoadAllPages(list);
  return { ...list, isLoading: list.isLoading || list.hasMore };
}
