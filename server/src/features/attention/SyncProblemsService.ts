import { Injectable } from '@nestjs/common';
import {
  idSchema,
  instantSchema,
  type Page,
  type ReportSyncProblem,
  type SyncProblem,
  type SyncProblemQuery,
} from '@spruceline/contract';
import * as z from 'zod';
import type { UserActor } from '../../db/Actor';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { decodeCursor, toPage } from '../../http/pagination';
import { ProblemError, requireFound } from '../../http/ProblemError';
import { ImageEntity } from '../jobs/entities';
import { findSyncProblems } from './syncProblemReads';
import { UnsyncedWorkMarker } from './UnsyncedWorkMarker';

interface ChangedProblem {
  jobId: string | null;
}

// The column rounds to milliseconds, which could put now() into the future.
const NOW = `date_trunc('milliseconds', now())`;

const sortKeySchema = z.object({ reportedAt: instantSchema, id: idSchema });

async function saveFailedWrite(
  transaction: Transaction,
  actor: UserActor,
  { id, jobId = null, code, entries }: ReportSyncProblem,
): Promise<ChangedProblem[]> {
  if (jobId !== null) {
    const [job] = await transaction.query(
      'SELECT FROM jobs WHERE id = $1 UNION ALL SELECT FROM former_job_workers WHERE job_id = $1',
      [jobId],
    );
    requireFound(job);
  }
  await transaction.query(
    `INSERT INTO sync_problems (id, company_id, job_id, user_id, kind, code, reported_at)
     VALUES ($1, $2, $3, $4, 'write', $5, ${NOW}) ON CONFLICT DO NOTHING`,
    [id, actor.companyId, jobId, actor.userId, code],
  );
  // Additional work makes a dismissed problem need attention again.
  const rows = await transaction.query<ChangedProblem>(
    `UPDATE sync_problems SET code = $4, entries = $5, dismissed = dismissed AND entries @> $5
     WHERE id = $1 AND user_id = $2 AND job_id IS NOT DISTINCT FROM $3 AND kind = 'write' RETURNING job_id`,
    [id, actor.userId, jobId, code, JSON.stringify(entries)],
  );
  if (rows.length === 0) {
    throw new ProblemError('id_conflict');
  }
  return rows;
}

/** Brings forward the row that was inserted when the image was announced. */
async function saveFailedUpload(
  transaction: Transaction,
  actor: UserActor,
  { id, kind, code }: ReportSyncProblem,
): Promise<ChangedProblem[]> {
  const rows = await transaction.query<ChangedProblem>(
    `UPDATE sync_problems SET code = $4, reported_at = least(reported_at, ${NOW})
     WHERE id = $1 AND user_id = $2 AND kind = $3 RETURNING job_id`,
    [id, actor.userId, kind, code],
  );
  // The image may have arrived although the device saw every attempt fail.
  if (
    rows.length === 0 &&
    !(await transaction.manager.existsBy(ImageEntity, { id }))
  ) {
    throw new ProblemError('not_found');
  }
  return rows;
}

/** Each write here is idempotent by the problem's id. */
@Injectable()
export class SyncProblemsService {
  constructor(
    private readonly database: Database,
    private readonly marker: UnsyncedWorkMarker,
  ) {}

  listProblems(
    actor: UserActor,
    { limit, cursor, ...filter }: SyncProblemQuery,
  ): Promise<Page<SyncProblem>> {
    const before = decodeCursor(cursor, sortKeySchema);
    return this.database.readAs(actor, async transaction => {
      const items = await findSyncProblems(transaction, {
        ...filter,
        companyId: actor.companyId,
        before,
        limit: limit + 1,
      });
      return toPage(items, limit, ({ reportedAt, id }) => ({ reportedAt, id }));
    });
  }

  reportProblem(actor: UserActor, report: ReportSyncProblem): Promise<void> {
    const saveProblem =
      report.kind === 'write' ? saveFailedWrite : saveFailedUpload;
    return this.database.runAs(actor, async transaction => {
      const rows = await saveProblem(transaction, actor, report);
      await this.marker.requestUpdates(transaction, rows);
    });
  }

  /** A failed upload is not withdrawn; it ends when its image arrives. */
  withdrawProblem(actor: UserActor, id: string): Promise<void> {
    return this.database.runAs(actor, async transaction => {
      const rows = await transaction.query<ChangedProblem>(
        `DELETE FROM sync_problems WHERE id = $1 AND user_id = $2 AND kind = 'write' RETURNING job_id`,
        [id, actor.userId],
      );
      await this.marker.requestUpdates(transaction, rows);
    });
  }

  dismissProblem(actor: UserActor, id: string): Promise<SyncProblem> {
    return this.database.runAs(actor, async transaction => {
      const rows = await transaction.query<ChangedProblem>(
        'UPDATE sync_problems SET dismissed = true WHERE id = $1 AND NOT dismissed RETURNING job_id',
        [id],
      );
      await this.marker.requestUpdates(transaction, rows);
      const items = await findSyncProblems(transaction, {
        companyId: actor.companyId,
        id,
      });
      return requireFound(items[0]);
    });
  }
}
