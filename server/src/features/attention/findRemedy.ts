import type { JobStatus, SyncProblem } from '@spruceline/contract';

/** The current state of what a failed write or upload depends on. */
export interface ProblemContext extends Pick<SyncProblem, 'kind' | 'code'> {
  jobStatus: JobStatus | null;
  isAssigned: boolean;
  isUserActive: boolean;
  isSubscriptionActive: boolean;
  hasRemovedTask: boolean;
}

const REVERSIBLE_WRITE_CODES = ['job_cancelled', 'not_found', 'forbidden'];
const PERMANENT_UPLOAD_CODES = [
  'file_missing',
  'invalid_image',
  'image_too_large',
];

export function findRemedy(context: ProblemContext): SyncProblem['remedy'] {
  const { kind, code, jobStatus } = context;
  if (kind !== 'write' && PERMANENT_UPLOAD_CODES.includes(code)) {
    return 'none';
  }
  if (
    jobStatus === 'completed' &&
    (!context.isAssigned || code === 'job_completed')
  ) {
    return 'none';
  }
  if (!context.isUserActive) {
    return 'reactivate_worker';
  }
  if (jobStatus === 'cancelled' && (kind === 'write' || !context.isAssigned)) {
    return 'reinstate_job';
  }
  if (jobStatus !== null && !context.isAssigned) {
    return 'assign_worker';
  }
  if (code === 'subscription_inactive') {
    return context.isSubscriptionActive
      ? 'retry_on_device'
      : 'renew_subscription';
  }
  const isCauseReverted =
    jobStatus !== null &&
    REVERSIBLE_WRITE_CODES.includes(code) &&
    !context.hasRemovedTask;
  return kind !== 'write' || isCauseReverted ? 'retry_on_device' : 'none';
}
