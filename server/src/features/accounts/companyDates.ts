import { getCompanyDate, getEarliestOpenDate } from '@spruceline/contract';
import { getZoneOffsets } from './zoneOffsets';

interface CompanyDates {
  today: string;
  /** A scheduled job on or after this date is on Today or ahead. */
  earliestOpenDate: string;
}

export function getCompanyDates(
  timeZone: string,
  now: number = Date.now(),
): CompanyDates {
  const zoneOffsets = getZoneOffsets(timeZone);
  return {
    today: getCompanyDate(now, zoneOffsets),
    earliestOpenDate: getEarliestOpenDate(now, zoneOffsets),
  };
}
