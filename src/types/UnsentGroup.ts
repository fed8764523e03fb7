import type { IrregularityCategory } from '@spruceline/contract';
import type { ErrorCode } from '../api/ApiError';

/** One write or upload, or several task changes of one kind and state. */
export interface UnsentRow {
  id: string;
  kind:
    | 'start'
    | 'taskDone'
    | 'taskNotDone'
    | 'irregularity'
    | 'signOff'
    | 'skip'
    | 'photo'
    | 'signature'
    | 'change';
  count: number;
  /** Task labels, a description, a signer's name or a write's summary. */
  details: string[];
  category?: IrregularityCategory;
  createdAt: string;
  /** `blocked`: it waits for a failed write. */
  state: 'waiting' | 'blocked' | 'failed';
  failure?: { code: ErrorCode; isBlocking?: boolean };
  /** Set for an upload. */
  tries?: number;
}

/** What is unsent of one job or other record. */
export interface UnsentGroup {
  recordId: string;
  subject: string;
  rows: UnsentRow[];
  failedIds: string[];
  /** The failed items, and the work that is refused for the same cause. */
  discardIds: string[];
  /** Whether admins have been told of this failed work on a job. */
  isReported: boolean;
  /** Whether the work is sent by itself once an admin has removed the cause. */
  isWaitingForAdmin: boolean;
}
