import * as z from 'zod';
import { dateSchema, idSchema, instantSchema } from '../common/fields';

export const roleSchema = z.enum(['admin', 'cleaner', 'customer']);
export type Role = z.infer<typeof roleSchema>;

export const languageSchema = z.enum(['en', 'de', 'es']);
export type Language = z.infer<typeof languageSchema>;

export const companySchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  zoneOffsets: z.array(
    z.object({ from: instantSchema, offsetMinutes: z.number() }),
  ),
  subscriptionActive: z.boolean(),
  subscriptionUntil: instantSchema.nullable(),
});
export type Company = z.infer<typeof companySchema>;

export const userSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  role: roleSchema,
  customerId: idSchema.nullable(),
  name: z.string(),
  email: z.string(),
  active: z.boolean(),
  language: languageSchema,
  /** Whether a customer contact is mailed each completed report. */
  mailReports: z.boolean(),
  hasPassword: z.boolean(),
  lastLoginAt: instantSchema.nullable(),
  /** The user's latest request, accurate to one minute. */
  lastSeenAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

/** The response of `GET /auth/session`. */
export const sessionSchema = z.object({
  user: userSchema,
  company: companySchema,
  server: z.object({
    canSendMail: z.boolean(),
    mapboxToken: z.string().nullable(),
  }),
});
export type Session = z.infer<typeof sessionSchema>;

/** The response of `POST /auth/login`. */
export const loginResultSchema = sessionSchema.extend({
  accessToken: z.string(),
});
export type LoginResult = z.infer<typeof loginResultSchema>;

/** The response of `POST /auth/code`. It is the same for every address. */
export const codeRequestResultSchema = z.object({ canSendMail: z.boolean() });
export type CodeRequestResult = z.infer<typeof codeRequestResultSchema>;

/** A code that is shown instead of mailed. It is valid for one account. */
export const signInCodeSchema = z.object({
  code: z.string(),
  expiresAt: instantSchema,
});
export type SignInCode = z.infer<typeof signInCodeSchema>;

export const loginEventSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  userId: idSchema,
  /** The user's name and role at the time of the sign-in. */
  userName: z.string(),
  role: roleSchema,
  method: z.enum(['password', 'code']),
  at: instantSchema,
  deviceId: z.string(),
  deviceName: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  address: z.string().nullable(),
});
export type LoginEvent = z.infer<typeof loginEventSchema>;

/** A worker's totals over their jobs that are dated within a range. */
export const userActivitySchema = z.object({
  /** Completed jobs to which the worker was assigned. */
  jobCount: z.number(),
  minutes: z.number(),
  taskCount: z.number(),
  irregularityCount: z.number(),
  /** Days with a job, in ascending order. */
  days: z.array(z.object({ date: dateSchema, minutes: z.number() })),
});
export type UserActivity = z.infer<typeof userActivitySchema>;
