import { tzOffset, tzScan } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS, type ZoneOffset } from '@spruceline/contract';
import { memoize } from 'es-toolkit';

const SCAN_START = new Date('2020-01-01T00:00:00Z');
const SCAN_HORIZON_MS = 3 * 365 * DAY_MS;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** tzScan rounds up to the hour; zones such as Australia/Adelaide change at :30. */
function findTransitionInstant(timeZone: string, roundedDate: Date): string {
  const offset = tzOffset(timeZone, roundedDate);
  let timestamp = roundedDate.getTime();
  while (tzOffset(timeZone, new Date(timestamp - QUARTER_HOUR_MS)) === offset) {
    timestamp -= QUARTER_HOUR_MS;
  }
  return new Date(timestamp).toISOString();
}

export const getZoneOffsets = memoize((timeZone: string): ZoneOffset[] => {
  const transitions = tzScan(timeZone, {
    start: SCAN_START,
    end: new Date(Date.now() + SCAN_HORIZON_MS),
  });
  return [
    {
      from: SCAN_START.toISOString(),
      offsetMinutes: tzOffset(timeZone, SCAN_START),
    },
    ...transitions.map(({ date, offset }) => ({
      from: findTransitionInstant(timeZone, date),
      offsetMinutes: offset,
    })),
  ];
});
