import { applyHandOvers } from '@spruceline/contract';
import type { Transaction } from '../../db/Transaction';
import type { RepeatEntity } from '../jobs/entities';
import { findActiveWorkerIds } from '../jobs/planning/planValidation';
import { listHandOvers } from './handOverRows';

/** Resolves to a function that gives the repeat's active workers on a date, after hand-overs. */
export async function createWorkerResolver(
  transaction: Transaction,
  { id, companyId, workerIds }: RepeatEntity,
): Promise<(date: string) => string[]> {
  const handOvers = await listHandOvers(transaction, id);
  const activeIds = await findActiveWorkerIds(transaction, companyId, [
    ...workerIds,
    ...handOvers.map(handOver => handOver.toWorkerId),
  ]);
  return date =>
    applyHandOvers(workerIds, date, handOvers).filter(workerId =>
      activeIds.has(workerId),
    );
}
