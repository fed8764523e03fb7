import { randomUUID } from 'node:crypto';
import {
  HOUR_MS,
  MINUTE_MS,
  type ReportSyncProblem,
  type UnsyncedEntry,
} from '@spruceline/contract';
import type { Transaction } from '../../../server/src/db/Transaction';
import type { JobRecorder } from './JobRecorder';
import type { JobScript } from './jobScripts';

const ENTRY_INTERVAL_MS = 4 * MINUTE_MS;

function findProblem(
  { tasks, irregularity }: JobRecorder,
  script: JobScript,
): ReportSyncProblem | undefined {
  if (script.outcome === 'refused') {
    const entries: Omit<UnsyncedEntry, 'at'>[] = [
      { type: 'start', text: '' },
      ...tasks.map(task => ({
        type: 'task_done' as const,
        taskId: task.id,
        text: task.label,
      })),
      { type: 'skip', text: 'Nobody on site' },
    ];
    return {
      id: randomUUID(),
      kind: 'write',
      code: 'job_cancelled',
      entries: entries.map((entry, index) => ({
        ...entry,
        at: new Date(script.startAt + index * ENTRY_INTERVAL_MS).toISOString(),
      })),
    };
  }
  return irregularity && script.irregularity?.isPhotoLost
    ? { id: irregularity.id, kind: 'photo', code: 'timeout', entries: [] }
    : undefined;
}

/** Stores what the worker's phone would have reported, if `script` holds a failure. */
export async function saveSyncProblem(
  transaction: Transaction,
  recorder: JobRecorder,
  script: JobScript,
): Promise<void> {
  const problem = findProblem(recorder, script);
  if (problem === undefined) {
    return;
  }
  const { job, workers } = recorder;
  await transaction.query(
    `INSERT INTO sync_problems (id, company_id, job_id, user_id, kind, code, entries, reported_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      problem.id,
      job.companyId,
      job.id,
      workers[0]?.userId,
      problem.kind,
      problem.code,
      JSON.stringify(problem.entries),
      new Date(script.startAt + 2 * HOUR_MS),
    ],
  );
}
