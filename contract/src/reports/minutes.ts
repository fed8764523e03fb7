import * as z from 'zod';
import { languageSchema } from '../accounts/records';
import { csvQuerySchema } from '../common/csv';
import { dateOrderCheck, dateSchema, idSchema } from '../common/fields';
import { reportRangeCheck } from './periods';

/** Selects the completed jobs dated `from` to `to`. */
export const minutesQuerySchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    customerId: idSchema.optional(),
    /** Selects this worker's jobs, and credits no other worker. */
    workerId: idSchema.optional(),
    invoiced: z.stringbool().optional(),
  })
  .check(dateOrderCheck, reportRangeCheck);
export type MinutesQuery = z.infer<typeof minutesQuerySchema>;

export const minutesCsvQuerySchema = minutesQuerySchema.safeExtend({
  ...csvQuerySchema.shape,
  /** Defaults to the user's language. */
  language: languageSchema.optional(),
});
export type MinutesCsvQuery = z.infer<typeof minutesCsvQuerySchema>;

const minutesTotalSchema = z.object({
  id: idSchema,
  /** The record's current name. */
  name: z.string(),
  minutes: z.number(),
  jobCount: z.number(),
});
export type MinutesTotal = z.infer<typeof minutesTotalSchema>;

const customerTotalSchema = minutesTotalSchema.extend({
  number: z.string().nullable(),
  orderReference: z.string(),
  /** Counts a job once for each worker; `minutes` counts it once. */
  workerMinutes: z.number(),
  notInvoicedCount: z.number(),
  /** The jobs with an undismissed "Check times" mark. */
  checkTimesCount: z.number(),
});
export type CustomerTotal = z.infer<typeof customerTotalSchema>;

/** Both lists are in the order of their names. */
export const minutesReportSchema = z.object({
  workers: z.array(minutesTotalSchema),
  customers: z.array(customerTotalSchema),
});
export type MinutesReport = z.infer<typeof minutesReportSchema>;
