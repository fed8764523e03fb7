import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconLine } from '../../components/customers/IconLine';
import { Column } from '../../components/layout/Column';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { useServerUrl } from '../../data/account/useServerUrl';
import type { PickedDocument } from '../../device/Device';
import { useDevice } from '../../device/DeviceContext';
import { SPACE } from '../../theme/metrics';
import { ImportFrame } from './ImportFrame';

// An XLS file can be chosen so that its owner is told how to convert it.
const EXTENSIONS = ['csv', 'tsv', 'txt', 'xlsx', 'xls'];

interface Props {
  isReading: boolean;
  error: unknown;
  onPick: (file: PickedDocument) => void;
}

export function FileStep({ isReading, error, onPick }: Props): ReactNode {
  const { t } = useTranslation('records');
  const { pickDocument } = useDevice();
  const serverUrl = useServerUrl();

  async function chooseFile(): Promise<void> {
    const file = await pickDocument?.(EXTENSIONS);
    if (file) {
      onPick(file);
    }
  }

  return (
    <ImportFrame step="file" error={error}>
      <Card>
        {pickDocument ? (
          <EmptyState
            icon="file-import"
            title={t('import.fileTitle')}
            message={t('import.fileMessage')}
            action={{
              label: t('import.choose'),
              icon: 'folder-open',
              loading: isReading,
              onPress: chooseFile,
            }}
          />
        ) : (
          <EmptyState
            icon="laptop"
            title={t('import.browserTitle')}
            message={t('import.browserMessage', { url: serverUrl })}
          />
        )}
      </Card>
      <Column style={styles.tips}>
        <IconLine icon="table" text={t('import.tipSources')} />
        <IconLine icon="arrows-rotate" text={t('import.tipMatching')} />
        <IconLine icon="shield-halved" text={t('import.tipSafety')} />
      </Column>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  tips: { padding: SPACE.sm },
});
