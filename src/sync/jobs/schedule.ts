import {
  addDays,
  getCompanyDate,
  HOUR_MS,
  LIMITS,
  type Job,
  type JobSummary,
  type Page,
  type ZoneOffset,
} from '@spruceline/contract';
import {
  QueryObserver,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import type { ApiClient } from '../../api/ApiClient';
import type { Unsubscribe } from '../../device/Device';
import type { UserContext } from '../UserContext';
import { jobKeys, type JobFilter } from './jobKeys';
import { matchesJobFilter, toJobSummary } from './jobLists';

const DAYS_AHEAD = 7;

/** The range starts yesterday because a night shift stays on Today until 06:00. */
function getScheduleFilters(zoneOffsets: readonly ZoneOffset[]): JobFilter[] {
  const today = getCompanyDate(Date.now(), zoneOffsets);
  return [
    { from: addDays(today, -1), to: addDays(today, DAYS_AHEAD) },
    { status: 'in_progress' },
  ];
}

export function selectScheduledJobs<Item extends JobSummary>(
  jobs: readonly Item[],
  zoneOffsets: readonly ZoneOffset[],
): Item[] {
  const filters = getScheduleFilters(zoneOffsets);
  return jobs.filter(job =>
    filters.some(filter => matchesJobFilter(job, filter)),
  );
}

async function fetchAllJobs(api: ApiClient, filter: JobFilter): Promise<Job[]> {
  const jobs: Job[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Job> = await api.get('/jobs', {
      ...filter,
      details: true,
      limit: LIMITS.pageSize,
      cursor,
    });
    jobs.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return jobs;
}

/** Drops the jobs that are neither in `jobs`, on screen nor in the outbox. */
function removeOtherJobs(context: UserContext, jobs: readonly Job[]): void {
  const keptIds = new Set<unknown>([
    ...jobs.map(job => job.id),
    ...context.outbox.getItems().map(write => write.recordId),
  ]);
  context.queryClient.removeQueries({
    queryKey: jobKeys.details,
    type: 'inactive',
    fetchStatus: 'idle',
    predicate: ({ queryKey }) => !keptIds.has(queryKey.at(-1)),
  });
}

async function fetchSchedule(context: UserContext): Promise<JobSummary[]> {
  const { zoneOffsets } = context.session.getState().company;
  const results = await Promise.all(
    getScheduleFilters(zoneOffsets).map(filter =>
      fetchAllJobs(context.api, filter),
    ),
  );
  const jobs = uniqBy(results.flat(), job => job.id);
  jobs.forEach(job => context.jobCache.storeJob(job));
  removeOtherJobs(context, jobs);
  return jobs.map(toJobSummary);
}

export function getScheduleOptions(
  context: UserContext,
): QueryObserverOptions<JobSummary[]> {
  return {
    queryKey: jobKeys.schedule,
    queryFn: () => fetchSchedule(context),
    gcTime: Infinity,
  };
}

/** Keeps a cleaner's jobs cached with their tasks, whichever screen is open. */
export function keepScheduleReady(context: UserContext): Unsubscribe {
  const { queryClient, jobCache, session } = context;
  const observer = new QueryObserver(queryClient, {
    ...getScheduleOptions(context),
    refetchInterval: HOUR_MS,
  });
  return observer.subscribe(({ data = [] }) => {
    const { zoneOffsets } = session.getState().company;
    // A job that an event added to the schedule has no tasks yet.
    for (const { id } of selectScheduledJobs(data, zoneOffsets)) {
      if (jobCache.getJob(id) === undefined) {
        void queryClient.prefetchQuery({ queryKey: jobKeys.detail(id) });
      }
    }
  });
}
