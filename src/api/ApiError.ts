import type { Problem, ProblemCode } from '@spruceline/contract';
import { StorageFullError } from '../types/StorageFullError';

type NetworkErrorCode = 'offline' | 'timeout';

export type ErrorCode =
  ProblemCode | NetworkErrorCode | 'storage_full' | 'file_missing' | 'unknown';

/**
 * `problem`: the server refused the request. `retryable`: it may accept the
 * same request later. `offline`: no response of the API arrived.
 */
type ApiErrorKind = 'problem' | 'retryable' | 'offline';

function getKind(reason: Problem | NetworkErrorCode): ApiErrorKind {
  if (typeof reason === 'string') {
    return reason === 'timeout' ? 'retryable' : 'offline';
  }
  const { status } = reason;
  return status >= 500 || status === 408 || status === 429
    ? 'retryable'
    : 'problem';
}

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly code: ProblemCode | NetworkErrorCode;
  readonly problem: Problem | null;

  constructor(reason: Problem | NetworkErrorCode) {
    const isProblem = typeof reason !== 'string';
    super(isProblem ? reason.detail : `No response from the API: ${reason}`);
    this.name = 'ApiError';
    this.kind = getKind(reason);
    this.code = isProblem ? reason.code : reason;
    this.problem = isProblem ? reason : null;
  }
}

/** True when the server refused the request, so that repeating it is useless. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.kind === 'problem';
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError || error instanceof StorageFullError
    ? error.code
    : 'unknown';
}
