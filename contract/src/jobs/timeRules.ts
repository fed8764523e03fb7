import {
  countDaysBetween,
  getCompanyDate,
  HOUR_MS,
  MINUTE_MS,
  type ZoneOffset,
} from '../common/companyTime';
import type { JobSummary, TimeFlag } from './records';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_DAYS_FROM_JOB_DATE = 7;
const MAX_DURATION_MS = 16 * HOUR_MS;

/** Rounds once to the nearest minute. A negative duration counts as 0. */
export function getJobMinutes(startedAt: string, finishedAt: string): number {
  const durationMs = Date.parse(finishedAt) - Date.parse(startedAt);
  return Math.max(0, Math.round(durationMs / MINUTE_MS));
}

export function getStampFlags(
  stamp: { at: string; receivedAt: string },
  jobDate: string,
  zoneOffsets: readonly ZoneOffset[],
): TimeFlag[] {
  const flags: TimeFlag[] = [];
  if (Date.parse(stamp.at) - Date.parse(stamp.receivedAt) > MAX_CLOCK_SKEW_MS) {
    flags.push('clock_ahead');
  }
  const dayCount = countDaysBetween(
    jobDate,
    getCompanyDate(stamp.at, zoneOffsets),
  );
  if (Math.abs(dayCount) > MAX_DAYS_FROM_JOB_DATE) {
    flags.push('far_from_date');
  }
  return flags;
}

export function getDurationFlags(
  startedAt: string,
  finishedAt: string,
): TimeFlag[] {
  const durationMs = Date.parse(finishedAt) - Date.parse(startedAt);
  if (durationMs < 0) {
    return ['negative_duration'];
  }
  return durationMs > MAX_DURATION_MS ? ['too_long'] : [];
}

type TimeMark = Pick<JobSummary, 'timeFlags' | 'timeNote'>;

/** Returns the patch that adds `flags`. A new flag revokes an earlier dismissal. */
export function addTimeFlags(
  job: TimeMark,
  flags: readonly TimeFlag[],
): TimeMark {
  const currentFlags = job.timeFlags ?? [];
  const timeFlags = [...new Set([...currentFlags, ...flags])];
  return timeFlags.length > currentFlags.length
    ? { timeFlags, timeNote: null }
    : {};
}

export function needsTimeCheck(job: TimeMark): boolean {
  return (job.timeFlags ?? []).length > 0 && !job.timeNote;
}

/** Returns the job's `lastEntryAt` after an entry stamped `at`. */
export function getLastEntryAt(
  job: Pick<JobSummary, 'lastEntryAt'>,
  at: string,
): string {
  return job.lastEntryAt !== null && job.lastEntryAt > at
    ? job.lastEntryAt
    : at;
}
