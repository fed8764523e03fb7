import type * as z from 'zod';

export type FieldErrorCode =
  | 'required'
  | 'too_long'
  | 'too_short'
  | 'too_many'
  | 'out_of_range'
  | 'invalid_email'
  | 'invalid_characters'
  | 'backwards_range'
  | 'range_too_long'
  | 'duplicate'
  | 'invalid';

export interface FieldError {
  /** Dotted path, for example `tasks.2.label`. */
  field: string;
  code: FieldErrorCode;
  detail: string;
  limit?: number;
}

function classifyIssue(
  issue: z.core.$ZodIssue,
): Pick<FieldError, 'code' | 'limit'> {
  switch (issue.code) {
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') {
        return { code: 'too_long', limit };
      }
      return {
        code: issue.origin === 'array' ? 'too_many' : 'out_of_range',
        limit,
      };
    }
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin !== 'string' && issue.origin !== 'array') {
        return { code: 'out_of_range', limit };
      }
      return limit === 1 ? { code: 'required' } : { code: 'too_short', limit };
    }
    case 'custom':
      return { code: issue.params?.code ?? 'invalid' };
    default:
      return { code: 'invalid' };
  }
}

/** Converts zod issues to the field errors that forms and API responses share. */
export function toFieldErrors(
  issues: readonly z.core.$ZodIssue[],
): FieldError[] {
  return issues.map(issue => ({
    field: issue.path.join('.'),
    detail: issue.message,
    ...classifyIssue(issue),
  }));
}
