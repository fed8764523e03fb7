import { applyDecorators, HttpCode } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type * as z from 'zod';

/** Sets a route's success status and documents its response body. */
export function Responds(
  status: number,
  standardSchema?: z.ZodType,
): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, standardSchema }),
  );
}
