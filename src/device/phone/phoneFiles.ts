import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { StorageFullError } from '../../types/StorageFullError';
import type { FileStore, ImageHandle } from '../Device';
import { createImageFileName, getImageMimeType } from '../imageFormat';

type FileSystem = Pick<
  typeof ReactNativeFs,
  'exists' | 'mkdir' | 'unlink' | 'writeFile'
>;

export interface PhoneFileStore extends FileStore {
  /** Resolves to the new file's name. */
  saveJpeg(base64: string): Promise<string>;
}

function createImageHandle(source: ImageHandle['source']): ImageHandle {
  return { source, release: () => {} };
}

/** Callers keep only file names, because an iOS update changes `directory`. */
export function createPhoneFileStore(
  fileSystem: FileSystem,
  directory: string,
): PhoneFileStore {
  const getPath = (fileName: string): string => `${directory}/${fileName}`;

  async function findUri(fileName: string): Promise<string | null> {
    const path = getPath(fileName);
    return (await fileSystem.exists(path)) ? `file://${encodeURI(path)}` : null;
  }

  async function saveImage(
    extension: 'jpg' | 'png',
    base64: string,
  ): Promise<string> {
    const fileName = createImageFileName(extension);
    try {
      await fileSystem.mkdir(directory);
      await fileSystem.writeFile(getPath(fileName), base64, 'base64');
    } catch (error) {
      throw new StorageFullError(fileName, error);
    }
    return fileName;
  }

  return {
    saveJpeg: base64 => saveImage('jpg', base64),
    savePng: base64 => saveImage('png', base64),
    // Android reports the upload of a missing file as a network error.
    async getUploadPart(name) {
      const uri = await findUri(name);
      return uri === null ? null : { uri, name, type: getImageMimeType(name) };
    },
    async deleteFile(fileName) {
      if (await fileSystem.exists(getPath(fileName))) {
        await fileSystem.unlink(getPath(fileName));
      }
    },
    async openLocalImage(fileName) {
      const uri = await findUri(fileName);
      if (uri === null) {
        throw new Error(`Image file ${fileName} does not exist.`);
      }
      return createImageHandle({ uri });
    },
    // On Android, Image drops `headers` unless its source is an array.
    openRemoteImage: async ({ url, headers }) =>
      createImageHandle([{ uri: url, headers }]),
  };
}
