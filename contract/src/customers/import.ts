import * as z from 'zod';
import { idSchema } from '../common/fields';
import { recordDifferenceSchema } from './history';

export const MAX_IMPORT_COLUMNS = 500;

export const importFieldSchema = z.enum([
  'name',
  'company',
  'number',
  'billingAddress',
  'orderReference',
  'notes',
  'active',
  'contactName',
  'firstName',
  'lastName',
  'contactRole',
  'contactEmail',
  'phone',
  'siteName',
  'siteAddress',
  'lat',
  'lng',
  'accessNotes',
  'siteArchived',
  'id',
]);
export type ImportField = z.infer<typeof importFieldSchema>;

/** The field of each column, by column index. Null skips the column. */
export const importMappingSchema = z
  .array(importFieldSchema.nullable())
  .max(MAX_IMPORT_COLUMNS);
export type ImportMapping = z.infer<typeof importMappingSchema>;

const NAME_FIELDS: ImportField[] = [
  'name',
  'company',
  'contactName',
  'firstName',
  'lastName',
];

export function hasNameColumn(mapping: ImportMapping): boolean {
  return NAME_FIELDS.some(field => mapping.includes(field));
}

export const importQuerySchema = z.object({
  dryRun: z.stringbool().default(false),
  /** Lets the client poll `GET /customers/import/:importId` for progress. */
  importId: idSchema.optional(),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

/** The response of `POST /customers/import/columns`. */
export const importColumnsSchema = z.object({
  headerRow: z.number(),
  rowCount: z.number(),
  columns: z.array(
    z.object({ header: z.string(), samples: z.array(z.string()) }),
  ),
  mapping: importMappingSchema,
});
export type ImportColumns = z.infer<typeof importColumnsSchema>;

/** A row that is left out. */
const importProblemSchema = z.object({
  /** The row number that a spreadsheet shows. */
  row: z.number(),
  code: z.enum([
    'missing_name',
    'ambiguous_name',
    'conflicting_value',
    'invalid_email',
    'invalid_position',
    'invalid_value',
    'rounded_number',
    'too_long',
    'extra_cells',
    'summary_row',
    'other_sheet',
  ]),
  field: importFieldSchema.nullable(),
  value: z.string(),
  customerName: z.string(),
  detail: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

const importOutcomeSchema = z.object({
  action: z.enum(['created', 'updated']),
  rows: z.array(z.number()),
  name: z.string(),
  contactCount: z.number(),
  siteCount: z.number(),
  /** Empty for a created customer. */
  differences: z.array(recordDifferenceSchema),
});
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

export const importResultSchema = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  problems: z.array(importProblemSchema),
  /** Each customer that would be created or updated. Only in a dry run. */
  outcomes: z.array(importOutcomeSchema).optional(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importProgressSchema = z.object({
  savedCount: z.number(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;
