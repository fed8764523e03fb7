import { InvalidArgumentError } from 'commander';
import type * as z from 'zod';

export function createOptionParser<Value>(
  schema: z.ZodType<Value>,
): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text);
    if (!result.success) {
      throw new InvalidArgumentError(
        result.error.issues.map(issue => `${issue.message}.`).join(' '),
      );
    }
    return result.data;
  };
}
