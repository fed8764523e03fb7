import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { BarRow } from '../../components/ui/BarRow';
import { SectionCard } from '../../components/ui/SectionCard';
import { SyncBadge } from '../../components/ui/SyncBadge';
import type { JobSummaryView } from '../../data/jobs/jobTypes';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';

interface Props {
  date: string;
  jobs: JobSummaryView[];
}

export function HistoryDayCard({ date, jobs }: Props): ReactNode {
  const navigation = useNavigation();
  const { formatDay, formatDuration, formatTime } = useFormat();
  return (
    <SectionCard
      title={formatDay(date, 'long')}
      caption={formatDuration(sumBy(jobs, job => job.minutes ?? 0))}
    >
      {jobs.map(job => (
        <BarRow
          key={job.id}
          title={job.siteName}
          caption={joinParts(
            job.startedAt &&
              job.finishedAt &&
              `${formatTime(job.startedAt)}–${formatTime(job.finishedAt)}`,
            job.customerName,
          )}
          numberOfLines={2}
          trailing={formatDuration(job.minutes ?? 0)}
          onPress={() => navigation.navigate('Report', { jobId: job.id })}
        >
          {job.syncState !== 'synced' && (
            <Row style={styles.badge}>
              <SyncBadge state={job.syncState} />
            </Row>
          )}
        </BarRow>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: SPACE.xs },
});
