import type { MinutesQuery } from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';

/** The condition on `jobs` that totals and lines share. It takes `getSelectionValues`. */
export const JOB_SELECTION = `
  jobs.company_id = $1 AND jobs.status = 'completed' AND jobs.date BETWEEN $2 AND $3
  AND ($4::uuid IS NULL OR jobs.customer_id = $4)
  AND ($5::uuid IS NULL OR jobs.id = ANY (ARRAY(
    SELECT job_id FROM job_workers WHERE user_id = $5 AND date BETWEEN $2 AND $3
  )))
  AND ($6::boolean IS NULL OR jobs.invoiced = $6)`;

export function getSelectionValues(
  { companyId }: UserActor,
  { from, to, customerId, workerId, invoiced }: MinutesQuery,
): unknown[] {
  return [companyId, from, to, customerId, workerId, invoiced];
}
