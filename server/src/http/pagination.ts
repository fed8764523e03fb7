import type { Page } from '@spruceline/contract';
import type * as z from 'zod';
import { ProblemError } from './ProblemError';

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the sort key that `cursor` encodes, or undefined for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ProblemError('invalid_cursor');
  }
}

/** `rows` must be queried with `limit + 1`: the extra row indicates a next page. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor:
      lastRow === undefined ? null : encodeCursor(getSortKey(lastRow)),
  };
}
