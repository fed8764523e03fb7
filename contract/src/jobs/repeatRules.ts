import { addDays, countDaysBetween, getWeekday } from '../common/companyTime';
import type { Repeat, UpdateRepeat } from './repeats';
import type { HandOver } from './requests';

/** A repeat's jobs exist up to this many days after today. */
export const REPEAT_HORIZON_DAYS = 28;

export type Recurrence = Pick<
  Repeat,
  'weekdays' | 'intervalWeeks' | 'startDate' | 'endDate' | 'anchorDate'
>;

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, 1 - getWeekday(date));
}

/** Includes both days. Empty when `to` is earlier than `from`. */
export function listDates(from: string, to: string): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
}

/** Returns the first date on or after `from` that is one of `weekdays`. */
export function findFirstWeekday(
  from: string,
  weekdays: readonly number[],
): string {
  const dates = listDates(from, addDays(from, 6));
  return dates.find(date => weekdays.includes(getWeekday(date))) ?? from;
}

export function isOccurrence(recurrence: Recurrence, date: string): boolean {
  const { weekdays, intervalWeeks, startDate, endDate, anchorDate } =
    recurrence;
  const weekCount =
    countDaysBetween(getWeekStart(anchorDate), getWeekStart(date)) / 7;
  return (
    date >= startDate &&
    (endDate === null || date <= endDate) &&
    weekdays.includes(getWeekday(date)) &&
    weekCount % intervalWeeks === 0
  );
}

export function listOccurrences(
  recurrence: Recurrence,
  from: string,
  to: string,
): string[] {
  return listDates(from, to).filter(date => isOccurrence(recurrence, date));
}

/** Returns the first occurrence on or after `from`, or null if none is left. */
export function findNextOccurrence(
  recurrence: Recurrence,
  from: string,
): string | null {
  const first = from > recurrence.startDate ? from : recurrence.startDate;
  const last = addDays(first, recurrence.intervalWeeks * 7);
  return listOccurrences(recurrence, first, last)[0] ?? null;
}

/** A new interval counts from the first job on or after `from`. */
export function createRepeatPatch(
  repeat: Recurrence,
  { from, ...fields }: UpdateRepeat,
): Omit<UpdateRepeat, 'from'> & Pick<Repeat, 'anchorDate'> {
  const { intervalWeeks = repeat.intervalWeeks, weekdays = repeat.weekdays } =
    fields;
  const firstDate = from > repeat.startDate ? from : repeat.startDate;
  const anchorDate =
    intervalWeeks === repeat.intervalWeeks
      ? repeat.anchorDate
      : findFirstWeekday(firstDate, weekdays);
  return { ...fields, anchorDate };
}

/** Returns the first date from `today` on where `edit` may add or drop a job, or null. */
export function findRecurrenceChangeDate(
  repeat: Recurrence,
  edit: UpdateRepeat,
  today: string,
): string | null {
  const changesPattern = (edit.weekdays ?? edit.intervalWeeks) !== undefined;
  const endDates =
    edit.endDate === undefined ? [] : [repeat.endDate, edit.endDate];
  const [firstDate] = [
    ...(changesPattern ? [edit.from] : []),
    ...endDates.flatMap(date => (date === null ? [] : addDays(date, 1))),
  ].sort();
  if (firstDate === undefined) {
    return null;
  }
  return firstDate > today ? firstDate : today;
}

/** Returns the workers of a job on `date` after `handOvers`, applied in order. */
export function applyHandOvers(
  workerIds: readonly string[],
  date: string,
  handOvers: readonly HandOver[],
): string[] {
  const result = new Set(workerIds);
  for (const { fromWorkerId, toWorkerId, from, to } of handOvers) {
    if (date >= from && date <= to && result.delete(fromWorkerId)) {
      result.add(toWorkerId);
    }
  }
  return [...result];
}
