import {
  addDays,
  countDaysBetween,
  getCompanyDate,
  MINUTE_MS,
  toCompanyTime,
  type CsvSeparator,
  type EntryLocation,
  type ZoneOffset,
} from '@spruceline/contract';
import { memoize, once } from 'es-toolkit';
import type { TFunction } from 'i18next';

/** An ISO 8601 string or epoch milliseconds. */
type Instant = string | number;

const DATE_STYLES = {
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 7 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Thu 7 Jan */
  compact: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 7 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thursday 7 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  time: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const;
const REFERENCE_SUNDAY = '2023-01-01';

/** A `date` is a calendar day (YYYY-MM-DD). Instants are shown in company time. */
export interface Formatter {
  locale: string;
  /** The company's current day. */
  today: string;
  zoneOffsets: readonly ZoneOffset[];
  toDate(instant: Instant): string;
  formatDate(date: string, style?: DateStyle): string;
  formatDateRange(from: string, to: string): string;
  /** "Today", "Yesterday", "Tomorrow" or the date, with its year if not the current one. */
  formatDay(date: string, style?: 'compact' | 'long'): string;
  /** `weekday` is 1 for Monday to 7 for Sunday. */
  formatWeekday(weekday: number, style?: 'weekday' | 'shortWeekday'): string;
  formatTime(instant: Instant): string;
  /** `time` is HH:MM. */
  formatClockTime(time: string): string;
  /** A job's day, with its planned start time if it has one. */
  formatPlannedStart(job: { date: string; startTime: string | null }): string;
  /** "Today 18:02" */
  formatDateTime(instant: Instant): string;
  /** The time alone if `instant` is on `date`, else with its date. */
  formatTimeOn(instant: Instant, date: string): string;
  /** "8 min ago" within an hour, else as `formatTimeOn` today. */
  formatTimeAgo(instant: Instant, now: number): string;
  /** "1 h 32 min" */
  formatDuration(minutes: number): string;
  formatNumber(value: number): string;
  /** What Excel expects in this locale: a semicolon where the decimal mark is a comma. */
  readonly csvSeparator: CsvSeparator;
  /** A `ratio` below 1 never reads 100%. */
  formatPercent(ratio: number): string;
  /** "Ana, Ioana and Tomasz" */
  formatNames(names: readonly string[]): string;
  /** The address, "Away from the site" or "Address unavailable". */
  formatAddress(
    entry: Pick<EntryLocation, 'address' | 'siteProximity'>,
  ): string;
}

export function createFormatter(
  t: TFunction,
  locale: string,
  zoneOffsets: readonly ZoneOffset[],
  today: string,
): Formatter {
  // Constructing an Intl formatter costs far more than using it.
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      }),
  );
  const getNumberFormat = once(() => new Intl.NumberFormat(locale));
  const getPercentFormat = once(
    () => new Intl.NumberFormat(locale, { style: 'percent' }),
  );
  const isCurrentYear = (date: string): boolean =>
    date.slice(0, 4) === today.slice(0, 4);

  const formatter: Formatter = {
    locale,
    today,
    zoneOffsets,
    toDate: instant => getCompanyDate(instant, zoneOffsets),
    formatDate: (date, style = 'medium') =>
      getDateFormat(style).format(new Date(date)),
    formatDateRange(from, to) {
      const style =
        isCurrentYear(from) && isCurrentYear(to) ? 'short' : 'medium';
      const dates = from === to ? [from] : [from, to];
      return dates.map(date => formatter.formatDate(date, style)).join(' – ');
    },
    formatDay(date, style = 'compact') {
      const relativeDay = RELATIVE_DAYS[countDaysBetween(today, date) + 1];
      if (relativeDay) {
        return t(`time.${relativeDay}`);
      }
      const styleWithYear = style === 'long' ? 'full' : 'medium';
      return formatter.formatDate(
        date,
        isCurrentYear(date) ? style : styleWithYear,
      );
    },
    formatWeekday: (weekday, style = 'shortWeekday') =>
      formatter.formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
    formatTime: instant =>
      getDateFormat('time').format(toCompanyTime(instant, zoneOffsets)),
    formatClockTime: time =>
      getDateFormat('time').format(new Date(`${today}T${time}:00Z`)),
    formatPlannedStart: ({ date, startTime }) =>
      formatter.formatDay(date) +
      (startTime ? ` ${formatter.formatClockTime(startTime)}` : ''),
    formatDateTime: instant =>
      `${formatter.formatDay(formatter.toDate(instant))} ${formatter.formatTime(instant)}`,
    formatTimeOn(instant, date) {
      const instantDate = formatter.toDate(instant);
      const time = formatter.formatTime(instant);
      return instantDate === date
        ? time
        : `${formatter.formatDateRange(instantDate, instantDate)} ${time}`;
    },
    formatTimeAgo(instant, now) {
      const minutes = Math.floor(
        (now - new Date(instant).getTime()) / MINUTE_MS,
      );
      if (Math.abs(minutes) >= 60) {
        return formatter.formatTimeOn(instant, today);
      }
      return minutes < 1
        ? t('time.justNow')
        : t('time.ago', { duration: formatter.formatDuration(minutes) });
    },
    formatDuration(minutes) {
      const minutesText = t('time.minutes', { minutes: minutes % 60 });
      if (minutes < 60) {
        return minutesText;
      }
      const hoursText = t('time.hours', {
        hours: formatter.formatNumber(Math.floor(minutes / 60)),
      });
      return minutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
    },
    formatNumber: value => getNumberFormat().format(value),
    get csvSeparator() {
      return formatter.formatNumber(0.5).includes(',') ? 'semicolon' : 'comma';
    },
    formatPercent: ratio =>
      getPercentFormat().format(ratio < 1 ? Math.min(ratio, 0.99) : ratio),
    formatNames: names =>
      names.length < 2
        ? names.join('')
        : t('names.pair', {
            first: names.slice(0, -1).join(', '),
            last: names.at(-1),
          }),
    formatAddress: ({ address, siteProximity }) =>
      address ??
      t(siteProximity === 'away' ? 'address.away' : 'address.unavailable'),
  };
  return formatter;
}
