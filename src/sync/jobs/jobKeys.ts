import type { JobQuery } from '@spruceline/contract';

export type JobFilter = Partial<Omit<JobQuery, 'cursor' | 'details'>>;

export const jobKeys = {
  all: ['jobs'] as const,
  details: ['jobs', 'detail'] as const,
  /** Holds a Job, or null when the user may not read it. */
  detail: (jobId: string) => ['jobs', 'detail', jobId] as const,
  lists: ['jobs', 'list'] as const,
  /** Holds pages of JobSummary. */
  list: (filter: JobFilter) => ['jobs', 'list', filter] as const,
  /** Holds the JobSummary of each job that a cleaner's phone keeps ready. */
  schedule: ['jobs', 'schedule'] as const,
};
