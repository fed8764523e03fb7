import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Job } from '@spruceline/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Column';
import { PermissionNote } from '../../components/permissions/PermissionNote';
import { BarRow } from '../../components/ui/BarRow';
import { Notice } from '../../components/ui/Notice';
import { useLocationWatch } from '../../data/location/useLocationWatch';
import { SPACE } from '../../theme/metrics';
import { DraftNotice } from '../irregularityForm/DraftNotice';
import { SiteContactCard, type SiteContactProps } from './SiteContactCard';

interface Props
  extends SiteContactProps, Pick<Job, 'id' | 'accessNotes' | 'note'> {
  hasFailedSync: boolean;
}

/** What a cleaner needs to know before the tasks. */
export const JobBriefing = memo(function JobBriefing({
  id,
  status,
  hasFailedSync,
  accessNotes,
  note,
  ...siteProps
}: Props): ReactNode {
  const { t } = useTranslation('cleaner');
  const navigation = useNavigation();
  const isOpen = status === 'scheduled' || status === 'in_progress';
  const { permission } = useLocationWatch(useIsFocused() && isOpen);

  return (
    <Column style={styles.briefing}>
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
        <BarRow
          title={t('job.accessNotes')}
          caption={accessNotes}
          color="info"
          icon="key"
        />
      ) : null}
      {note ? (
        <BarRow
          title={t('job.note')}
          caption={note}
          color="info"
          icon="note-sticky"
        />
      ) : null}
      <SiteContactCard status={status} {...siteProps} />
    </Column>
  );
});

const styles = StyleSheet.create({
  briefing: { marginBottom: SPACE.md },
});
