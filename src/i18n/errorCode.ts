import type { ProblemCode } from '@spruceline/contract';

export type ErrorCode =
  | ProblemCode
  | 'offline'
  | 'timeout'
  | 'storage_full'
  | 'file_missing'
  | 'unknown';

export function getErrorCode(error: unknown): ErrorCode {
  return (error as { code?: ErrorCode } | null)?.code ?? 'unknown';
}
