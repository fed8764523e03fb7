import {
  MAX_UNSYNCED_ENTRIES,
  type ReportSyncProblem,
  type UnsyncedEntry,
} from '@spruceline/contract';
import { isEqual, uniq } from 'es-toolkit';
import type { PendingUpload } from '../../store/PendingUpload';
import type { Write } from '../../store/Write';
import { isJobWrite } from '../jobs/jobWrites';
import type { UserContext } from '../UserContext';
import { getFailuresByWriteId } from './writeOrder';

function toUnsyncedEntry(write: Write): UnsyncedEntry {
  const { subject, detail } = write.summary;
  if (!isJobWrite(write)) {
    const text = detail ? `${subject}: ${detail}` : subject;
    return { type: 'edit', at: write.createdAt, text };
  }
  const { at } = write.body;
  switch (write.kind) {
    case 'job.start':
      return { type: 'start', at, text: '' };
    case 'job.task': {
      const type = write.body.done ? 'task_done' : 'task_undone';
      return { type, at, taskId: write.body.id, text: detail ?? '' };
    }
    case 'job.irregularity':
      return { type: 'irregularity', at, text: write.body.description };
    case 'job.complete': {
      const { signature, skipReason = '' } = write.body;
      return signature
        ? { type: 'signature', at, text: signature.signerName }
        : { type: 'skip', at, text: skipReason };
    }
  }
}

/** Creates, updates or withdraws the sync problem of one record. */
async function reportRecord(
  { api, outbox, problemReports }: UserContext,
  recordId: string,
): Promise<void> {
  const report = problemReports
    .getItems()
    .find(item => item.recordId === recordId);
  const reportedIds = new Set(report?.writeIds);
  const failures = getFailuresByWriteId(outbox.getItems());
  const writes = outbox
    .getItems()
    .filter(write => write.recordId === recordId && !write.isConfirmed)
    .filter(({ id }) => failures.has(id) || reportedIds.has(id));
  if (report && writes.length === 0) {
    await api.delete(`/sync-problems/${report.id}`);
    problemReports.remove([report.id]);
    return;
  }
  const failedWrite = writes.find(write => write.failure);
  if (!failedWrite?.failure) {
    return;
  }
  const { code } = failedWrite.failure;
  const writeIds = writes.map(write => write.id);
  if (
    report?.isSent &&
    report.code === code &&
    isEqual(report.writeIds, writeIds)
  ) {
    return;
  }
  // Stored first, so that a report whose reply is lost can still be withdrawn.
  const id = report?.id ?? failedWrite.id;
  const fields = { id, recordId, code, writeIds, isSent: false };
  if (report) {
    problemReports.update([id], () => fields);
  } else {
    problemReports.append([fields]);
  }
  const body: ReportSyncProblem = {
    id,
    kind: 'write',
    jobId: isJobWrite(failedWrite) ? recordId : null,
    code,
    entries: writes.slice(0, MAX_UNSYNCED_ENTRIES).map(toUnsyncedEntry),
  };
  await api.post('/sync-problems', body);
  problemReports.update([id], () => ({ isSent: true }));
}

async function reportUpload(
  { api, uploads }: UserContext,
  { id, kind, jobId, failure }: PendingUpload,
): Promise<void> {
  await api.post('/sync-problems', { id, kind, jobId, code: failure?.code });
  uploads.update([id], () => ({ isReported: true }));
}

/** Tells admins what has failed on this device. Rejects if a request failed. */
export async function reportProblems(context: UserContext): Promise<void> {
  const { outbox, uploads, problemReports } = context;
  const recordIds = uniq(
    [
      ...outbox.getItems().filter(write => write.failure),
      ...problemReports.getItems(),
    ].map(item => item.recordId),
  );
  const results = await Promise.allSettled([
    ...recordIds.map(recordId => reportRecord(context, recordId)),
    ...uploads
      .getItems()
      .filter(upload => upload.failure && !upload.isReported)
      .map(upload => reportUpload(context, upload)),
  ]);
  const rejection = results.find(result => result.status === 'rejected');
  if (rejection) {
    throw rejection.reason;
  }
}
