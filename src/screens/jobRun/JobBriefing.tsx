import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionNote } from '../../components/permissions/PermissionNote';
import { BarRow } from '../../components/ui/BarRow';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useLocationWatch } from '../../data/location/useLocationWatch';
import { DraftNotice } from '../irregularityForm/DraftNotice';
import { useJobFields, useJobSelector } from './JobStore';

/** What a cleaner needs to know before the tasks. */
export function JobBriefing(): ReactNode {
  const { id, status, accessNotes, note } = useJobFields(
    'id',
    'status',
    'accessNotes',
    'note',
  );
  const hasFailedSync = useJobSelector(job => job.syncState === 'failed');
  const { t } = useTranslation('cleaner');
  const navigation = useNavigation();
  const isOpen = status === 'scheduled' || status === 'in_progress';
  const { permission } = useLocationWatch(useIsFocused() && isOpen);

  return (
    <>
      {hasFailedSync && (
        <Notice
          variant="error"
          message={t('job.syncFailed')}
          action={{
            label: t('job.openSyncStatus'),
            onPress: () => navigation.navigate('SyncStatus'),
          }}
        />
      )}
      {status === 'cancelled' && (
        <Notice variant="warning" icon="ban" message={t('job.cancelled')} />
      )}
      {status === 'completed' && (
        <Notice variant="success" message={t('job.completed')} />
      )}
      <DraftNotice jobId={id} />
      {isOpen && permission === 'denied' && <PermissionNote kind="location" />}
      {accessNotes ? (
        <BarRow title={t('job.accessNotes')} color="info" icon="key">
          <Text>{accessNotes}</Text>
        </BarRow>
      ) : null}
      {note ? (
        <BarRow title={t('job.note')} color="info" icon="note-sticky">
          <Text>{note}</Text>
        </BarRow>
      ) : null}
    </>
  );
}
