import * as z from 'zod';
import { dateSchema, idSchema } from '../common/fields';

const scheduleSchema = z.object({
  hasRunningJob: z.boolean(),
  nextJobDate: dateSchema.nullable(),
});

const customerActivitySchema = scheduleSchema.extend({
  customerId: idSchema,
  uninvoicedJobCount: z.number(),
});
export type CustomerActivity = z.infer<typeof customerActivitySchema>;

/** The response of `GET /customers/activity`. Omits customers with no activity. */
export const companyActivitySchema = z.object({
  customers: z.array(customerActivitySchema),
});
export type CompanyActivity = z.infer<typeof companyActivitySchema>;

const siteActivitySchema = scheduleSchema.extend({
  siteId: idSchema,
  hasJobs: z.boolean(),
  futureJobCount: z.number(),
  /** For a site with no position: where its last job was started. */
  lastStart: z
    .object({ lat: z.number(), lng: z.number(), date: dateSchema })
    .nullable(),
});
export type SiteActivity = z.infer<typeof siteActivitySchema>;

/** The response of `GET /customers/:id/summary`. */
export const customerSummarySchema = z.object({
  /** Totals of the jobs completed in the company's current month. */
  month: z.object({
    minutes: z.number(),
    taskCount: z.number(),
    doneCount: z.number(),
  }),
  openIrregularityCount: z.number(),
  uninvoicedJobCount: z.number(),
  sites: z.array(siteActivitySchema),
});
export type CustomerSummary = z.infer<typeof customerSummarySchema>;
