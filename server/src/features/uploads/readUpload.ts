import { LIMITS, uploadFieldsSchema } from '@spruceline/contract';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { readMultipart } from '../../http/readMultipart';
import { parseInput } from '../../http/validation';

const uploadSchema = uploadFieldsSchema.extend({
  file: z.instanceof(Buffer, { error: 'Must be a file' }),
});
export type Upload = z.infer<typeof uploadSchema>;

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const parts = await readMultipart(request, {
    maxFileBytes: LIMITS.imageBytes,
    tooLargeCode: 'image_too_large',
  });
  return parseInput(uploadSchema, parts);
}
