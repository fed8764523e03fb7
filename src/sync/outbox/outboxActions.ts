import type { NewWrite } from '../../store/Write';
import { isJobWrite } from '../jobs/jobWrites';
import type { UserContext } from '../UserContext';

/** Stores all of `newWrites` and returns their ids, or throws StorageFullError. */
export function enqueueWrites(
  { device, outbox }: UserContext,
  newWrites: readonly NewWrite[],
): string[] {
  const createdAt = new Date().toISOString();
  const writes = newWrites.map(write => ({
    ...write,
    id: device.createId(),
    createdAt,
  }));
  outbox.append(writes);
  return writes.map(write => write.id);
}

/** Queues the failed writes and uploads with `ids` again. */
export function retryItems(
  { outbox, uploads }: UserContext,
  ids: readonly string[],
): void {
  outbox.update(ids, () => ({ failure: undefined }));
  uploads.update(ids, () => ({ failure: undefined, tries: 0 }));
}

/** Deletes the writes and uploads with `ids`, and their image files. */
export async function discardItems(
  { device, outbox, uploads, problemReports }: UserContext,
  ids: readonly string[],
): Promise<void> {
  const idSet = new Set(ids);
  const writes = outbox.getItems().filter(write => idSet.has(write.id));
  const attachments = [
    ...writes.flatMap(write => write.attachment ?? []),
    ...uploads.getItems().filter(upload => idSet.has(upload.id)),
  ];
  // A report that the device forgets is never withdrawn: admins keep the work.
  const jobIds = new Set(
    writes.filter(isJobWrite).map(write => write.recordId),
  );
  problemReports.remove(
    problemReports
      .getItems()
      .filter(report => jobIds.has(report.recordId))
      .map(report => report.id),
  );
  outbox.remove(ids);
  uploads.remove(ids);
  await Promise.all(
    attachments.map(({ localPath }) => device.files.deleteFile(localPath)),
  );
}
