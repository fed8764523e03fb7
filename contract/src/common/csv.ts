import * as z from 'zod';

export const csvQuerySchema = z.object({
  /** Excel expects a semicolon in locales that write a decimal comma. */
  separator: z.enum(['comma', 'semicolon']).default('comma'),
});
export type CsvQuery = z.infer<typeof csvQuerySchema>;
export type CsvSeparator = CsvQuery['separator'];
