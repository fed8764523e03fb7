import {
  addDays,
  getCompanyDate,
  HOUR_MS,
  type FeedEvent,
  type Job,
  type JobSummary,
  type ZoneOffset,
} from '@spruceline/contract';
import {
  QueryObserver,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { differenceBy, partition, unionBy } from 'es-toolkit';
import { fetchAllItems } from '../../api/fetchAllItems';
import type { Unsubscribe } from '../../device/Device';
import { BackgroundTask } from '../BackgroundTask';
import { refreshQueries, findQueries } from '../cache/queryUpdates';
import type { LiveFeed } from '../live/LiveFeed';
import type { UserContext } from '../UserContext';
import { jobKeys, type JobFilter } from './jobKeys';
import { matchesJobFilter, toJobSummary } from './jobLists';

const DAYS_AHEAD = 7;

/** The range starts yesterday because a night shift stays on Today until 06:00. */
function getScheduleFilters(
  zoneOffsets: readonly ZoneOffset[],
): [dateFilter: JobFilter, runningFilter: JobFilter] {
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

/**
 * Drops the cached jobs that are neither in `jobs` nor on screen. One with
 * unsent work is refetched instead, which drops it only if access has ended.
 */
function removeOtherJobs(
  { outbox, queryClient }: UserContext,
  jobs: readonly Job[],
): void {
  const scheduledIds = new Set<unknown>(jobs.map(job => job.id));
  const unsentIds = new Set<unknown>(
    outbox.getItems().map(write => write.recordId),
  );
  const queryCache = queryClient.getQueryCache();
  const [unsentJobs, unusedJobs] = partition(
    queryCache.findAll({
      queryKey: jobKeys.details,
      type: 'inactive',
      predicate: ({ queryKey }) => !scheduledIds.has(queryKey.at(-1)),
    }),
    ({ queryKey }) => unsentIds.has(queryKey.at(-1)),
  );
  unusedJobs.forEach(query => queryCache.remove(query));
  void refreshQueries(unsentJobs);
}

async function fetchSchedule(context: UserContext): Promise<JobSummary[]> {
  const { zoneOffsets } = context.session.getState().company;
  const [dateFilter, runningFilter] = getScheduleFilters(zoneOffsets);
  const fetchDetails = (filter: JobFilter): Promise<Job[]> =>
    fetchAllItems(context.api, '/jobs', { ...filter, details: true });
  // A running job is usually within the dates, and its tasks are downloaded once.
  const [datedJobs, runningJobs] = await Promise.all([
    fetchDetails(dateFilter),
    fetchAllItems<JobSummary>(context.api, '/jobs', runningFilter),
  ]);
  const isComplete =
    differenceBy(runningJobs, datedJobs, job => job.id).length === 0;
  const jobs = isComplete
    ? datedJobs
    : unionBy(datedJobs, await fetchDetails(runningFilter), job => job.id);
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

/** A site's access notes are on all of a cleaner's jobs there, or on none. */
function mayChangeSiteAccess(event: FeedEvent): boolean {
  return (
    event.type === 'job_removed' ||
    (event.type === 'job_changed' &&
      ['edited', 'cancelled', 'reinstated'].includes(event.change))
  );
}

/** Keeps a cleaner's jobs cached with their tasks, whichever screen is open. */
export function startSchedulePrefetch(
  context: UserContext,
  liveFeed: LiveFeed,
): Unsubscribe[] {
  const { queryClient, jobCache, session } = context;
  const observer = new QueryObserver(queryClient, {
    ...getScheduleOptions(context),
    refetchInterval: HOUR_MS,
  });
  const refreshTask = new BackgroundTask(async () => {
    const queries = findQueries(queryClient, [jobKeys.schedule]);
    if (!(await refreshQueries(queries))) {
      throw new Error('The schedule could not be refetched');
    }
  });
  return [
    () => refreshTask.stop(),
    liveFeed.subscribe(events => {
      if (events.some(mayChangeSiteAccess)) {
        refreshTask.schedule();
      }
    }),
    observer.subscribe(({ data = [] }) => {
      const { zoneOffsets } = session.getState().company;
      // A job that an event added to the schedule has no tasks yet.
      for (const { id } of selectScheduledJobs(data, zoneOffsets)) {
        if (jobCache.getJob(id) === undefined) {
          void queryClient.prefetchQuery({ queryKey: jobKeys.detail(id) });
        }
      }
    }),
  ];
}
