import * as z from 'zod';
import { dateSchema, idSchema, instantSchema } from '../common/fields';
import { areaTypeSchema } from '../customers/areas';
import { jobSchema, jobSummarySchema } from '../jobs/records';

export const liveOverviewQuerySchema = z.object({
  siteId: idSchema.optional(),
});
export type LiveOverviewQuery = z.infer<typeof liveOverviewQuerySchema>;

/** The completed and missed jobs of one day. Running and upcoming jobs are excluded. */
const dayTotalsSchema = z.object({
  date: dateSchema,
  /** Completed jobs. */
  jobCount: z.number(),
  /** Jobs that show as "No report received". */
  missedCount: z.number(),
  taskCount: z.number(),
  doneCount: z.number(),
});
export type DayTotals = z.infer<typeof dayTotalsSchema>;

/** All that the customer's Live page shows beside the feed, from one snapshot. */
export const liveOverviewSchema = z.object({
  /** The snapshot includes every event of the customer up to this number. */
  seq: z.number(),
  customerName: z.string(),
  /** Not filtered by `siteId`. Includes archived sites that have jobs. */
  sites: z.array(z.object({ id: idSchema, name: z.string() })),
  running: z.array(jobSchema),
  /** The next scheduled jobs, soonest first. */
  pending: z.array(jobSummarySchema),
  /** The latest completed jobs, latest first. */
  completed: z.array(jobSummarySchema),
  /** The latest job of the last two days that shows as "No report received". */
  lastMissed: jobSummarySchema.nullable(),
  openIrregularityCount: z.number(),
  /** One item for each of the last 28 days, ending today. */
  days: z.array(dayTotalsSchema),
});
export type LiveOverview = z.infer<typeof liveOverviewSchema>;

export const siteOverviewSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  archived: z.boolean(),
  nextVisit: z
    .object({
      jobId: idSchema,
      date: dateSchema,
      startTime: z.string().nullable(),
    })
    .nullable(),
  runningJobId: idSchema.nullable(),
  /** In walking order. */
  areas: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      type: areaTypeSchema,
      /** The area's last tick in the latest job that has one. */
      lastCleanedAt: instantSchema.nullable(),
      lastJobId: idSchema.nullable(),
    }),
  ),
});
export type SiteOverview = z.infer<typeof siteOverviewSchema>;
