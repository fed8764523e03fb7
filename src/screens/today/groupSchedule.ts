import {
  getCompanyDate,
  getEarliestOpenDate,
  isOnToday,
  type JobStatus,
  type JobSummary,
  type ZoneOffset,
} from '@spruceline/contract';
import { groupBy, partition } from 'es-toolkit';

const STATUS_ORDER: JobStatus[] = [
  'in_progress',
  'scheduled',
  'completed',
  'cancelled',
];

interface Schedule<Job> {
  todayJobs: Job[];
  upcomingDays: [date: string, jobs: Job[]][];
}

/** `jobs` must be sorted by date and start time. */
export function groupSchedule<
  Job extends Pick<JobSummary, 'date' | 'status' | 'finishedAt'>,
>(
  jobs: readonly Job[],
  now: number,
  zoneOffsets: readonly ZoneOffset[],
): Schedule<Job> {
  const today = getCompanyDate(now, zoneOffsets);
  const earliestOpenDate = getEarliestOpenDate(now, zoneOffsets);
  // Without this, a night job would disappear at the moment it is finished.
  const wasFinishedTonight = ({ date, finishedAt }: Job): boolean =>
    date === earliestOpenDate &&
    finishedAt !== null &&
    getCompanyDate(finishedAt, zoneOffsets) === today;
  const [todayJobs, otherJobs] = partition(
    jobs,
    job => isOnToday(job, now, zoneOffsets) || wasFinishedTonight(job),
  );
  const upcomingJobs = otherJobs.filter(job => job.date > today);
  return {
    todayJobs: STATUS_ORDER.flatMap(status =>
      todayJobs.filter(job => job.status === status),
    ),
    upcomingDays: Object.entries(groupBy(upcomingJobs, job => job.date)),
  };
}
