import type ImageEditor from '@react-native-community/image-editor';
import { noop } from 'es-toolkit';
import type * as ImagePicker from 'react-native-image-picker';
import type { Camera, PhotoResult } from '../Device';
import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE } from '../imageFormat';
import type { PhoneFileStore } from './phoneFiles';

// A quality below 1 makes the picker re-encode HEIC as JPEG and drop metadata.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_EDGE,
  maxHeight: PHOTO_MAX_EDGE,
  quality: PHOTO_JPEG_QUALITY,
  assetRepresentationMode: 'compatible',
  // The picker's own file is in a cache that the system may clear at any time.
  includeBase64: true,
} as const;

/** JPEG's magic number in base64. The picker's `type` follows the file name. */
const JPEG_PREFIX = '/9j/';

interface PhoneCameraDependencies {
  picker: Pick<typeof ImagePicker, 'launchCamera' | 'launchImageLibrary'>;
  editor: Pick<typeof ImageEditor, 'cropImage'>;
  requestCameraAccess(): Promise<boolean>;
  files: PhoneFileStore;
  unlink(uri: string): Promise<void>;
}

export function createPhoneCamera({
  picker,
  editor,
  requestCameraAccess,
  files,
  unlink,
}: PhoneCameraDependencies): Camera {
  function deleteCacheFile(uri: string): Promise<void> {
    // `unlink` rejects if the system has already cleared the file.
    return unlink(uri).catch(noop);
  }

  /** The picker keeps the format of a PNG, GIF or WebP. Resolves to base64. */
  async function readAsJpeg(
    uri: string,
    { base64, width = 0, height = 0 }: ImagePicker.Asset,
  ): Promise<string> {
    if (base64?.startsWith(JPEG_PREFIX)) {
      return base64;
    }
    const jpeg = await editor.cropImage(uri, {
      offset: { x: 0, y: 0 },
      size: { width, height },
      format: 'jpeg',
      quality: PHOTO_JPEG_QUALITY,
      includeBase64: true,
    });
    await deleteCacheFile(jpeg.uri);
    return jpeg.base64;
  }

  async function savePhoto({
    assets,
    didCancel,
  }: ImagePicker.ImagePickerResponse): Promise<PhotoResult> {
    const asset = assets?.[0];
    if (!asset?.uri) {
      return { status: didCancel ? 'cancelled' : 'failed' };
    }
    const base64 = await readAsJpeg(asset.uri, asset).catch(() => null);
    await deleteCacheFile(asset.uri);
    if (base64 === null) {
      return { status: 'failed' };
    }
    try {
      return { status: 'picked', fileName: await files.saveJpeg(base64) };
    } catch {
      return { status: 'storage_full' };
    }
  }

  return {
    async pickPhoto(source) {
      if (source === 'library') {
        return savePhoto(await picker.launchImageLibrary(PICKER_OPTIONS));
      }
      // Without access, the iOS picker shows a black preview and no error.
      return (await requestCameraAccess())
        ? savePhoto(await picker.launchCamera(PICKER_OPTIONS))
        : { status: 'denied' };
    },
  };
}
