import type { Camera, PickedDocument } from '../Device';
import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE } from '../imageFormat';
import type { BrowserFileStore } from './browserFiles';

/** Resolves to null on cancel. */
function pickFile(accept: string, capture?: string): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.hidden = true;
  if (capture) {
    input.setAttribute('capture', capture);
  }
  // Safari on iOS fires no change event on a detached input.
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

/** Applies the EXIF orientation and drops all metadata. */
async function encodeResizedJpeg(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    PHOTO_MAX_EDGE / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(bitmap.width * scale)),
    Math.max(1, Math.round(bitmap.height * scale)),
  );
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas returned no 2D context.');
  }
  // JPEG has no alpha channel, so transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_JPEG_QUALITY,
  });
}

export function createBrowserCamera(files: BrowserFileStore): Camera {
  return {
    async pickPhoto(source) {
      const file = await pickFile(
        'image/*',
        source === 'camera' ? 'environment' : undefined,
      );
      if (!file) {
        return { status: 'cancelled' };
      }
      const jpeg = await encodeResizedJpeg(file).catch(() => null);
      if (!jpeg) {
        return { status: 'failed' };
      }
      try {
        return { status: 'picked', fileName: await files.saveJpeg(jpeg) };
      } catch {
        return { status: 'storage_full' };
      }
    },
  };
}

/** `extensions` may be given with or without the leading dot. */
export async function pickDocument(
  extensions: string[],
): Promise<PickedDocument | null> {
  const file = await pickFile(
    extensions.map(extension => extension.replace(/^\.?/, '.')).join(','),
  );
  return file && { name: file.name, size: file.size, part: file };
}
