import type { Repeat } from '@spruceline/contract';
import type { Transaction } from '../../db/Transaction';
import { requireFound } from '../../http/ProblemError';
import type { RepeatEntity } from '../jobs/entities';

interface RepeatFilter {
  companyId: string;
  id?: string;
  customerId?: string;
  siteId?: string;
  ended?: boolean;
  after?: Pick<Repeat, 'siteName' | 'id'>;
  limit?: number;
}

const REPEAT_TABLES = `
  repeats r JOIN sites s ON s.id = r.site_id JOIN customers c ON c.id = r.customer_id
  JOIN companies ON companies.id = r.company_id`;

const PAUSED_BY = `CASE
  WHEN NOT c.active THEN 'customer_inactive'
  WHEN s.archived THEN 'site_archived'
  WHEN (subscription_until > now()) IS NOT TRUE THEN 'subscription_inactive'
  WHEN NOT EXISTS (
    SELECT FROM areas WHERE areas.site_id = s.id AND NOT areas.archived
      AND r.tasks @> jsonb_build_array(jsonb_build_object('areaId', areas.id))
  ) THEN 'areas_archived' END`;

const SELECT_REPEATS = `
  SELECT r.id, r.customer_id, c.name AS customer_name, site_id, s.name AS site_name, weekdays, interval_weeks,
    start_date, end_date, anchor_date, start_time, note, worker_ids, tasks, ${PAUSED_BY} AS paused_by
  FROM ${REPEAT_TABLES}
  WHERE r.company_id = $1
    AND ($2::uuid IS NULL OR r.id = $2)
    AND ($3::uuid IS NULL OR r.customer_id = $3)
    AND ($4::uuid IS NULL OR site_id = $4)
    AND ($5::boolean IS NULL OR coalesce(end_date < greatest($6, start_date), false) = $5)
    AND ($7::text IS NULL OR (s.name, r.id) > ($7, $8))
  ORDER BY s.name, r.id LIMIT $9`;

export function findRepeats(
  transaction: Transaction,
  today: string,
  filter: RepeatFilter,
): Promise<Repeat[]> {
  return transaction.query(SELECT_REPEATS, [
    filter.companyId,
    filter.id,
    filter.customerId,
    filter.siteId,
    filter.ended,
    today,
    filter.after?.siteName,
    filter.after?.id,
    filter.limit,
  ]);
}

/** The repeats of all companies that are not paused and have dates left to generate. */
export function listActiveRepeats(
  transaction: Transaction,
): Promise<{ id: string; generatedUntil: string; timeZone: string }[]> {
  return transaction.query(
    `SELECT r.id, generated_until, time_zone FROM ${REPEAT_TABLES}
     WHERE ${PAUSED_BY} IS NULL AND (end_date IS NULL OR end_date > generated_until)`,
  );
}

export async function lockRepeat(
  transaction: Transaction,
  id: string,
): Promise<RepeatEntity> {
  const [repeat] = await transaction.query<RepeatEntity>(
    'SELECT * FROM repeats WHERE id = $1 FOR NO KEY UPDATE',
    [id],
  );
  return requireFound(repeat);
}
