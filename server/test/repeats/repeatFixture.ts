import type { Job, Repeat } from '@spruceline/contract';
import { onTestFinished, vi } from 'vitest';
import type { TestCompany } from '../support/companyFixture';
import { createJobRequest, requireSuccess } from '../support/jobFixture';

// The clocks in Berlin change on 29 March 2026.
export const FRIDAY = '2026-03-13';
export const MONDAYS = ['2026-03-16', '2026-03-23', '2026-03-30', '2026-04-06'];

/** Sets the server's date until the test ends. PostgreSQL keeps the real time. */
export function setToday(date: string) {
  vi.useFakeTimers({
    toFake: ['Date'],
    now: new Date(`${date}T11:00:00Z`),
    shouldAdvanceTime: true,
  });
  onTestFinished(() => void vi.useRealTimers());
}

/** Every Monday from `FRIDAY` on, unless `fields` differ. */
export function createRepeat(
  company: TestCompany,
  fields: object = {},
): Promise<Repeat> {
  const { date, ...plan } = createJobRequest(company);
  return requireSuccess(
    company.admin.post('/repeats', {
      ...plan,
      startDate: FRIDAY,
      weekdays: [1],
      intervalWeeks: 1,
      ...fields,
    }),
  );
}

export async function listJobs(
  { admin }: TestCompany,
  repeat: Repeat,
): Promise<Job[]> {
  return (await admin.get(`/jobs?repeatId=${repeat.id}&order=asc&details=true`))
    .body.items;
}

export async function listScheduledDates(company: TestCompany, repeat: Repeat) {
  return (await listJobs(company, repeat))
    .filter(job => job.status === 'scheduled')
    .map(job => job.date);
}
