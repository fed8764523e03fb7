export const officeKeys = {
  all: ['office'],
  dashboard: ['office', 'dashboard'],
  attention: ['office', 'attention'],
  irregularities: (filter: object) => ['office', 'irregularities', filter],
  irregularity: (id: string) => ['office', 'irregularity', id],
  jobProblems: (jobId: string) => ['office', 'problems', jobId],
  minutes: (filter: object) => ['office', 'minutes', filter],
};

/** Covers what changes without an event: the day, and a phone's failure reports. */
export const POLL_INTERVAL_MS = 60_000;
