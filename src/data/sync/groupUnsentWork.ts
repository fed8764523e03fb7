import { groupBy, uniq } from 'es-toolkit';
import type { PendingUpload } from '../../store/PendingUpload';
import type { ProblemReport } from '../../store/ProblemReport';
import type { Write } from '../../store/Write';
import { isJobWrite } from '../../sync/jobs/jobWrites';
import { isWaitingForAdmin } from '../../sync/outbox/failures';
import type { UnsentWork } from '../../sync/outbox/syncStates';
import { getFailuresByWriteId } from '../../sync/outbox/writeOrder';
import type { UnsentGroup, UnsentRow } from '../../types/UnsentGroup';

function describeWrite(
  write: Write,
): Pick<UnsentRow, 'kind' | 'details' | 'category'> {
  const details = write.summary.detail ? [write.summary.detail] : [];
  if (!isJobWrite(write)) {
    return { kind: 'change', details };
  }
  switch (write.kind) {
    case 'job.start':
      return { kind: 'start', details };
    case 'job.task':
      return { kind: write.body.done ? 'taskDone' : 'taskNotDone', details };
    case 'job.irregularity': {
      const { category, description } = write.body;
      return { kind: 'irregularity', category, details: [description] };
    }
    case 'job.complete': {
      const { signature, skipReason = '' } = write.body;
      return {
        kind: signature ? 'signOff' : 'skip',
        details: [signature?.signerName ?? skipReason],
      };
    }
  }
}

function toWriteRow(write: Write, isBlocked: boolean): UnsentRow {
  const pendingState = isBlocked ? 'blocked' : 'waiting';
  return {
    ...describeWrite(write),
    id: write.id,
    count: 1,
    createdAt: write.createdAt,
    state: write.failure ? 'failed' : pendingState,
    failure: write.failure,
  };
}

function toUploadRow(upload: PendingUpload): UnsentRow {
  const { id, kind, createdAt, failure, tries } = upload;
  return {
    id,
    kind,
    count: 1,
    details: [],
    createdAt,
    state: failure ? 'failed' : 'waiting',
    failure,
    tries,
  };
}

function mergeTaskRows(rows: readonly UnsentRow[]): UnsentRow[] {
  const rowsByKey = new Map<string, UnsentRow>();
  for (const row of rows) {
    const isTaskRow = row.kind === 'taskDone' || row.kind === 'taskNotDone';
    const key = isTaskRow
      ? [row.kind, row.state, row.failure?.code].join()
      : row.id;
    const previous = rowsByKey.get(key);
    rowsByKey.set(key, {
      ...row,
      count: (previous?.count ?? 0) + 1,
      details: [...(previous?.details ?? []), ...row.details],
    });
  }
  return [...rowsByKey.values()];
}

/** Returns one group for each record, those with a failure first. */
export function groupUnsentWork(
  work: UnsentWork,
  reports: readonly ProblemReport[],
): UnsentGroup[] {
  const unsentWrites = work.writes.filter(write => !write.isConfirmed);
  const failures = getFailuresByWriteId(unsentWrites);
  const writesByRecord = groupBy(unsentWrites, write => write.recordId);
  const uploadsByRecord = groupBy(work.uploads, upload => upload.jobId);
  const recordIds = uniq([
    ...Object.keys(uploadsByRecord),
    ...Object.keys(writesByRecord),
  ]);

  const groups = recordIds.map((recordId): UnsentGroup => {
    const writes = writesByRecord[recordId] ?? [];
    const uploads = uploadsByRecord[recordId] ?? [];
    const items = [...writes, ...uploads];
    const failedItems = items.filter(item => item.failure);
    const discardedItems = writes.some(isWaitingForAdmin)
      ? items.filter(item => item.failure || failures.has(item.id))
      : failedItems;
    return {
      recordId,
      subject: items[0]?.summary.subject ?? '',
      rows: [
        ...mergeTaskRows(
          writes.map(write => toWriteRow(write, failures.has(write.id))),
        ),
        ...uploads.map(toUploadRow),
      ],
      failedIds: failedItems.map(item => item.id),
      discardIds: discardedItems.map(item => item.id),
      isReported:
        uploads.some(upload => upload.isReported) ||
        (writes.some(isJobWrite) &&
          reports.some(
            report => report.recordId === recordId && report.isSent,
          )),
      isWaitingForAdmin: writes.some(isWaitingForAdmin),
    };
  });
  return [
    ...groups.filter(group => group.failedIds.length > 0),
    ...groups.filter(group => group.failedIds.length === 0),
  ];
}
