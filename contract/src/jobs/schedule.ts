import {
  addDays,
  getCompanyDate,
  toCompanyTime,
  type ZoneOffset,
} from '../common/companyTime';
import type { JobSummary } from './records';

const NIGHT_SHIFT_END_HOUR = 6;

type DatedJob = Pick<JobSummary, 'date' | 'status'>;

/** The earliest date whose unstarted jobs are on Today: yesterday until 06:00. */
export function getEarliestOpenDate(
  now: number,
  zoneOffsets: readonly ZoneOffset[],
): string {
  const today = getCompanyDate(now, zoneOffsets);
  const hour = toCompanyTime(now, zoneOffsets).getUTCHours();
  return hour < NIGHT_SHIFT_END_HOUR ? addDays(today, -1) : today;
}

export function isOnToday(
  job: DatedJob,
  now: number,
  zoneOffsets: readonly ZoneOffset[],
): boolean {
  const today = getCompanyDate(now, zoneOffsets);
  if (job.status === 'scheduled') {
    return (
      job.date >= getEarliestOpenDate(now, zoneOffsets) && job.date <= today
    );
  }
  return job.status === 'in_progress' || job.date === today;
}

/** True for a scheduled job that has left Today: "No report received". */
export function isReportMissing(
  job: DatedJob,
  now: number,
  zoneOffsets: readonly ZoneOffset[],
): boolean {
  return (
    job.status === 'scheduled' &&
    job.date < getEarliestOpenDate(now, zoneOffsets)
  );
}
