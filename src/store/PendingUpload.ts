import type { ErrorCode } from '../api/ApiError';
import type { QueueItem } from './PersistentQueue';
import type { Attachment, WriteSummary } from './Write';

/** An image whose record is on the server. `id` equals `targetId`. */
export interface PendingUpload extends Attachment, QueueItem {
  jobId: string;
  summary: WriteSummary;
  createdAt: string;
  /** Attempts that reached the server, or timed out while it was reachable. */
  tries: number;
  failure?: { code: ErrorCode };
  /** Whether the server has a sync problem for this upload. */
  isReported?: boolean;
}
