import type { ErrorCode } from '../api/ApiError';
import type { QueueItem } from './PersistentQueue';

/** A sync problem that the server has, or is about to get, for one record. */
export interface ProblemReport extends QueueItem {
  recordId: string;
  code: ErrorCode;
  /** The problem is withdrawn once all of these have been applied. */
  writeIds: string[];
  isSent: boolean;
}
