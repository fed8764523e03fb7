import * as z from 'zod';
import { LIMITS } from '../common/limits';

/** 29 February gives a day that may not exist, which still compares correctly. */
function addYears(date: string, yearCount: number): string {
  return `${Number(date.slice(0, 4)) + yearCount}${date.slice(4)}`;
}

/** Rejects an object whose `from` to `to` spans more than `LIMITS.reportRangeYears`. */
export const reportRangeCheck = z.refine<{ from: string; to: string }>(
  ({ from, to }) => to < addYears(from, LIMITS.reportRangeYears),
  {
    path: ['to'],
    error: `The range must not exceed the limit of ${LIMITS.reportRangeYears} years`,
    params: { code: 'range_too_long' },
  },
);
