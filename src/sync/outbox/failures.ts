import type { ErrorCode } from '../../api/ApiError';
import type { PendingUpload } from '../../store/PendingUpload';
import type { Write, WriteFailure } from '../../store/Write';
import { isJobWrite } from '../jobs/jobWrites';

/** These refuse all work on a job until an admin removes the cause. */
const JOB_ACCESS_CODES: readonly ErrorCode[] = [
  'job_cancelled',
  'not_found',
  'forbidden',
  'subscription_inactive',
];

function createsRecord({ method, body = {} }: Write): boolean {
  return method === 'POST' && 'id' in body;
}

/**
 * Later writes wait only if they need the refused one. Otherwise a refused
 * deletion would hold up the deactivation that replaces it.
 */
export function createFailure(write: Write, code: ErrorCode): WriteFailure {
  const isBlocking = isJobWrite(write)
    ? JOB_ACCESS_CODES.includes(code)
    : createsRecord(write) || code === 'subscription_inactive';
  return { code, isBlocking };
}

/** For one change of an accepted request, `not_found` names a removed task. */
export function createTaskFailure(write: Write, code: ErrorCode): WriteFailure {
  return code === 'not_found'
    ? { code, isBlocking: false }
    : createFailure(write, code);
}

export function lacksJobAccess({ failure }: PendingUpload): boolean {
  return failure !== undefined && JOB_ACCESS_CODES.includes(failure.code);
}

export function isWaitingForAdmin(write: Write): boolean {
  return write.failure?.isBlocking === true && isJobWrite(write);
}

/** An admin's refused edit is not retried unasked: it could apply days later. */
export function isRetriedAutomatically(write: Write): boolean {
  return (
    isWaitingForAdmin(write) || write.failure?.code === 'subscription_inactive'
  );
}
