import { createStore, del, get, set } from 'idb-keyval';
import { StorageFullError } from '../../types/StorageFullError';
import type { FileStore, ImageHandle, SharedFile } from '../Device';
import { createImageFileName, getImageMimeType } from '../imageFormat';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export interface BrowserFileStore extends FileStore {
  /** Resolves to the new file's name. */
  saveJpeg(image: Blob): Promise<string>;
}

function createImageHandle(image: Blob): ImageHandle {
  const uri = URL.createObjectURL(image);
  return { source: { uri }, release: () => URL.revokeObjectURL(uri) };
}

export function createBrowserFileStore(databaseName: string): BrowserFileStore {
  const store = createStore(databaseName, 'files');

  // Stored as ArrayBuffer, because Safari's private mode cannot store a Blob.
  async function writeFile(
    extension: 'jpg' | 'png',
    content: ArrayBuffer,
  ): Promise<string> {
    const fileName = createImageFileName(extension);
    try {
      await set(fileName, content, store);
    } catch (error) {
      throw new StorageFullError(fileName, error);
    }
    return fileName;
  }

  async function readFile(fileName: string): Promise<File | null> {
    const content = await get<ArrayBuffer>(fileName, store);
    return content
      ? new File([content], fileName, { type: getImageMimeType(fileName) })
      : null;
  }

  return {
    saveJpeg: async image => writeFile('jpg', await image.arrayBuffer()),
    async savePng(base64) {
      const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
      return writeFile('png', bytes.buffer);
    },
    getUploadPart: readFile,
    deleteFile: fileName => del(fileName, store),
    async openLocalImage(fileName) {
      const file = await readFile(fileName);
      if (!file) {
        throw new Error(`Image file ${fileName} does not exist.`);
      }
      return createImageHandle(file);
    },
    // An <img> element cannot send the Authorization header.
    async openRemoteImage({ url, headers }) {
      const response = await fetch(url, { headers });
      if (!response.ok) {
        throw new Error(`GET ${url} returned status ${response.status}.`);
      }
      return createImageHandle(await response.blob());
    },
  };
}

export async function downloadFile(file: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([file.content], { type: file.mimeType }),
  );
  link.download = file.fileName;
  link.click();
  // Safari reads the URL only after the user confirms the download.
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}
