import { createTextSchema, idSchema, LIMITS } from '@spruceline/contract';
import * as z from 'zod';
import { decodeCursor } from '../../http/pagination';

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

const nameSortKeySchema = z.tuple([
  createTextSchema(2 * LIMITS.nameLength),
  idSchema,
]);

/** Returns the name and id after which a list ordered by both continues. */
export function decodeNameCursor(cursor: string | undefined): [string, string] {
  return decodeCursor(cursor, nameSortKeySchema) ?? ['', LOWEST_ID];
}
