import * as z from 'zod';
import { dateSchema, idSchema, instantSchema } from '../common/fields';
import { areaTypeSchema } from '../customers/areas';

export const jobStatusSchema = z.enum([
  'scheduled',
  'in_progress',
  'completed',
  'cancelled',
]);
export type JobStatus = z.infer<typeof jobStatusSchema>;

export const irregularityCategorySchema = z.enum([
  'damage',
  'missing_supplies',
  'access_denied',
  'extra_dirt',
  'other',
]);
export type IrregularityCategory = z.infer<typeof irregularityCategorySchema>;

export const severitySchema = z.enum(['low', 'medium', 'high']);
export type Severity = z.infer<typeof severitySchema>;

/** A reason for the "Check times" mark. */
export const timeFlagSchema = z.enum([
  'clock_ahead',
  'far_from_date',
  'too_long',
  'negative_duration',
  'earlier_start',
  'unsynced_work',
]);
export type TimeFlag = z.infer<typeof timeFlagSchema>;

/** Where an entry was made. A value that the viewer may not see is null. */
export const entryLocationSchema = z.object({
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  address: z.string().nullable(),
  /** Null without an accurate fix or without a site position. */
  siteProximity: z.enum(['at_site', 'away']).nullable(),
});
export type EntryLocation = z.infer<typeof entryLocationSchema>;
export type SiteProximity = EntryLocation['siteProximity'];

export const taskEntrySchema = entryLocationSchema.extend({
  id: idSchema,
  jobId: idSchema,
  areaId: idSchema,
  areaName: z.string(),
  areaType: areaTypeSchema,
  label: z.string(),
  done: z.boolean(),
  doneAt: instantSchema.nullable(),
  doneBy: idSchema.nullable(),
  doneByName: z.string().nullable(),
  receivedAt: instantSchema.nullable(),
  notDoneReason: z.string().nullable(),
  /** True when `done` was inverted after the job was completed. */
  afterSignOff: z.boolean(),
  /** Set when a signed tick was undone afterwards; its other fields are kept. */
  undoneAt: instantSchema.nullable(),
});
export type TaskEntry = z.infer<typeof taskEntrySchema>;

export const irregularitySchema = entryLocationSchema.extend({
  id: idSchema,
  jobId: idSchema,
  siteId: idSchema,
  siteName: z.string(),
  customerId: idSchema,
  customerName: z.string(),
  category: irregularityCategorySchema,
  severity: severitySchema,
  description: z.string(),
  /** True while `photoUrl` is null means that the upload is outstanding. */
  hasPhoto: z.boolean(),
  /** Relative to the server's URL. Requires the bearer token. */
  photoUrl: z.string().nullable(),
  at: instantSchema,
  receivedAt: instantSchema,
  reportedBy: idSchema,
  reportedByName: z.string(),
  resolved: z.boolean(),
  resolvedAt: instantSchema.nullable(),
  resolutionNote: z.string().nullable(),
  afterSignOff: z.boolean(),
});
export type Irregularity = z.infer<typeof irregularitySchema>;

export const signatureSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  signerName: z.string(),
  /** Null while the upload is outstanding. Requires the bearer token. */
  imageUrl: z.string().nullable(),
  signedAt: instantSchema,
  receivedAt: instantSchema,
  afterSignOff: z.boolean(),
});
export type Signature = z.infer<typeof signatureSchema>;

/** A job as lists and feed events carry it. */
export const jobSummarySchema = z.object({
  id: idSchema,
  companyId: idSchema,
  customerId: idSchema,
  customerName: z.string(),
  siteId: idSchema,
  siteName: z.string(),
  siteAddress: z.string(),
  date: dateSchema,
  /** Planned start in company time, HH:MM. */
  startTime: z.string().nullable(),
  status: jobStatusSchema,
  /** Increments by one with each feed event of the job. */
  revision: z.number(),
  workerIds: z.array(idSchema),
  workers: z.array(z.object({ id: idSchema, name: z.string() })),
  taskCount: z.number(),
  /** On a completed job, the count at sign-off. */
  doneCount: z.number(),
  startedAt: instantSchema.nullable(),
  startedBy: idSchema.nullable(),
  startReceivedAt: instantSchema.nullable(),
  startLat: z.number().nullable(),
  startLng: z.number().nullable(),
  address: z.string().nullable(),
  siteProximity: entryLocationSchema.shape.siteProximity,
  /** Device time of the latest start, tick or irregularity. */
  lastEntryAt: instantSchema.nullable(),
  finishedAt: instantSchema.nullable(),
  finishedBy: idSchema.nullable(),
  finishReceivedAt: instantSchema.nullable(),
  minutes: z.number().nullable(),
  signatureId: idSchema.nullable(),
  signatureSkipReason: z.string().nullable(),
  /** The note for the cleaner. Omitted for customers. */
  note: z.string().optional(),
  // The remaining fields are sent to admins only.
  invoiced: z.boolean().optional(),
  repeatId: idSchema.nullable().optional(),
  timeFlags: z.array(timeFlagSchema).optional(),
  /** The note with which an admin dismissed `timeFlags`. */
  timeNote: z.string().nullable().optional(),
});
export type JobSummary = z.infer<typeof jobSummarySchema>;

export const jobSchema = jobSummarySchema.extend({
  /** In walking order; the tasks of an area are adjacent. */
  tasks: z.array(taskEntrySchema),
  irregularities: z.array(irregularitySchema),
  signature: signatureSchema.nullable(),
  /** Omitted for customers, and for cleaners with no current job at the site. */
  accessNotes: z.string().optional(),
  /** The customer's main contact. Omitted for customers. */
  contact: z.object({ name: z.string(), phone: z.string() }).optional(),
});
export type Job = z.infer<typeof jobSchema>;
