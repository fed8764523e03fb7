import { toCompanyTime, type ZoneOffset } from '@spruceline/contract';

/** Returns company time as `YYYY-MM-DD HH:MM`, which spreadsheets parse in every locale. */
export function formatCsvInstant(
  instant: string,
  zoneOffsets: readonly ZoneOffset[],
): string {
  return toCompanyTime(instant, zoneOffsets)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
}
