import type { DateRange } from '../types/DateRange';

/** Returns the first and last day of the month `monthOffset` months after `date`. */
export function getMonthRange(date: string, monthOffset: number): DateRange {
  const year = new Date(date).getUTCFullYear();
  const month = new Date(date).getUTCMonth() + monthOffset;
  const toDate = (time: number): string =>
    new Date(time).toISOString().slice(0, 10);
  return {
    from: toDate(Date.UTC(year, month, 1)),
    to: toDate(Date.UTC(year, month + 1, 0)),
  };
}
