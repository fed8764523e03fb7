import type {
  ChangeTasksResult,
  Irregularity,
  Job,
  ProblemCode,
} from '@spruceline/contract';
import type { Write } from '../../store/Write';
import { jobKeys } from '../jobs/jobKeys';
import { isTaskWrite } from '../jobs/jobWrites';
import { isWriteRefusal } from '../signOutReasons';
import type { UserContext } from '../UserContext';
import { createFailure, createTaskFailure } from './failures';
import type { Batch } from './selectBatch';
import { sendUpload } from './sendUpload';

function storeReply(context: UserContext, write: Write, reply: unknown): void {
  if (write.reply === 'job') {
    context.jobCache.storeJob(reply as Job);
  } else if (write.reply === 'irregularity') {
    context.jobCache.storeIrregularity(reply as Irregularity);
  }
}

async function queueAttachment(
  context: UserContext,
  { attachment, recordId: jobId, summary, createdAt }: Write,
): Promise<void> {
  const { uploads } = context;
  if (
    !attachment ||
    uploads.getItems().some(({ id }) => id === attachment.targetId)
  ) {
    return;
  }
  const id = attachment.targetId;
  const upload = { ...attachment, id, jobId, summary, createdAt, tries: 0 };
  try {
    uploads.append([upload]);
  } catch {
    // The device is full, and uploading the image is what frees space.
    await sendUpload(context, upload);
  }
}

async function sendWrite(context: UserContext, write: Write): Promise<void> {
  const { id, method, path, body } = write;
  const headers = { 'Idempotency-Key': id };
  const reply = await context.api.request({ method, path, body, headers });
  // A resend has no reply if the user can no longer read its record.
  if (reply) {
    storeReply(context, write, reply);
  }
  await queueAttachment(context, write);
  context.outbox.updateInMemory([id], () => ({ isConfirmed: true }));
}

async function sendTaskWrites(
  { api, jobCache, outbox }: UserContext,
  batch: Batch,
): Promise<void> {
  const [{ path, recordId }] = batch;
  const result = await api.patch<ChangeTasksResult>(path, {
    changes: batch.map(({ id, body }) => ({ ...body, writeId: id })),
  });
  const codes = new Map(
    result.refused.map(({ writeId, code }) => [writeId, code]),
  );
  const isCached = jobCache.storeTaskChanges(recordId, result);
  outbox.update([...codes.keys()], write => ({
    failure: createTaskFailure(write, codes.get(write.id) as ProblemCode),
  }));
  outbox.updateInMemory(
    batch.map(write => write.id).filter(id => !codes.has(id)),
    () => ({
      isConfirmed: true,
      invalidates: isCached ? [] : [jobKeys.detail(recordId)],
    }),
  );
}

/** Marks each write confirmed or failed. Rejects if the batch must be resent. */
export async function sendBatch(
  context: UserContext,
  batch: Batch,
): Promise<void> {
  try {
    await (isTaskWrite(batch[0])
      ? sendTaskWrites(context, batch)
      : sendWrite(context, batch[0]));
  } catch (error) {
    if (!isWriteRefusal(error)) {
      throw error;
    }
    context.outbox.update(
      batch.map(write => write.id),
      write => ({ failure: createFailure(write, error.code) }),
    );
  }
}
