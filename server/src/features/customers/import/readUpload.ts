import {
  type ImportMapping,
  importMappingSchema,
  LIMITS,
} from '@spruceline/contract';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ProblemError } from '../../../http/ProblemError';
import { parseInput } from '../../../http/validation';

export interface ImportUpload {
  file: Buffer;
  mapping?: ImportMapping;
}

const uploadSchema = z.object({
  file: z.instanceof(Buffer, { error: 'Must be a file' }),
  mapping: importMappingSchema.optional(),
});

async function readParts(
  request: FastifyRequest,
): Promise<{ file?: Buffer; mapping?: unknown }> {
  const parts: { file?: Buffer; mapping?: unknown } = {};
  for await (const part of request.parts({
    limits: { fileSize: LIMITS.importBytes },
  })) {
    if (part.type === 'file') {
      parts.file = await part.toBuffer();
    } else if (part.fieldname === 'mapping') {
      // The multipart parser has already parsed a part of type application/json.
      parts.mapping =
        typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
    }
  }
  return parts;
}

export async function readUpload(
  request: FastifyRequest,
): Promise<ImportUpload> {
  if (!request.isMultipart()) {
    throw new ProblemError('unsupported_media_type');
  }
  const parts = await readParts(request).catch((cause: unknown) => {
    const isTooLarge =
      cause instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new ProblemError(
      isTooLarge ? 'import_too_large' : 'malformed_request',
      { cause },
    );
  });
  return parseInput(uploadSchema, parts);
}
