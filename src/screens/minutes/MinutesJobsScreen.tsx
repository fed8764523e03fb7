import { LIMITS } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { MinutesJobRow } from '../../components/minutes/MinutesJobRow';
import { MinutesTiles } from '../../components/minutes/MinutesTiles';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { useLoadAllPages } from '../../data/core/useLoadAllPages';
import { useJobList } from '../../data/jobs/useJobList';
import { useMinutesReport } from '../../data/office/useMinutesReport';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import type { StackScreenProps } from '../../types/routes/params';
import { ExportButton } from './ExportButton';
import { InvoiceFooter } from './InvoiceFooter';
import { parseMinutesFilter } from './minutesFilter';
import { useFilterLabels } from './useFilterLabels';

export function MinutesJobsScreen({
  route,
  navigation,
}: StackScreenProps<'MinutesJobs'>): ReactNode {
  const { t } = useTranslation('reports');
  const filter = parseMinutesFilter(route.params, useFormat().today);
  const { customerId } = filter;
  const { names, period } = useFilterLabels(filter);
  const { data: report } = useMinutesReport(filter);
  const list = useJobList({
    ...filter,
    status: 'completed',
    limit: LIMITS.pageSize,
  });
  const { items: jobs, hasMore } = list;

  // "Mark all" acts on the listed jobs only, so a customer's list is loaded whole.
  useLoadAllPages(list, customerId !== undefined);

  return (
    <Screen
      title={joinParts(...names) || t('completedJobs')}
      subtitle={period}
      scroll={false}
      actions={<ExportButton filter={filter} disabled={jobs.length === 0} />}
      footer={
        customerId && (
          <InvoiceFooter
            key={customerId}
            customerId={customerId}
            jobs={jobs}
            isComplete={!hasMore}
          />
        )
      }
    >
      <List
        data={jobs}
        query={list}
        keyExtractor={job => job.id}
        ListHeaderComponent={
          report && <MinutesTiles customers={report.customers} />
        }
        ListHeaderComponentStyle={styles.tiles}
        empty={
          <EmptyState
            icon="chart-column"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
        renderItem={({ item: job }) => (
          <MinutesJobRow
            job={job}
            onPress={() => navigation.navigate('Report', { jobId: job.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { paddingBottom: SPACE.xl } });
