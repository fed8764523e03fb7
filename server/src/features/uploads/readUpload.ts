import type { Multipart } from '@fastify/multipart';
import {
  LIMITS,
  type UploadFields,
  uploadFieldsSchema,
} from '@spruceline/contract';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ProblemError } from '../../http/ProblemError';
import { parseInput } from '../../http/validation';

export interface Upload extends UploadFields {
  file: Buffer;
}

const uploadSchema = uploadFieldsSchema.extend({
  file: z.instanceof(Buffer, { error: 'Must be a file' }),
});

async function readParts(
  parts: AsyncIterable<Multipart>,
): Promise<Record<string, unknown>> {
  const values: Record<string, unknown> = {};
  for await (const part of parts) {
    values[part.fieldname] =
      part.type === 'file' ? await part.toBuffer() : part.value;
  }
  return values;
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) {
    throw new ProblemError('unsupported_media_type');
  }
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  const parts = request.parts({ limits: { fileSize: LIMITS.imageBytes } });
  const values = await readParts(parts).catch((cause: unknown) => {
    const isTooLarge = cause instanceof RequestFileTooLargeError;
    throw new ProblemError(
      isTooLarge ? 'image_too_large' : 'malformed_request',
      { cause },
    );
  });
  return parseInput(uploadSchema, values);
}
