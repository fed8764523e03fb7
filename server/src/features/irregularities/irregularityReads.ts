import type { Irregularity, IrregularityQuery } from '@spruceline/contract';
import { isUndefined, keyBy, omitBy, uniq } from 'es-toolkit';
import { Any, type SelectQueryBuilder } from 'typeorm';
import type { UserActor } from '../../db/Actor';
import type { Transaction } from '../../db/Transaction';
import { requireFound } from '../../http/ProblemError';
import { IrregularityEntity, JobEntity } from '../jobs/entities';
import { toIrregularity } from '../jobs/jobRecords';
import { redactIrregularity, type Viewer } from '../jobs/redaction';

export function createIrregularityQuery(
  transaction: Transaction,
  { companyId, customerId, role, userId }: UserActor,
  filter: Omit<IrregularityQuery, 'limit' | 'cursor'>,
): SelectQueryBuilder<IrregularityEntity> {
  const query = transaction.manager
    .createQueryBuilder(IrregularityEntity, 'irregularity')
    .where({ ...omitBy(filter, isUndefined), companyId });
  // Repeats the policy's condition in a form that an index serves.
  if (role === 'cleaner') {
    query.andWhere(
      'irregularity.jobId = ANY(ARRAY(SELECT job_id FROM job_workers WHERE user_id = :userId))',
      { userId },
    );
  }
  return customerId === null ? query : query.andWhere({ customerId });
}

export async function loadIrregularities(
  transaction: Transaction,
  rows: readonly IrregularityEntity[],
  viewer: Viewer,
): Promise<Irregularity[]> {
  const jobs = await transaction.manager.find(JobEntity, {
    select: { id: true, siteName: true, customerName: true },
    where: { id: Any(uniq(rows.map(row => row.jobId))) },
  });
  const jobsById = keyBy(jobs, job => job.id);
  return rows.map(row =>
    redactIrregularity(
      toIrregularity(row, requireFound(jobsById[row.jobId])),
      viewer,
    ),
  );
}

export async function readIrregularity(
  transaction: Transaction,
  id: string,
  viewer: Viewer,
): Promise<Irregularity> {
  const rows = await transaction.manager.findBy(IrregularityEntity, { id });
  const [irregularity] = await loadIrregularities(transaction, rows, viewer);
  return requireFound(irregularity);
}
