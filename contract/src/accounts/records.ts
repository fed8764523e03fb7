import * as z from 'zod';
import { idSchema, instantSchema } from '../common/fields';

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
