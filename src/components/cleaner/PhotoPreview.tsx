import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImageHandle } from '../../device/Device';
import { useDevice } from '../../device/DeviceContext';
import { RADIUS } from '../../theme/metrics';
import { ZoomableImage } from '../ui/ZoomableImage';

export function PhotoPreview({ fileName }: { fileName: string }): ReactNode {
  const { t } = useTranslation('cleaner');
  const { files } = useDevice();
  // Undefined while loading; null if the file cannot be opened.
  const [image, setImage] = useState<ImageHandle | null>();

  useEffect(() => {
    const imagePromise = files.openLocalImage(fileName).catch(() => null);
    void imagePromise.then(setImage);
    return () => void imagePromise.then(handle => handle?.release());
  }, [files, fileName]);

  return (
    <ZoomableImage
      label={t('photo.preview')}
      source={image?.source ?? null}
      placeholder={image === null ? 'failed' : 'loading'}
      style={styles.preview}
    />
  );
}

const styles = StyleSheet.create({
  preview: { height: 220, borderRadius: RADIUS.card },
});
