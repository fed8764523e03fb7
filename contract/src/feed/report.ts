import { MINUTE_MS } from '../common/companyTime';
import type { Job } from '../jobs/records';

const LATE_THRESHOLD_MS = 2 * MINUTE_MS;

/** True when an entry should show its receive time beside its own. */
export function isReceivedLate(at: string, receivedAt: string): boolean {
  return Date.parse(receivedAt) - Date.parse(at) > LATE_THRESHOLD_MS;
}

export type ReportEntries = Pick<Job, 'tasks' | 'irregularities' | 'signature'>;

/** Returns the entries of the report as it was signed. Use `isDoneAtSignOff` on its tasks. */
export function getSignedEntries(job: ReportEntries): ReportEntries {
  return {
    tasks: job.tasks,
    irregularities: job.irregularities.filter(item => !item.afterSignOff),
    signature: job.signature?.afterSignOff ? null : job.signature,
  };
}

/** Returns the entries for "Received after sign-off", or null if there are none. */
export function getEntriesAfterSignOff(
  job: ReportEntries,
): ReportEntries | null {
  const tasks = job.tasks.filter(task => task.afterSignOff);
  const irregularities = job.irregularities.filter(item => item.afterSignOff);
  const signature = job.signature?.afterSignOff ? job.signature : null;
  return tasks.length > 0 || irregularities.length > 0 || signature !== null
    ? { tasks, irregularities, signature }
    : null;
}
