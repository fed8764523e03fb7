import * as z from 'zod';
import { LIMITS } from '../common/limits';

interface Period {
  from: string;
  to: string;
}

export function isWithinReportRange({ from, to }: Period): boolean {
  // 29 February gives a day that may not exist, which still compares correctly.
  const endYear = Number(from.slice(0, 4)) + LIMITS.reportRangeYears;
  return to < `${endYear}${from.slice(4)}`;
}

export const reportRangeCheck = z.refine<Period>(isWithinReportRange, {
  path: ['to'],
  error: `The range must not exceed the limit of ${LIMITS.reportRangeYears} years`,
  params: { code: 'range_too_long' },
});
