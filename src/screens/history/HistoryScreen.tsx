import { LIMITS } from '@spruceline/contract';
import { groupBy, sumBy } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Column';
import { FreezeOnBlur } from '../../components/layout/FreezeOnBlur';
import { Screen } from '../../components/layout/Screen';
import { TileGrid } from '../../components/layout/TileGrid';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { Notice } from '../../components/ui/Notice';
import { Skeleton } from '../../components/ui/Skeleton';
import { StatTile } from '../../components/ui/StatTile';
import { useLoadAllPages } from '../../data/core/useLoadAllPages';
import { useJobList } from '../../data/jobs/useJobList';
import { getMonthRange } from '../../i18n/getMonthRange';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import { HistoryDayCard } from './HistoryDayCard';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation(['cleaner', 'common']);
  const { today, formatDate, formatDuration, formatNumber } = useFormat();
  const [monthOffset, setMonthOffset] = useState(0);
  const range = getMonthRange(today, monthOffset);
  const jobList = useJobList({
    ...range,
    status: 'completed',
    limit: LIMITS.pageSize,
  });
  const { items: jobs, hasMore, error } = jobList;
  const days = useMemo(
    () => Object.entries(groupBy(jobs, job => job.date)),
    [jobs],
  );

  // The totals need every page of the month.
  useLoadAllPages(jobList);

  const totals = jobs.length > 0 && (
    <Column style={styles.totals}>
      {error && <Notice variant="warning" message={t('history.incomplete')} />}
      {!hasMore && (
        <TileGrid>
          <StatTile
            label={t('history.timeWorked')}
            value={formatDuration(sumBy(jobs, job => job.minutes ?? 0))}
            color="accent"
          />

          <StatTile
            label={t('history.jobs')}
            value={formatNumber(jobs.length)}
          />
        </TileGrid>
      )}
    </Column>
  );

  return (
    <FreezeOnBlur>
      <Screen
        narrow
        scroll={false}
        title={t('common:tabs.History')}
        subtitle={formatDate(range.from, 'month')}
        actions={
          <>
            <IconButton
              icon="chevron-left"
              label={t('history.previousMonth')}
              onPress={() => setMonthOffset(monthOffset - 1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('history.nextMonth')}
              disabled={monthOffset === 0}
              onPress={() => setMonthOffset(monthOffset + 1)}
            />
          </>
        }
      >
        <List
          key={range.from}
          query={jobList}
          data={days}
          gap={SPACE.md}
          keyExtractor={([date]) => date}
          renderItem={({ item: [date, dayJobs] }) => (
            <HistoryDayCard date={date} jobs={dayJobs} />
          )}
          ListHeaderComponent={<>{totals}</>}
          skeleton={<Skeleton height={128} />}
          empty={
            <EmptyState
              icon="clock-rotate-left"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          }
        />
      </Screen>
    </FreezeOnBlur>
  );
}

const styles = StyleSheet.create({
  totals: { marginBottom: SPACE.md },
});
