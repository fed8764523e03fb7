import * as z from 'zod';
import {
  createTextSchema,
  dateOrderCheck,
  dateSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  notesSchema,
} from '../common/fields';
import { LIMITS } from '../common/limits';
import { pageQuerySchema } from '../common/pagination';
import {
  irregularityCategorySchema,
  jobStatusSchema,
  severitySchema,
  taskEntrySchema,
} from './records';

/** The device's time and optional position when an entry was made. */
export const stampSchema = z.object({
  at: instantSchema,
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  accuracy: z.number().min(0).nullish(),
});
export type Stamp = z.infer<typeof stampSchema>;

export const reasonSchema = createTextSchema(LIMITS.reasonLength).min(1);

export const signerNameSchema = createTextSchema(LIMITS.signerNameLength).min(
  1,
);

const jobPlanSchema = z.object({
  date: dateSchema,
  startTime: z.iso.time({ precision: -1 }).nullish(),
  note: notesSchema.optional(),
  workerIds: z.array(idSchema).max(LIMITS.workersPerJob),
  tasks: z
    .array(z.object({ id: idSchema, areaId: idSchema, label: nameSchema }))
    .min(1)
    .max(LIMITS.tasksPerJob),
});

export const createJobSchema = jobPlanSchema.extend({
  id: idSchema.optional(),
  siteId: idSchema,
});
export type CreateJob = z.infer<typeof createJobSchema>;

export const jobQuerySchema = pageQuerySchema
  .extend({
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    /** `pending` selects scheduled and in-progress jobs. */
    status: z.enum([...jobStatusSchema.options, 'pending']).optional(),
    customerId: idSchema.optional(),
    siteId: idSchema.optional(),
    workerId: idSchema.optional(),
    /** Sort direction of date and start time. */
    order: z.enum(['asc', 'desc']).default('desc'),
    /** `true` returns each job with its tasks, irregularities and signature. */
    details: z.stringbool().default(false),
  })
  .check(dateOrderCheck);
export type JobQuery = z.infer<typeof jobQuerySchema>;

export const taskChangeSchema = stampSchema.extend({
  writeId: idSchema,
  id: idSchema,
  done: z.boolean(),
  /** Applies with `done: false`. Null removes the reason. */
  notDoneReason: reasonSchema.nullish(),
});
export type TaskChange = z.infer<typeof taskChangeSchema>;

export const changeTasksSchema = z.object({
  changes: z.array(taskChangeSchema).min(1).max(LIMITS.taskChangesPerRequest),
});
export type ChangeTasks = z.infer<typeof changeTasksSchema>;

export const changeTasksResultSchema = z.object({
  refused: z.array(z.object({ writeId: idSchema, code: z.string() })),
  /** The current state of the tasks that the request named. */
  tasks: z.array(taskEntrySchema),
  /** A copy older than this revision misses changes that `tasks` omits. */
  previousRevision: z.number(),
  revision: z.number(),
});
export type ChangeTasksResult = z.infer<typeof changeTasksResultSchema>;

export const completeJobSchema = stampSchema
  .extend({
    signature: z
      .object({ id: idSchema, signerName: signerNameSchema })
      .optional(),
    skipReason: reasonSchema.optional(),
  })
  .refine(
    ({ signature, skipReason }) =>
      (signature === undefined) !== (skipReason === undefined),
    {
      path: ['signature'],
      error: 'Exactly one of `signature` and `skipReason` is required',
    },
  );
export type CompleteJob = z.infer<typeof completeJobSchema>;

export const createIrregularitySchema = stampSchema.extend({
  id: idSchema.optional(),
  jobId: idSchema,
  category: irregularityCategorySchema,
  severity: severitySchema,
  description: createTextSchema(LIMITS.descriptionLength).min(1),
  hasPhoto: z.boolean().default(false),
});
export type CreateIrregularity = z.infer<typeof createIrregularitySchema>;

export const uploadFieldsSchema = z.object({
  kind: z.enum(['signature', 'photo']),
  /** The id of the signature or irregularity. */
  targetId: idSchema,
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;
export type UploadKind = UploadFields['kind'];
