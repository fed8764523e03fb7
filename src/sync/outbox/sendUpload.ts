import type { PendingUpload } from '../../store/PendingUpload';
import type { UserContext } from '../UserContext';

/** Uploads one image, then deletes its file. Rejects if the request fails. */
export async function sendUpload(
  { api, device, jobCache, uploads }: UserContext,
  upload: Omit<PendingUpload, 'sequence'>,
): Promise<void> {
  const file = await device.files.getUploadPart(upload.localPath);
  if (file === null) {
    uploads.update([upload.id], () => ({
      failure: { code: 'file_missing' },
    }));
    return;
  }
  const form = new FormData();
  form.append('kind', upload.kind);
  form.append('targetId', upload.targetId);
  // React Native's FormData takes a file descriptor in place of a Blob.
  form.append('file', file as Blob);
  const { url } = await api.post<{ url: string }>('/uploads', form);
  jobCache.storeImageUrl(upload.jobId, upload.targetId, url);
  uploads.remove([upload.id]);
  await device.files.deleteFile(upload.localPath);
}
