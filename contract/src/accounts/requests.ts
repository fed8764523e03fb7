import * as z from 'zod';
import {
  dateOrderCheck,
  dateSchema,
  emailSchema,
  idSchema,
  nameSchema,
} from '../common/fields';
import { pageQuerySchema } from '../common/pagination';
import { languageSchema, roleSchema } from './records';

const MAX_RECEIPT_LENGTH = 200_000;

const userFields = {
  name: nameSchema,
  email: emailSchema,
  role: roleSchema,
  /** Required for the role `customer`, and refused for the others. */
  customerId: idSchema.nullish(),
  active: z.boolean().optional(),
  /** Defaults to the language of the inviting admin. */
  language: languageSchema.optional(),
};

export const createUserSchema = z.object({
  id: idSchema.optional(),
  ...userFields,
});
export type CreateUserRequest = z.infer<typeof createUserSchema>;

export const updateUserSchema = z.strictObject(userFields).partial();
export type UpdateUserRequest = z.infer<typeof updateUserSchema>;

export const userQuerySchema = pageQuerySchema.extend({
  /** Comma-separated roles. */
  role: z
    .string()
    .transform(value => value.split(','))
    .pipe(z.array(roleSchema))
    .optional(),
  customerId: idSchema.optional(),
});
export type UserQuery = z.infer<typeof userQuerySchema>;

export const userActivityQuerySchema = z
  .object({ from: dateSchema, to: dateSchema })
  .check(dateOrderCheck);
export type UserActivityQuery = z.infer<typeof userActivityQuerySchema>;

export const loginEventQuerySchema = pageQuerySchema.extend({
  userId: idSchema.optional(),
});
export type LoginEventQuery = z.infer<typeof loginEventQuerySchema>;

export const updateCompanySchema = z
  .strictObject({
    name: nameSchema,
    /** An IANA name. Only the server can check it: Hermes lacks some zones. */
    timeZone: nameSchema,
  })
  .partial();
export type UpdateCompanyRequest = z.infer<typeof updateCompanySchema>;

export const verifyReceiptSchema = z.object({
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type VerifyReceiptRequest = z.infer<typeof verifyReceiptSchema>;
