import * as z from 'zod';

export const areaTypeSchema = z.enum([
  'office',
  'toilet',
  'conference_room',
  'kitchen',
  'corridor',
  'other',
]);
export type AreaType = z.infer<typeof areaTypeSchema>;
