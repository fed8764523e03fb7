import * as z from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  notesSchema,
} from '../common/fields';
import { pageQuerySchema } from '../common/pagination';
import { MAX_UNSYNCED_ENTRIES } from './limits';

/** One action that a failed write, or a write queued behind it, holds. */
const unsyncedEntrySchema = z.object({
  type: z.enum([
    'start',
    'task_done',
    'task_undone',
    'irregularity',
    'signature',
    'skip',
    'edit',
  ]),
  at: instantSchema,
  /** Lets the server fill in an empty `text`. */
  taskId: idSchema.optional(),
  /** The task's label, description, signer's name, skip reason or record's name. */
  text: notesSchema.default(''),
});
export type UnsyncedEntry = z.infer<typeof unsyncedEntrySchema>;

/** Reporting an `id` again replaces its `code` and `entries`. */
export const reportSyncProblemSchema = z.object({
  /** The id of the failed write, or the `targetId` of the failed upload. */
  id: idSchema,
  kind: z.enum(['write', 'signature', 'photo']),
  /** The job whose recorded work the write holds. */
  jobId: idSchema.nullish(),
  /** The problem code of the refusal, or the device's own. */
  code: createTextSchema(100).min(1),
  entries: z.array(unsyncedEntrySchema).max(MAX_UNSYNCED_ENTRIES).default([]),
});
export type ReportSyncProblem = z.infer<typeof reportSyncProblemSchema>;

export const syncProblemSchema = z.object({
  id: idSchema,
  kind: reportSyncProblemSchema.shape.kind,
  /** `image_missing` for an image that has not arrived within 24 hours. */
  code: z.string(),
  entries: z.array(unsyncedEntrySchema),
  userId: idSchema,
  userName: z.string(),
  reportedAt: instantSchema,
  /** A dismissed problem leaves "Needs attention" and stays on its job. */
  dismissed: z.boolean(),
  job: z
    .object({
      id: idSchema,
      date: dateSchema,
      siteName: z.string(),
      customerName: z.string(),
      workerIds: z.array(idSchema),
    })
    .nullable(),
  /** The next step, from the current state. `retry_on_device` once the cause is gone. */
  remedy: z.enum([
    'reinstate_job',
    'assign_worker',
    'reactivate_worker',
    'renew_subscription',
    'retry_on_device',
    'none',
  ]),
});
export type SyncProblem = z.infer<typeof syncProblemSchema>;

export const syncProblemQuerySchema = pageQuerySchema.extend({
  jobId: idSchema.optional(),
  dismissed: z.stringbool().optional(),
});
export type SyncProblemQuery = z.infer<typeof syncProblemQuerySchema>;
