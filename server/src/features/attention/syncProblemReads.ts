import type { AttentionGroup, SyncProblem } from '@spruceline/contract';
import type { Transaction } from '../../db/Transaction';
import { findRemedy, type ProblemContext } from './findRemedy';

interface SyncProblemFilter {
  companyId: string;
  id?: string;
  jobId?: string;
  isUpload?: boolean;
  dismissed?: boolean;
  before?: Pick<SyncProblem, 'reportedAt' | 'id'>;
  limit?: number;
}

interface SyncProblemRow extends Omit<SyncProblem, 'remedy'> {
  context: Omit<ProblemContext, 'kind' | 'code' | 'hasRemovedTask'>;
  labelsByTaskId: Record<string, string> | null;
}

const MATCHES_FILTER = `
    p.company_id = $1 AND reported_at <= now()
    AND ($2::uuid IS NULL OR p.id = $2)
    AND ($3::uuid IS NULL OR job_id = $3)
    AND ($4::boolean IS NULL OR (kind <> 'write') = $4)
    AND ($5::boolean IS NULL OR dismissed = $5)`;

const SELECT_SYNC_PROBLEMS = `
  SELECT p.id, kind, code, entries, user_id, u.name AS user_name, reported_at, dismissed,
    CASE WHEN job_id IS NOT NULL THEN json_build_object(
      'id', j.id, 'date', j.date, 'siteName', j.site_name, 'customerName', j.customer_name,
      'workerIds', ARRAY(SELECT user_id FROM job_workers WHERE job_id = j.id)
    ) END AS job,
    json_build_object(
      'jobStatus', j.status, 'isUserActive', u.active,
      'isAssigned', EXISTS (SELECT FROM job_workers WHERE job_id = j.id AND user_id = u.id),
      'isSubscriptionActive', coalesce(c.subscription_until > now(), false)
    ) AS context,
    (SELECT json_object_agg(id, label) FROM task_entries WHERE job_id = j.id AND kind = 'write') AS labels_by_task_id
  FROM sync_problems p JOIN users u ON u.id = user_id JOIN companies c ON c.id = p.company_id
  LEFT JOIN jobs j ON j.id = job_id
  WHERE ${MATCHES_FILTER}
    AND ($6::timestamptz IS NULL OR (reported_at, p.id) < ($6, $7))
  ORDER BY reported_at DESC, p.id DESC LIMIT $8`;

function toSyncProblem(row: SyncProblemRow): SyncProblem {
  const { context, labelsByTaskId, ...problem } = row;
  const findLabel = (taskId = ''): string | undefined =>
    labelsByTaskId?.[taskId];
  // The first entry is the refused one; the others wait behind it.
  const refusedTaskId = problem.entries[0]?.taskId;
  const hasRemovedTask =
    refusedTaskId !== undefined && findLabel(refusedTaskId) === undefined;
  return {
    ...problem,
    entries: problem.entries.map(entry => ({
      ...entry,
      text: entry.text || (findLabel(entry.taskId) ?? ''),
    })),
    remedy: findRemedy({ ...problem, ...context, hasRemovedTask }),
  };
}

function getFilterValues({
  companyId,
  id,
  jobId,
  isUpload,
  dismissed,
}: SyncProblemFilter): unknown[] {
  return [companyId, id, jobId, isUpload, dismissed];
}

/** Newest first. */
export async function findSyncProblems(
  transaction: Transaction,
  filter: SyncProblemFilter,
): Promise<SyncProblem[]> {
  const rows = await transaction.query<SyncProblemRow>(SELECT_SYNC_PROBLEMS, [
    ...getFilterValues(filter),
    filter.before?.reportedAt,
    filter.before?.id,
    filter.limit,
  ]);
  return rows.map(toSyncProblem);
}

/** `count` ignores `limit`. */
export async function findSyncProblemGroup(
  transaction: Transaction,
  filter: SyncProblemFilter,
): Promise<AttentionGroup<SyncProblem>> {
  const [items, [total]] = await Promise.all([
    findSyncProblems(transaction, filter),
    transaction.query<{ count: number }>(
      `SELECT count(*) FROM sync_problems p WHERE ${MATCHES_FILTER}`,
      getFilterValues(filter),
    ),
  ]);
  return { count: total?.count ?? 0, items };
}
