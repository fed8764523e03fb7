import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { SyncSummary } from '../../components/sync/SyncSummary';
import { UnsentGroupCard } from '../../components/sync/UnsentGroupCard';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { useConnection } from '../../data/core/useConnection';
import { useUnsentCounts } from '../../data/core/useUnsentWork';
import { useRefusedCustomers } from '../../data/customers/useRefusedCustomers';
import { useSyncStatus } from '../../data/sync/useSyncStatus';
import { useIsWide } from '../../hooks/useIsWide';
import { SPACE } from '../../theme/metrics';
import { LiveBadge } from '../shared/LiveBadge';

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useNavigation();
  const isWide = useIsWide();
  const connection = useConnection();
  const { unsentCount, failedCount } = useUnsentCounts();
  const { groups, sendNow, retryGroup, discardGroup } = useSyncStatus();
  const refusedCustomers = useRefusedCustomers();
  const [discardRecordId, setDiscardRecordId] = useState<string | null>(null);
  const groupToDiscard = groups.find(
    group => group.recordId === discardRecordId && group.discardIds.length > 0,
  );

  // An automatic retry can succeed while the dialog is open.
  if (discardRecordId !== null && !groupToDiscard) {
    setDiscardRecordId(null);
  }

  return (
    <Screen
      narrow
      scroll={false}
      title={t('title')}
      actions={!isWide && <LiveBadge />}
    >
      <List
        data={groups}
        gap={SPACE.md}
        keyExtractor={group => group.recordId}
        ListHeaderComponent={
          groups.length > 0 ? (
            <SyncSummary
              waitingCount={unsentCount - failedCount}
              failedCount={failedCount}
              isConnected={connection.status === 'live'}
              onSendNow={sendNow}
            />
          ) : null
        }
        renderItem={({ item: group }) => (
          <UnsentGroupCard
            group={group}
            onEdit={
              refusedCustomers.some(({ id }) => id === group.recordId)
                ? () =>
                    navigation.navigate('CustomerEdit', {
                      customerId: group.recordId,
                    })
                : undefined
            }
            onRetry={() => retryGroup(group)}
            onDiscard={() => setDiscardRecordId(group.recordId)}
          />
        )}
        empty={
          <EmptyState
            icon="circle-check"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      {groupToDiscard && (
        <ConfirmDialog
          destructive
          title={t('discard.title', {
            count: groupToDiscard.discardIds.length,
          })}
          message={t('discard.message', { subject: groupToDiscard.subject })}
          confirmLabel={t('common:actions.discard')}
          cancelLabel={t('discard.keep')}
          onConfirm={() => discardGroup(groupToDiscard)}
          onClose={() => setDiscardRecordId(null)}
        />
      )}
    </Screen>
  );
}
