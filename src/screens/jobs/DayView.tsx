import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Column';
import { ListDetail } from '../../components/layout/ListDetail';
import { PlannedJobRow } from '../../components/planning/PlannedJobRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { Skeleton } from '../../components/ui/Skeleton';
import { useIsWide } from '../../hooks/useIsWide';
import { SPACE } from '../../theme/metrics';
import { AdminJobReport } from '../report/AdminJobReport';
import type { JobCalendar } from './useJobCalendar';

interface Props {
  date: string;
  calendar: JobCalendar;
  empty: ReactNode;
  selectedJobId: string | undefined;
  onSelectJob: (jobId: string) => void;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function DayView({
  date,
  calendar,
  empty,
  selectedJobId,
  onSelectJob,
  children,
}: Props): ReactNode {
  const { t } = useTranslation('planning');
  const navigation = useNavigation();
  const isWide = useIsWide();
  const openJob = isWide
    ? onSelectJob
    : (jobId: string) => navigation.navigate('Report', { jobId });
  const placeholder = calendar.dayJobs.length > 0 && (
    <EmptyState
      icon="clipboard-list"
      title={t('jobs.selectTitle')}
      message={t('jobs.selectMessage')}
    />
  );
  return (
    <ListDetail
      list={
        <List
          data={calendar.dayJobs}
          query={calendar.query}
          empty={empty}
          skeleton={<Skeleton height={72} />}
          keyExtractor={job => job.id}
          ListHeaderComponent={
            <Column style={styles.header}>{children}</Column>
          }
          renderItem={({ item: job }) => (
            <PlannedJobRow
              job={job}
              date={date}
              selected={isWide && job.id === selectedJobId}
              onPress={() => openJob(job.id)}
            />
          )}
        />
      }
      detail={
        selectedJobId ? (
          <AdminJobReport key={selectedJobId} jobId={selectedJobId} />
        ) : (
          placeholder
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
});
