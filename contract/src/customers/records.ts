import * as z from 'zod';
import { idSchema, instantSchema } from '../common/fields';
import { areaTypeSchema } from './areas';

export const contactSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  name: z.string(),
  role: z.string(),
  email: z.string(),
  phone: z.string(),
  isMain: z.boolean(),
});
export type Contact = z.infer<typeof contactSchema>;

export const areaSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  name: z.string(),
  type: areaTypeSchema,
  defaultTasks: z.array(z.string()),
  archived: z.boolean(),
});
export type Area = z.infer<typeof areaSchema>;

export const siteSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  name: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accessNotes: z.string(),
  archived: z.boolean(),
  /** In walking order. */
  areas: z.array(areaSchema),
});
export type Site = z.infer<typeof siteSchema>;

/** A site as any role reads it. */
export const siteViewSchema = siteSchema.partial({ accessNotes: true });
export type SiteView = z.infer<typeof siteViewSchema>;

/** A customer as an admin reads it. */
export const customerSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: z.string(),
  number: z.string().nullable(),
  // These three mirror the main contact.
  contactName: z.string(),
  contactEmail: z.string(),
  phone: z.string(),
  billingAddress: z.string(),
  orderReference: z.string(),
  notes: z.string(),
  active: z.boolean(),
  createdAt: instantSchema,
  /** The main contact is first. */
  contacts: z.array(contactSchema),
  sites: z.array(siteSchema),
});
export type Customer = z.infer<typeof customerSchema>;

/** A customer as any role reads it. */
export const customerViewSchema = customerSchema
  .extend({ sites: z.array(siteViewSchema) })
  .partial()
  .required({ id: true, companyId: true, name: true });
export type CustomerView = z.infer<typeof customerViewSchema>;

/** The response of `GET /customers/changes`, which keeps an offline copy current. */
export const customerChangesSchema = z.object({
  items: z.array(customerSchema),
  deletedIds: z.array(idSchema),
  /** Continues after this response, now or at any later time. */
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type CustomerChanges = z.infer<typeof customerChangesSchema>;

export const taskTemplateSchema = z.object({
  id: idSchema,
  name: z.string(),
  areaType: areaTypeSchema,
  tasks: z.array(z.string()),
});
export type TaskTemplate = z.infer<typeof taskTemplateSchema>;
