import * as z from 'zod';
import { dateSchema, idSchema, nameSchema } from '../common/fields';
import { LIMITS } from '../common/limits';
import { pageQuerySchema } from '../common/pagination';
import { jobPlanSchema } from './requests';

const repeatTaskSchema = z.object({ areaId: idSchema, label: nameSchema });
export type RepeatTask = z.infer<typeof repeatTaskSchema>;

const repeatPlanSchema = jobPlanSchema
  .pick({ startTime: true, note: true, workerIds: true })
  .extend({
    /** ISO weekdays: 1 for Monday to 7 for Sunday. */
    weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
    intervalWeeks: z.int().min(1).max(4),
    endDate: dateSchema.nullish(),
    tasks: z.array(repeatTaskSchema).min(1).max(LIMITS.tasksPerJob),
  });

export const repeatPeriodCheck = z.refine<{
  startDate: string;
  endDate?: string | null;
}>(({ startDate, endDate }) => !endDate || startDate <= endDate, {
  path: ['endDate'],
  error: 'Must not be earlier than `startDate`',
  params: { code: 'backwards_range' },
});

export const createRepeatSchema = repeatPlanSchema
  .extend({ id: idSchema.optional(), siteId: idSchema, startDate: dateSchema })
  .check(repeatPeriodCheck);
export type CreateRepeat = z.infer<typeof createRepeatSchema>;

/** Changes the repeat, and its scheduled jobs on and after `from`. */
export const updateRepeatSchema = z.strictObject({
  ...repeatPlanSchema.partial().shape,
  from: dateSchema,
});
export type UpdateRepeat = z.infer<typeof updateRepeatSchema>;

/** Ends the repeat, and cancels its scheduled jobs on and after `from`. */
export const cancelRepeatSchema = z.object({ from: dateSchema });
export type CancelRepeat = z.infer<typeof cancelRepeatSchema>;

export const repeatQuerySchema = pageQuerySchema.extend({
  customerId: idSchema.optional(),
  siteId: idSchema.optional(),
  /** Selects by whether `endDate` has passed. */
  ended: z.stringbool().optional(),
});
export type RepeatQuery = z.infer<typeof repeatQuerySchema>;

export const repeatSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  customerName: z.string(),
  siteId: idSchema,
  siteName: z.string(),
  weekdays: z.array(z.number()),
  intervalWeeks: z.number(),
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
  /** A date in a week that has jobs. `intervalWeeks` counts from that week. */
  anchorDate: dateSchema,
  startTime: z.string().nullable(),
  note: z.string(),
  workerIds: z.array(idSchema),
  tasks: z.array(repeatTaskSchema),
  /** Why no further jobs are created for now. */
  pausedBy: z
    .enum([
      'subscription_inactive',
      'customer_inactive',
      'site_archived',
      'areas_archived',
    ])
    .nullable(),
});
export type Repeat = z.infer<typeof repeatSchema>;
