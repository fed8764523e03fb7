import * as z from 'zod';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  notesSchema,
  optionalEmailSchema,
} from '../common/fields';
import { LIMITS } from '../common/limits';
import { pageQuerySchema } from '../common/pagination';
import { areaTypeSchema } from './areas';

const shortTextSchema = createTextSchema(LIMITS.nameLength);
const addressSchema = createTextSchema(LIMITS.addressLength);
const taskListSchema = z.array(nameSchema).max(LIMITS.tasksPerJob);

export const customerFieldsSchema = z.object({
  name: nameSchema,
  /** Null and the empty string both mean that there is no number. */
  number: shortTextSchema.nullable(),
  contactName: shortTextSchema,
  contactEmail: optionalEmailSchema,
  phone: shortTextSchema,
  billingAddress: addressSchema,
  orderReference: shortTextSchema,
  notes: notesSchema,
  active: z.boolean(),
});

export const createCustomerSchema = customerFieldsSchema
  .partial()
  .extend({ id: idSchema.optional(), name: nameSchema });
export type CreateCustomer = z.infer<typeof createCustomerSchema>;

export const updateCustomerSchema = customerFieldsSchema.partial().strict();
export type UpdateCustomer = z.infer<typeof updateCustomerSchema>;

export const customerQuerySchema = pageQuerySchema.extend({
  q: shortTextSchema.optional(),
  active: z.stringbool().optional(),
});
export type CustomerQuery = z.infer<typeof customerQuerySchema>;

export const contactFieldsSchema = z.object({
  name: shortTextSchema,
  role: shortTextSchema,
  email: optionalEmailSchema,
  phone: shortTextSchema,
  /** `true` makes this the main contact in place of the current one. */
  isMain: z.boolean(),
});

interface ContactDetails {
  name?: string;
  email?: string;
  phone?: string;
}

export function hasContactDetails(contact: ContactDetails): boolean {
  return Boolean(contact.name || contact.email || contact.phone);
}

export const contactDetailsCheck = z.refine<ContactDetails>(hasContactDetails, {
  path: ['name'],
  error: 'One of `name`, `email` and `phone` is required',
  params: { code: 'required' },
});

export const createContactSchema = contactFieldsSchema
  .partial()
  .extend({ id: idSchema.optional(), customerId: idSchema })
  .check(contactDetailsCheck);
export type CreateContact = z.infer<typeof createContactSchema>;

export const updateContactSchema = contactFieldsSchema.partial().strict();
export type UpdateContact = z.infer<typeof updateContactSchema>;

export const siteFieldsSchema = z.object({
  name: nameSchema,
  address: addressSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  accessNotes: notesSchema,
  archived: z.boolean(),
});

const coordinatePairCheck = z.refine<{
  lat?: number | null;
  lng?: number | null;
}>(({ lat, lng }) => typeof lat === typeof lng, {
  path: ['lng'],
  error: '`lat` and `lng` must be given together',
});

export const createSiteSchema = siteFieldsSchema
  .partial()
  .extend({ id: idSchema.optional(), customerId: idSchema, name: nameSchema })
  .check(coordinatePairCheck);
export type CreateSite = z.infer<typeof createSiteSchema>;

export const updateSiteSchema = siteFieldsSchema
  .partial()
  .strict()
  .check(coordinatePairCheck);
export type UpdateSite = z.infer<typeof updateSiteSchema>;

export const siteQuerySchema = pageQuerySchema.extend({
  customerId: idSchema.optional(),
});
export type SiteQuery = z.infer<typeof siteQuerySchema>;

export const areaFieldsSchema = z.object({
  name: nameSchema,
  type: areaTypeSchema,
  defaultTasks: taskListSchema,
  archived: z.boolean(),
});

export const createAreaSchema = areaFieldsSchema
  .partial({ defaultTasks: true, archived: true })
  .extend({ id: idSchema.optional(), siteId: idSchema });
export type CreateArea = z.infer<typeof createAreaSchema>;

export const updateAreaSchema = areaFieldsSchema.partial().strict();
export type UpdateArea = z.infer<typeof updateAreaSchema>;

export const areaQuerySchema = pageQuerySchema.extend({
  siteId: idSchema.optional(),
});
export type AreaQuery = z.infer<typeof areaQuerySchema>;

export const orderAreasSchema = z.strictObject({
  /** Areas that are not listed follow the listed ones, in their current order. */
  areaIds: z.array(idSchema),
});
export type OrderAreas = z.infer<typeof orderAreasSchema>;

export const taskTemplateFieldsSchema = z.object({
  name: nameSchema,
  areaType: areaTypeSchema,
  tasks: taskListSchema.min(1),
});

export const createTaskTemplateSchema = taskTemplateFieldsSchema.extend({
  id: idSchema.optional(),
});
export type CreateTaskTemplate = z.infer<typeof createTaskTemplateSchema>;

export const updateTaskTemplateSchema = taskTemplateFieldsSchema
  .partial()
  .strict();
export type UpdateTaskTemplate = z.infer<typeof updateTaskTemplateSchema>;
