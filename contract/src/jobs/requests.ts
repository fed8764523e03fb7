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
import { MAX_JOBS_PER_REQUEST } from './limits';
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

const plannedTaskSchema = z.object({
  id: idSchema,
  areaId: idSchema,
  label: nameSchema,
});
export type PlannedTask = z.infer<typeof plannedTaskSchema>;

const plannedTasksSchema = z
  .array(plannedTaskSchema)
  .max(LIMITS.tasksPerJob)
  .refine(tasks => new Set(tasks.map(task => task.id)).size === tasks.length, {
    error: 'Task ids must be unique',
    params: { code: 'duplicate' },
  });

export const jobPlanSchema = z.object({
  siteId: idSchema,
  date: dateSchema,
  startTime: z.iso.time({ precision: -1 }).nullish(),
  note: notesSchema.optional(),
  workerIds: z.array(idSchema).max(LIMITS.workersPerJob),
  tasks: plannedTasksSchema.min(1),
});

export const createJobSchema = jobPlanSchema.extend({
  id: idSchema.optional(),
});
export type CreateJob = z.infer<typeof createJobSchema>;

export const updateJobSchema = z
  .strictObject({
    ...jobPlanSchema.shape,
    /** Adds the tasks with a new `id` and changes the others. Removes none. */
    tasks: plannedTasksSchema,
    removedTaskIds: z.array(idSchema).max(LIMITS.tasksPerJob),
    invoiced: z.boolean(),
    /** Dismisses the "Check times" mark. Null restores it. */
    timeNote: reasonSchema.nullable(),
  })
  .partial();
export type UpdateJob = z.infer<typeof updateJobSchema>;

export const closeJobSchema = z.object({ reason: reasonSchema });
export type CloseJob = z.infer<typeof closeJobSchema>;

export const markInvoicedSchema = z.object({
  jobIds: z.array(idSchema).min(1).max(MAX_JOBS_PER_REQUEST),
  invoiced: z.boolean(),
});
export type MarkInvoiced = z.infer<typeof markInvoicedSchema>;

export const handOverSchema = z
  .object({
    fromWorkerId: idSchema,
    toWorkerId: idSchema,
    from: dateSchema,
    to: dateSchema,
  })
  .check(dateOrderCheck)
  .refine(({ fromWorkerId, toWorkerId }) => fromWorkerId !== toWorkerId, {
    path: ['toWorkerId'],
    error: 'Must differ from `fromWorkerId`',
    params: { code: 'duplicate' },
  });
export type HandOver = z.infer<typeof handOverSchema>;

/** The number of jobs that a request changed; 0 for a repeated request. */
export const changedJobsSchema = z.object({ jobCount: z.number() });
export type ChangedJobs = z.infer<typeof changedJobsSchema>;

export const jobQuerySchema = pageQuerySchema
  .extend({
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    /** `pending` selects scheduled and in-progress jobs. */
    status: z.enum([...jobStatusSchema.options, 'pending']).optional(),
    customerId: idSchema.optional(),
    siteId: idSchema.optional(),
    workerId: idSchema.optional(),
    repeatId: idSchema.optional(),
    /** For admins only. */
    invoiced: z.stringbool().optional(),
    /** For admins only. Selects by the undismissed "Check times" mark. */
    checkTimes: z.stringbool().optional(),
    /** Sort direction of date and start time. */
    order: z.enum(['asc', 'desc']).default('desc'),
    /** `true` returns each job with its tasks, irregularities and signature, in shorter pages. */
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
  /**
   * Applies with `done: false`: the task's `doneAt` as the device showed it. A
   * partner's tick with another `doneAt` was not seen, and is kept.
   */
  expectedDoneAt: instantSchema.nullish(),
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
  lastEntryAt: instantSchema.nullable(),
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

export const irregularityQuerySchema = pageQuerySchema.extend({
  resolved: z.stringbool().optional(),
  severity: severitySchema.optional(),
  customerId: idSchema.optional(),
  siteId: idSchema.optional(),
  jobId: idSchema.optional(),
  reportedBy: idSchema.optional(),
});
export type IrregularityQuery = z.infer<typeof irregularityQuerySchema>;

export const resolveIrregularitySchema = z.strictObject({
  resolved: z.literal(true),
  /** Visible to the customer. */
  resolutionNote: createTextSchema(LIMITS.descriptionLength).optional(),
});
export type ResolveIrregularity = z.infer<typeof resolveIrregularitySchema>;

/** The query of `GET /task-entries` and `GET /signatures`. */
export const jobRecordQuerySchema = pageQuerySchema.extend({ jobId: idSchema });
export type JobRecordQuery = z.infer<typeof jobRecordQuerySchema>;

export const reverseGeocodeSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const reverseGeocodeResultSchema = z.object({
  address: z.string().nullable(),
});
export type ReverseGeocodeResult = z.infer<typeof reverseGeocodeResultSchema>;

export const uploadResultSchema = z.object({ url: z.string() });
export type UploadResult = z.infer<typeof uploadResultSchema>;

export const uploadFieldsSchema = z.object({
  kind: z.enum(['signature', 'photo']),
  /** The id of the signature or irregularity. */
  targetId: idSchema,
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;
export type UploadKind = UploadFields['kind'];
