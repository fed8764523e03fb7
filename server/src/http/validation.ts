import {
  Param,
  type PipeTransform,
  StandardSchemaValidationPipe,
} from '@nestjs/common';
import { type FieldError, idSchema, toFieldErrors } from '@spruceline/contract';
import type * as z from 'zod';
import { ProblemError } from './ProblemError';

const MAX_REPORTED_ERRORS = 20;

export function createValidationError(errors: FieldError[]): ProblemError {
  const detail = errors
    .map(error => `${error.field || 'body'}: ${error.detail}.`)
    .join(' ');
  return new ProblemError('validation_failed', { detail, errors });
}

function toValidationError(issues: readonly z.core.$ZodIssue[]): ProblemError {
  return createValidationError(
    toFieldErrors(issues.slice(0, MAX_REPORTED_ERRORS)),
  );
}

/** Validates input that the pipe does not see, such as multipart fields. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw toValidationError(result.error.issues);
  }
  return result.data;
}

export function createValidationPipe(): PipeTransform {
  return new StandardSchemaValidationPipe({
    exceptionFactory: issues => toValidationError(issues as z.core.$ZodIssue[]),
  });
}

/** A path parameter that must be a UUID. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
