import * as z from 'zod';
import {
  emailSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from '../common/fields';
import {
  CODE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './credentialRules';
import { languageSchema } from './records';

export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

export const codeSchema = z
  .string()
  .trim()
  .min(1)
  .length(CODE_LENGTH)
  .regex(/^\d*$/, 'Must contain digits only');

export const codeRequestSchema = z.object({
  email: emailSchema,
  /** The language of the mail. Defaults to the account's. */
  language: languageSchema.optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema.optional(),
  code: codeSchema.optional(),
  /** Replaces a forgotten password. Requires `code`. */
  newPassword: newPasswordSchema.optional(),
  companyId: idSchema.optional(),
  /** Becomes the language of the account's mails and PDFs. */
  language: languageSchema.optional(),
});
/** The part of a login request that the user enters. */
export type Credentials = z.infer<typeof credentialsSchema>;

export const loginRequestSchema = credentialsSchema
  .extend({
    deviceId: nameSchema,
    deviceName: nameSchema.optional(),
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    accuracy: z.number().min(0).nullish(),
  })
  .refine(
    ({ password, code }) => (password === undefined) !== (code === undefined),
    { path: ['password'], error: 'Send either `password` or `code`' },
  )
  .refine(
    ({ newPassword, code }) => newPassword === undefined || code !== undefined,
    { path: ['newPassword'], error: 'Requires `code`' },
  );
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const setPasswordSchema = z.object({
  password: newPasswordSchema,
  /** Required when the account has a password. */
  currentPassword: passwordSchema.optional(),
});
export type SetPasswordRequest = z.infer<typeof setPasswordSchema>;

export const updateProfileSchema = z
  .strictObject({
    name: nameSchema,
    language: languageSchema,
    mailReports: z.boolean(),
  })
  .partial();
export type UpdateProfileRequest = z.infer<typeof updateProfileSchema>;
