import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@spruceline/contract';
import { isEqual } from 'es-toolkit';
import { getCompanyDates } from '../../src/features/accounts/companyDates';

export const TEST_TIME_ZONE = 'Europe/Berlin';

const DEMO_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const MAX_FILE_DURATION_MS = 3 * MINUTE_MS;

export function isDayChangeNear(now: number) {
  return [TEST_TIME_ZONE, DEMO_TIME_ZONE].some(
    timeZone =>
      !isEqual(
        getCompanyDates(timeZone, now),
        getCompanyDates(timeZone, now + MAX_FILE_DURATION_MS),
      ),
  );
}

/** Keeps a browser test or a test file from spanning midnight or 06:00, when the jobs on Today change. */
export async function waitForDayChange() {
  while (isDayChangeNear(Date.now())) {
    await setTimeout(1000);
  }
}
