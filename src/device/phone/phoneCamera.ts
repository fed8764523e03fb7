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

interface PhoneCameraDependencies {
  picker: Pick<typeof ImagePicker, 'launchCamera' | 'launchImageLibrary'>;
  requestCameraAccess(): Promise<boolean>;
  files: PhoneFileStore;
  unlink(uri: string): Promise<void>;
}

/** Reads the magic number: the picker returns the original if re-encoding fails. */
function detectExtension(base64: string): 'jpg' | 'png' | null {
  if (base64.startsWith('/9j/')) {
    return 'jpg';
  }
  return base64.startsWith('iVBORw0KGg') ? 'png' : null;
}

export function createPhoneCamera({
  picker,
  requestCameraAccess,
  files,
  unlink,
}: PhoneCameraDependencies): Camera {
  async function savePhoto(
    response: ImagePicker.ImagePickerResponse,
  ): Promise<PhotoResult> {
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    const { base64 = '', uri } = response.assets?.[0] ?? {};
    if (uri) {
      // `unlink` rejects if the system has already cleared the picker's file.
      await unlink(uri).catch(() => {});
    }
    const extension = detectExtension(base64);
    if (extension === null) {
      return { status: 'failed' };
    }
    try {
      const fileName = await files.saveImage(extension, base64);
      return { status: 'picked', fileName };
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
