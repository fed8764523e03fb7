import * as z from 'zod';
import { idSchema, instantSchema } from '../common/fields';
import { pageQuerySchema } from '../common/pagination';
import {
  irregularitySchema,
  jobSummarySchema,
  signatureSchema,
  taskEntrySchema,
} from '../jobs/records';
import { FEED_EVENT_TYPES } from './channel';

const eventHeaderSchema = z.object({
  /** Rises within a company. A viewer sees gaps where events are hidden. */
  seq: z.number(),
  /** Device time of the entry. */
  at: instantSchema,
  receivedAt: instantSchema,
  jobId: idSchema,
});

const jobEventHeaderSchema = eventHeaderSchema.extend({
  /** The job's revision after this event. */
  revision: z.number(),
  customerId: idSchema,
  siteId: idSchema,
  siteName: z.string(),
  /** Null for changes made by the server itself. */
  actorName: z.string().nullable(),
});

const taskEventSchema = jobEventHeaderSchema.extend({
  /** `task_undone` also reports a changed `notDoneReason`. */
  type: z.enum(['task_done', 'task_undone']),
  taskId: idSchema,
  task: taskEntrySchema,
  // Progress of the job and of the task's area after this event.
  doneCount: z.number(),
  taskCount: z.number(),
  areaDoneCount: z.number(),
  areaTaskCount: z.number(),
});
export type TaskEvent = z.infer<typeof taskEventSchema>;

const irregularityEventSchema = jobEventHeaderSchema.extend({
  type: z.enum(['irregularity_created', 'irregularity_resolved']),
  irregularity: irregularitySchema,
});

export const feedEventSchema = z.discriminatedUnion('type', [
  taskEventSchema,
  irregularityEventSchema,
  jobEventHeaderSchema.extend({
    type: z.literal('job_started'),
    job: jobSummarySchema,
  }),
  jobEventHeaderSchema.extend({
    type: z.literal('job_completed'),
    job: jobSummarySchema,
    signature: signatureSchema.nullable(),
  }),
  jobEventHeaderSchema.extend({
    /** A client that holds the job's details refetches them. */
    type: z.literal('job_changed'),
    /** `internal` changes, such as `invoiced`, are sent to admins only. */
    change: z.enum([
      'planned',
      'edited',
      'cancelled',
      'reinstated',
      'image',
      'address',
      'signature',
      'internal',
    ]),
    job: jobSummarySchema,
  }),
  eventHeaderSchema.extend({ type: z.literal('job_removed') }),
]);
export type FeedEvent = z.infer<typeof feedEventSchema>;

export const feedQuerySchema = pageQuerySchema
  .extend({
    /** Selects events with a higher `seq`, oldest first. */
    after: z.coerce.number().int().min(0).optional(),
    /** Selects events with a lower `seq`. */
    before: z.coerce.number().int().min(0).optional(),
    siteId: idSchema.optional(),
    /** Comma-separated event types. */
    types: z
      .string()
      .transform(value => value.split(','))
      .pipe(z.array(z.enum(FEED_EVENT_TYPES)))
      .optional(),
  })
  .refine(({ after = 0, before = Infinity }) => after <= before, {
    path: ['before'],
    error: 'Must not be lower than `after`',
    params: { code: 'backwards_range' },
  });
export type FeedQuery = z.infer<typeof feedQuerySchema>;

/** The response to a channel join. The socket delivers every event after `seq`. */
export interface JoinResponse {
  seq: number;
}
