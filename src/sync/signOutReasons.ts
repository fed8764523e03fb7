import { isRefusal, type ApiError, type ErrorCode } from '../api/ApiError';

export type SignOutReason = 'expired' | 'account_deactivated' | 'access_paused';

/** Returns why an error with `code` ends the session, or null if it does not. */
export function getSignOutReason(code: ErrorCode): SignOutReason | null {
  if (code === 'account_deactivated' || code === 'access_paused') {
    return code;
  }
  return code === 'unauthenticated' ? 'expired' : null;
}

/** An ended session pauses the outbox; any other refusal fails the write. */
export function isWriteRefusal(error: unknown): error is ApiError {
  return isRefusal(error) && getSignOutReason(error.code) === null;
}
