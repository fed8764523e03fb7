import { addDays, getWeekStart, type MinutesQuery } from '@spruceline/contract';
import { getMonthRange } from '../../i18n/getMonthRange';
import type { DateRange } from '../../types/DateRange';
import type { MinutesParams } from '../../types/routes/office';
import { parseDateRange, parseId } from '../portal/urlFilters';

export const PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisWeek',
  'lastWeek',
  'thisYear',
] as const;
export type Preset = (typeof PRESETS)[number];

function getWeekRange(date: string): DateRange {
  const from = getWeekStart(date);
  return { from, to: addDays(from, 6) };
}

export function getPresetRanges(today: string): Record<Preset, DateRange> {
  const year = today.slice(0, 4);
  return {
    thisMonth: getMonthRange(today, 0),
    lastMonth: getMonthRange(today, -1),
    thisWeek: getWeekRange(today),
    lastWeek: getWeekRange(addDays(today, -7)),
    thisYear: { from: `${year}-01-01`, to: `${year}-12-31` },
  };
}

/** Defaults to the current month. */
export function parseMinutesFilter(
  params: MinutesParams | undefined,
  today: string,
): MinutesQuery {
  return {
    ...(parseDateRange(params) ?? getMonthRange(today, 0)),
    customerId: parseId(params?.customerId),
    workerId: parseId(params?.workerId),
    invoiced: [true, false].find(value => String(value) === params?.invoiced),
  };
}
