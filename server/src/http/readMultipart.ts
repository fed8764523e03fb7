import type { ProblemCode } from '@spruceline/contract';
import type { FastifyRequest } from 'fastify';
import { ProblemError } from './ProblemError';

/** Resolves to each part by its field name. A file is a Buffer. */
export async function readMultipart(
  request: FastifyRequest,
  {
    maxFileBytes,
    tooLargeCode,
  }: { maxFileBytes: number; tooLargeCode: ProblemCode },
): Promise<Record<string, unknown>> {
  if (!request.isMultipart()) {
    throw new ProblemError('unsupported_media_type');
  }
  const values: Record<string, unknown> = {};
  try {
    for await (const part of request.parts({
      limits: { fileSize: maxFileBytes },
    })) {
      values[part.fieldname] =
        part.type === 'file' ? await part.toBuffer() : part.value;
    }
  } catch (cause) {
    const isTooLarge =
      cause instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new ProblemError(isTooLarge ? tooLargeCode : 'malformed_request', {
      cause,
    });
  }
  return values;
}
