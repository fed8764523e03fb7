import * as z from 'zod';
import { instantSchema } from '../common/fields';

const historyFieldSchema = z.enum([
  'name',
  'number',
  'billingAddress',
  'orderReference',
  'notes',
  'active',
  'role',
  'email',
  'phone',
  'isMain',
  'address',
  'position',
  'accessNotes',
  'archived',
  'areaOrder',
  'type',
  'defaultTasks',
]);
export type HistoryField = z.infer<typeof historyFieldSchema>;

/** Null stands for an empty field. */
const historyValueSchema = z.union([z.string(), z.boolean()]).nullable();
export type HistoryValue = z.infer<typeof historyValueSchema>;

const fieldDifferenceSchema = z.object({
  field: historyFieldSchema,
  from: historyValueSchema,
  to: historyValueSchema,
});
export type FieldDifference = z.infer<typeof fieldDifferenceSchema>;

export const recordDifferenceSchema = z.object({
  recordType: z.enum(['customer', 'contact', 'site', 'area']),
  recordName: z.string(),
  action: z.enum(['created', 'updated', 'removed']),
  fields: z.array(fieldDifferenceSchema),
});
export type RecordDifference = z.infer<typeof recordDifferenceSchema>;

/** Everything that one request changed on one customer. */
export const historyEntrySchema = z.object({
  revision: z.number(),
  at: instantSchema,
  userName: z.string(),
  source: z.enum(['edit', 'import']),
  differences: z.array(recordDifferenceSchema),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
