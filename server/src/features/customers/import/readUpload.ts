import {
  type ImportMapping,
  importMappingSchema,
  LIMITS,
} from '@spruceline/contract';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ProblemError } from '../../../http/ProblemError';
import { readMultipart } from '../../../http/readMultipart';
import { parseInput } from '../../../http/validation';

export interface ImportUpload {
  file: Buffer;
  mapping?: ImportMapping;
}

const uploadSchema = z.object({
  file: z.instanceof(Buffer, { error: 'Must be a file' }),
  mapping: importMappingSchema.optional(),
});

/** A part of type application/json arrives already parsed. */
function parseMapping(part: unknown): unknown {
  try {
    return typeof part === 'string' ? JSON.parse(part) : part;
  } catch {
    throw new ProblemError('malformed_request', {
      detail: '`mapping` is not valid JSON.',
    });
  }
}

export async function readUpload(
  request: FastifyRequest,
): Promise<ImportUpload> {
  const { file, mapping } = await readMultipart(request, {
    maxFileBytes: LIMITS.importBytes,
    tooLargeCode: 'import_too_large',
  });
  return parseInput(uploadSchema, { file, mapping: parseMapping(mapping) });
}
