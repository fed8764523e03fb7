import { toCompanyTime, type ZoneOffset } from '@spruceline/contract';

/** Returns the epoch milliseconds of the company's `time` (HH:MM) on `date`. */
export function toTimestamp(
  date: string,
  time: string,
  zoneOffsets: readonly ZoneOffset[],
): number {
  const timeAsUtc = Date.parse(`${date}T${time}Z`);
  const offsetMs = toCompanyTime(timeAsUtc, zoneOffsets).getTime() - timeAsUtc;
  return timeAsUtc - offsetMs;
}
