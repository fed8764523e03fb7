import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { Column } from '../layout/Column';
import { TileGrid } from '../layout/TileGrid';
import { Notice } from '../ui/Notice';
import { StatTile } from '../ui/StatTile';

interface Props {
  waitingCount: number;
  failedCount: number;
  isConnected: boolean;
  onSendNow: () => void;
}

export function SyncSummary({
  waitingCount,
  failedCount,
  isConnected,
  onSendNow,
}: Props): ReactNode {
  const { t } = useTranslation('sync');
  return (
    <Column gap="sm" style={styles.summary}>
      <TileGrid>
        <StatTile
          label={t('waiting')}
          value={waitingCount}
          color={waitingCount > 0 ? 'caution' : 'ink'}
        />
        <StatTile
          label={t('failed')}
          value={failedCount}
          color={failedCount > 0 ? 'danger' : 'ink'}
        />
      </TileGrid>
      {!isConnected && (
        <Notice
          icon="shield-halved"
          title={t('offline.title')}
          message={t('offline.message')}
          action={{ label: t('offline.action'), onPress: onSendNow }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: SPACE.md },
});
