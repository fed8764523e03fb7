import type { UploadFields } from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import type { Transaction } from '../../db/Transaction';

/** Records a failed upload that takes effect in 24 hours, unless the image arrives first. */
export async function expectImage(
  transaction: Transaction,
  actor: UserActor,
  jobId: string,
  { kind, targetId }: UploadFields,
): Promise<void> {
  await transaction.query(
    `INSERT INTO sync_problems (id, company_id, job_id, user_id, kind, code, reported_at)
     VALUES ($1, $2, $3, $4, $5, 'image_missing', now() + interval '24 hours')`,
    [targetId, actor.companyId, jobId, actor.userId, kind],
  );
}

export async function clearExpectedImage(
  transaction: Transaction,
  targetId: string,
): Promise<void> {
  await transaction.query(
    `DELETE FROM sync_problems WHERE id = $1 AND kind <> 'write'`,
    [targetId],
  );
}
