export const FEED_EVENT_TYPES = [
  'job_started',
  'task_done',
  'task_undone',
  'irregularity_created',
  'irregularity_resolved',
  'job_completed',
  'job_changed',
  'job_removed',
] as const;
export type FeedEventType = (typeof FEED_EVENT_TYPES)[number];

export function getJobsTopic(companyId: string): string {
  return `jobs:${companyId}`;
}

/** The WebSocket close codes that the server sends. */
export const SOCKET_CLOSE_CODES = {
  malformedFrame: 1007,
  accessEnded: 1008,
  serverRestart: 1012,
  databaseUnavailable: 1013,
} as const;
