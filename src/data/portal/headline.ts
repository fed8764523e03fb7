import {
  countDaysBetween,
  getCompanyDate,
  HOUR_MS,
  toCompanyTime,
  type JobSummary,
  type LiveOverview,
  type ZoneOffset,
} from '@spruceline/contract';

/** A job that nobody finished must not read as "being cleaned now" for days. */
const MAX_SILENCE_MS = 2 * HOUR_MS;
const NIGHT_START_HOUR = 17;
const NIGHT_END_HOUR = 5;

export interface Headline {
  kind:
    | 'running'
    | 'quiet'
    | 'missed'
    | 'today'
    | 'lastNight'
    | 'yesterday'
    | 'earlier'
    | 'nextToday'
    | 'nextTomorrow'
    | 'nextLater';
  job: JobSummary;
  siteCount?: number;
}

function classifyFinish(
  finishedAt: string,
  today: string,
  zoneOffsets: readonly ZoneOffset[],
): Headline['kind'] {
  const hour = toCompanyTime(finishedAt, zoneOffsets).getUTCHours();
  const dayCount = countDaysBetween(
    getCompanyDate(finishedAt, zoneOffsets),
    today,
  );
  if (dayCount === 0) {
    return hour < NIGHT_END_HOUR ? 'lastNight' : 'today';
  }
  if (dayCount === 1) {
    return hour >= NIGHT_START_HOUR ? 'lastNight' : 'yesterday';
  }
  return 'earlier';
}

function classifyNextVisit(date: string, today: string): Headline['kind'] {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= 0) {
    return 'nextToday';
  }
  return dayCount === 1 ? 'nextTomorrow' : 'nextLater';
}

/** Picks the fact that best answers "what is happening?". Null without any job. */
export function selectHeadline(
  { running, completed, pending, lastMissed }: LiveOverview,
  now: number,
  zoneOffsets: readonly ZoneOffset[],
): Headline | null {
  const today = getCompanyDate(now, zoneOffsets);
  const activeJobs = running.filter(
    job =>
      !job.lastEntryAt || now - Date.parse(job.lastEntryAt) < MAX_SILENCE_MS,
  );
  if (activeJobs[0]) {
    return {
      kind: 'running',
      job: activeJobs[0],
      siteCount: new Set(activeJobs.map(job => job.siteId)).size,
    };
  }

  const [latestJob] = completed;
  const latestDate = latestJob?.date ?? '';
  const quietJob = running.find(job => job.date >= latestDate);
  if (quietJob) {
    return { kind: 'quiet', job: quietJob };
  }
  if (lastMissed && lastMissed.date >= latestDate) {
    return { kind: 'missed', job: lastMissed };
  }

  const result = latestJob?.finishedAt
    ? {
        kind: classifyFinish(latestJob.finishedAt, today, zoneOffsets),
        job: latestJob,
      }
    : null;
  const [nextJob] = pending;
  return nextJob && (!result || result.kind === 'earlier')
    ? { kind: classifyNextVisit(nextJob.date, today), job: nextJob }
    : result;
}
