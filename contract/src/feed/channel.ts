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
