export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * The UTC offset of a company's time zone from an instant on. The server sends
 * these in ascending order because Hermes rejects some IANA zone names.
 */
export interface ZoneOffset {
  from: string;
  offsetMinutes: number;
}

/** Returns a Date whose UTC fields hold the company's local time at `instant`. */
export function toCompanyTime(
  instant: string | number,
  zoneOffsets: readonly ZoneOffset[],
): Date {
  const date = new Date(instant);
  const isoInstant = date.toISOString();
  let offsetMinutes = zoneOffsets[0]?.offsetMinutes ?? 0;
  for (const offset of zoneOffsets) {
    if (offset.from > isoInstant) {
      break;
    }
    offsetMinutes = offset.offsetMinutes;
  }
  return new Date(date.getTime() + offsetMinutes * MINUTE_MS);
}

/** Returns the company's calendar day (YYYY-MM-DD) at `instant`. */
export function getCompanyDate(
  instant: string | number,
  zoneOffsets: readonly ZoneOffset[],
): string {
  return toCompanyTime(instant, zoneOffsets).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Negative when `to` is earlier than `from`. */
export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns the ISO weekday: 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}
