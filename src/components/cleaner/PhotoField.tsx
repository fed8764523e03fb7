import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoResult } from '../../device/Device';
import { useDevice } from '../../device/DeviceContext';
import { SPACE } from '../../theme/metrics';
import { Row } from '../layout/Row';
import { PermissionNote } from '../permissions/PermissionNote';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { PhotoPreview } from './PhotoPreview';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'images' },
] as const;

type PhotoSource = (typeof SOURCES)[number]['source'];

interface Props {
  /** The name of a file in the device's FileStore. */
  value: string | null;
  onChange: (fileName: string | null) => void;
}

export function PhotoField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('cleaner');
  const { camera, files } = useDevice();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [status, setStatus] = useState<PhotoResult['status']>();
  const hasFailed = status === 'failed' || status === 'storage_full';

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setActiveSource(source);
    const result = await camera
      .pickPhoto(source)
      .finally(() => setActiveSource(null));
    setStatus(result.status);
    if (result.status === 'picked') {
      onChange(result.fileName);
    }
  }

  function removePhoto(fileName: string): void {
    onChange(null);
    void files.deleteFile(fileName);
  }

  return (
    <Field
      label={t('photo.label')}
      error={hasFailed ? t(`photo.errors.${status}`) : undefined}
    >
      {value === null ? (
        <Row wrap>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              variant="outline"
              icon={icon}
              label={t(`photo.${source}`)}
              loading={activeSource === source}
              onPress={() => void pickPhoto(source)}
              style={styles.source}
            />
          ))}
        </Row>
      ) : (
        <View>
          <PhotoPreview key={value} fileName={value} />
          <View style={styles.remove}>
            <IconButton
              icon="trash"
              label={t('photo.remove')}
              onPress={() => removePhoto(value)}
            />
          </View>
        </View>
      )}
      {status === 'denied' && <PermissionNote kind="camera" />}
    </Field>
  );
}

const styles = StyleSheet.create({
  source: { flexGrow: 1 },
  remove: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
