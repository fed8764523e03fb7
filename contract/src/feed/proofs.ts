import * as z from 'zod';
import { languageSchema } from '../accounts/records';
import { csvQuerySchema } from '../common/csv';
import { dateOrderCheck, dateSchema } from '../common/fields';
import { reportRangeCheck } from '../reports/periods';

export const jobProofQuerySchema = z.object({
  /** Defaults to the user's language. */
  language: languageSchema.optional(),
});
export type JobProofQuery = z.infer<typeof jobProofQuerySchema>;

export const siteProofQuerySchema = jobProofQuerySchema
  .extend({ from: dateSchema, to: dateSchema })
  .check(dateOrderCheck, reportRangeCheck);
export type SiteProofQuery = z.infer<typeof siteProofQuerySchema>;

export const siteProofCsvQuerySchema = siteProofQuerySchema.safeExtend(
  csvQuerySchema.shape,
);
export type SiteProofCsvQuery = z.infer<typeof siteProofCsvQuerySchema>;
