import { addDays, getWeekStart, listDates } from '@spruceline/contract';
import { countBy } from 'es-toolkit';
import type { PlannedJob } from '../../components/planning/JobStatusLine';
import type { DayCount } from '../../components/planning/WeekStrip';
import type { QueryStatus } from '../../components/ui/QueryState';
import type { JobSummaryView } from '../../data/jobs/jobTypes';
import { useAllJobs } from '../../data/planning/useAllJobs';
import { useDisplayStatus } from '../../hooks/useDisplayStatus';
import { useFormat } from '../../i18n/useFormat';
import { type JobFilters, matchesFilters } from './jobFilters';

export interface JobCalendar {
  query: QueryStatus;
  days: DayCount[];
  weekJobs: PlannedJob[];
  /** For today, includes the jobs of earlier dates that are still on Today. */
  dayJobs: PlannedJob[];
}

/** Loads the whole week of `date`, so that another day or filter needs no request. */
export function useJobCalendar(date: string, filters: JobFilters): JobCalendar {
  const { today } = useFormat();
  const getDisplayStatus = useDisplayStatus();
  const from = getWeekStart(date);
  const to = addDays(from, 6);
  const yesterday = addDays(today, -1);
  const query = useAllJobs({ from, to });
  const running = useAllJobs({ status: 'in_progress', to: yesterday });
  const unstarted = useAllJobs({
    status: 'scheduled',
    from: yesterday,
    to: yesterday,
  });

  function selectJobs(jobs: JobSummaryView[]): PlannedJob[] {
    return jobs
      .map(job => ({ ...job, displayStatus: getDisplayStatus(job) }))
      .filter(job => matchesFilters(job, filters));
  }

  const weekJobs = selectJobs(query.items);
  const earlierJobs = selectJobs(
    date === today ? [...running.items, ...unstarted.items] : [],
  );
  const countByDate = countBy(weekJobs, job => job.date);
  return {
    query,
    days: listDates(from, to).map(day => ({
      date: day,
      jobCount: countByDate[day] ?? 0,
    })),
    weekJobs,
    dayJobs: [
      ...earlierJobs.filter(job => job.displayStatus !== 'no_report'),
      ...weekJobs.filter(job => job.date === date),
    ],
  };
}
