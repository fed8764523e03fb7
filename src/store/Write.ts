import type { UploadKind } from '@spruceline/contract';
import type { QueryKey } from '@tanstack/react-query';
import type { ErrorCode } from '../api/ApiError';
import type { QueueItem } from './PersistentQueue';

/** How a write changes a record on screen until the server's copy has it. */
export type Preview = { collection: string; id: string } & (
  { action: 'create' | 'update'; fields: object } | { action: 'delete' }
);

/** The text of a row in Sync status. */
export interface WriteSummary {
  /** The record's name, for example a site or a customer. */
  subject: string;
  /** What changed, in the user's language, for example "Contact added". */
  detail?: string;
}

/** An image that is uploaded after the write that announces it. */
export interface Attachment {
  kind: UploadKind;
  /** The id of the signature or irregularity. */
  targetId: string;
  /** A file name in the device's FileStore. */
  localPath: string;
}

/** Plain JSON, so that a write can be sent without its feature's code. */
export interface NewWrite {
  /** `<record>.<action>`, for example `customer.update`. */
  kind: string;
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  /** The writes of one record are sent in order. */
  recordId: string;
  /** The changed part of the record, such as a customer's site. A refusal blocks only that part. */
  partId?: string;
  /** Ids of other records whose earlier writes must be applied first. */
  dependsOn?: string[];
  summary: WriteSummary;
  previews?: Preview[];
  /** The type of the reply, if the job cache stores it. */
  reply?: 'job' | 'irregularity';
  /** Key prefixes of the queries that are refetched before `previews` end. */
  invalidates?: QueryKey[];
  attachment?: Attachment;
  /** Epoch milliseconds until which the write waits for a location fix. */
  heldUntil?: number;
}

export interface WriteFailure {
  code: ErrorCode;
  /** Whether later writes of the record wait for this one. */
  isBlocking: boolean;
}

/** `id` is the `Idempotency-Key`, or the `writeId` of a task change. */
export interface Write extends NewWrite, QueueItem {
  createdAt: string;
  failure?: WriteFailure;
  /** Applied by the server, but not in the stored cache yet. In memory only. */
  isConfirmed?: boolean;
}
