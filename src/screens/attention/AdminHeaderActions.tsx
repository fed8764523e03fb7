import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { useConnection } from '../../data/core/useConnection';
import { useUnsentCounts } from '../../data/core/useUnsentWork';
import { useAttention } from '../../data/office/useAttention';
import { SyncStatusButton } from '../sync/SyncStatusButton';

export function AdminHeaderActions(): ReactNode {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const { totalCount } = useAttention();
  const { unsentCount, failedCount } = useUnsentCounts();
  // While live, a write is sent at once and the button would only flicker.
  const hasWaitingWrites = useConnection().status !== 'live' && unsentCount > 0;
  return (
    <>
      <IconButton
        icon="bell"
        label={`${t('attention.title')}: ${totalCount}`}
        count={totalCount}
        onPress={() =>
          navigation.navigate('Attention', undefined, { pop: true })
        }
      />
      {(failedCount > 0 || hasWaitingWrites) && (
        <SyncStatusButton onPress={() => navigation.navigate('SyncStatus')} />
      )}
    </>
  );
}
