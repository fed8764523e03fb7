import {
  needsTimeCheck,
  type Job,
  type JobSummary,
  type Page,
} from '@spruceline/contract';
import type { InfiniteData } from '@tanstack/react-query';
import type { JobFilter } from './jobKeys';

export type JobPages = InfiniteData<Page<JobSummary>>;

export function toJobSummary(job: Job): JobSummary {
  const { tasks, irregularities, signature, accessNotes, contact, ...summary } =
    job;
  return summary;
}

function matchesStatus(job: JobSummary, status: JobFilter['status']): boolean {
  return status === 'pending'
    ? job.status === 'scheduled' || job.status === 'in_progress'
    : job.status === status;
}

export function matchesJobFilter(job: JobSummary, filter: JobFilter): boolean {
  const { from, to, status, workerId, invoiced, checkTimes } = filter;
  // The type makes a new filter of `GET /jobs` a compile error here.
  const matches: Record<
    Exclude<keyof JobFilter, 'limit' | 'order'>,
    boolean
  > = {
    from: !from || job.date >= from,
    to: !to || job.date <= to,
    status: !status || matchesStatus(job, status),
    customerId: !filter.customerId || job.customerId === filter.customerId,
    siteId: !filter.siteId || job.siteId === filter.siteId,
    repeatId: !filter.repeatId || job.repeatId === filter.repeatId,
    workerId: !workerId || job.workerIds.includes(workerId),
    invoiced: invoiced === undefined || Boolean(job.invoiced) === invoiced,
    checkTimes: checkTimes === undefined || needsTimeCheck(job) === checkTimes,
  };
  return Object.values(matches).every(Boolean);
}

function getSortKey({ date, startTime, id }: JobSummary): string {
  return `${date} ${startTime ?? '24:00'} ${id}`;
}

/** Returns a copy of `jobs` in the order of `GET /jobs`. */
export function sortJobs<Item extends JobSummary>(
  jobs: readonly Item[],
  order: JobFilter['order'] = 'desc',
): Item[] {
  const direction = order === 'asc' ? 1 : -1;
  return [...jobs].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -direction : direction,
  );
}

/** Adds, replaces or removes `job`, unless `jobs` has a higher revision. */
export function mergeIntoJobs(
  jobs: JobSummary[],
  job: JobSummary,
  isMember: boolean,
): JobSummary[] {
  const current = jobs.find(({ id }) => id === job.id);
  if (current ? current.revision > job.revision : !isMember) {
    return jobs;
  }
  const otherJobs = jobs.filter(({ id }) => id !== job.id);
  return isMember ? [...otherJobs, job] : otherJobs;
}

export function updateJobPages(
  data: JobPages,
  update: (jobs: JobSummary[], pageIndex: number) => JobSummary[],
): JobPages {
  const pages = data.pages.map((page, pageIndex) => {
    const items = update(page.items, pageIndex);
    return items === page.items ? page : { ...page, items };
  });
  const isChanged = pages.some((page, index) => page !== data.pages[index]);
  return isChanged ? { ...data, pages } : data;
}

/** Pages are unsorted after a merge; readers call `sortJobs`. */
export function mergeIntoJobPages(
  data: JobPages,
  job: JobSummary,
  filter: JobFilter,
): JobPages {
  const isMember = matchesJobFilter(job, filter);
  const loadedJobs = data.pages.flatMap(page => page.items);
  if (loadedJobs.some(({ id }) => id === job.id)) {
    return updateJobPages(data, jobs =>
      mergeIntoJobs(
        jobs,
        job,
        isMember && jobs.some(({ id }) => id === job.id),
      ),
    );
  }
  const isOnUnloadedPage =
    data.pages.at(-1)?.nextCursor !== null &&
    sortJobs([...loadedJobs, job], filter.order).at(-1) === job;
  return isMember && !isOnUnloadedPage
    ? updateJobPages(data, (jobs, index) =>
        index === 0 ? [...jobs, job] : jobs,
      )
    : data;
}
