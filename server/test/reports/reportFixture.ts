import { type Job, MINUTE_MS } from '@spruceline/contract';
import { parse } from 'csv-parse/sync';
import type { TestCompany } from '../support/companyFixture';
import {
  completeJob,
  planJob,
  requireSuccess,
  startJob,
  tickTask,
} from '../support/jobFixture';

type WorkOptions = Parameters<typeof planJob>[1] & {
  startedAt?: string;
  skipReason?: string;
};

/** Plans a job that cleaner A completes in `minutes`, with one of four tasks done. */
export async function workJob(
  company: TestCompany,
  minutes: number,
  {
    date = '2026-01-15',
    startedAt = `${date}T17:00:00Z`,
    skipReason,
    ...plan
  }: WorkOptions = {},
): Promise<Job> {
  const { cleanerA } = company;
  const job = await planJob(company, { date, ...plan });
  await requireSuccess(startJob(cleanerA, job, { at: startedAt }));
  await requireSuccess(tickTask(cleanerA, job, 0, { at: startedAt }));
  const at = new Date(
    Date.parse(startedAt) + minutes * MINUTE_MS,
  ).toISOString();
  return requireSuccess(completeJob(cleanerA, job, { at, skipReason }));
}

export function parseCsv(
  bytes: Buffer,
  delimiter = ',',
): Record<string, string>[] {
  return parse(bytes, { bom: true, columns: true, delimiter });
}
