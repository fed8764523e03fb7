import * as z from 'zod';
import { dateSchema } from '../common/fields';
import { irregularitySchema, jobSummarySchema } from './records';
import { syncProblemSchema } from './syncProblems';

/** The response of `GET /dashboard`. The job counts cover the jobs on Today. */
export const dashboardSchema = z.object({
  date: dateSchema,
  pendingCount: z.number(),
  inProgressCount: z.number(),
  completedCount: z.number(),
  openIrregularityCount: z.number(),
  /** The first 50 of the jobs in progress, latest date first. */
  runningJobs: z.array(jobSummarySchema),
  setup: z.object({
    hasCustomer: z.boolean(),
    hasSite: z.boolean(),
    hasWorker: z.boolean(),
    hasJob: z.boolean(),
  }),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

/** `items` holds the first 50 of `count` records. */
export interface AttentionGroup<Item> {
  count: number;
  items: Item[];
}

function createGroupSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<AttentionGroup<Item>> {
  return z.object({ count: z.number(), items: z.array(itemSchema) });
}

/** The response of `GET /attention`. Each group is newest first. */
export const attentionSchema = z.object({
  /** The open ones, highest severity first. */
  irregularities: createGroupSchema(irregularitySchema),
  failedUploads: createGroupSchema(syncProblemSchema),
  syncProblems: createGroupSchema(syncProblemSchema),
  missingReports: createGroupSchema(jobSummarySchema),
  timeChecks: createGroupSchema(jobSummarySchema),
});
export type Attention = z.infer<typeof attentionSchema>;
