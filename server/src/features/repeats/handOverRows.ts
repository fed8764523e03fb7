import type { HandOver } from '@spruceline/contract';
import type { Transaction } from '../../db/Transaction';

/**
 * Stores `handOver` for each repeat that will generate jobs of its worker. The
 * share lock waits for a generation in progress, whose jobs the caller then finds.
 */
export async function insertHandOver(
  transaction: Transaction,
  companyId: string,
  { fromWorkerId, toWorkerId, from, to }: HandOver,
): Promise<void> {
  await transaction.query(
    `INSERT INTO hand_overs (company_id, repeat_id, from_worker_id, to_worker_id, from_date, to_date)
     SELECT company_id, id, $2::uuid, $3, $4, $5 FROM repeats
     WHERE company_id = $1
       AND ($2 = ANY(worker_ids) OR EXISTS (SELECT FROM hand_overs WHERE repeat_id = repeats.id AND to_worker_id = $2))
     FOR SHARE`,
    [companyId, fromWorkerId, toWorkerId, from, to],
  );
}

/** Oldest first. */
export function listHandOvers(
  transaction: Transaction,
  repeatId: string,
): Promise<HandOver[]> {
  return transaction.query(
    `SELECT from_worker_id, to_worker_id, from_date AS "from", to_date AS "to"
     FROM hand_overs WHERE repeat_id = $1 ORDER BY id`,
    [repeatId],
  );
}
