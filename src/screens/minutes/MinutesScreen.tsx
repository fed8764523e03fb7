import { isWithinReportRange, type MinutesQuery } from '@spruceline/contract';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { MinutesTable } from '../../components/minutes/MinutesTable';
import { MinutesTiles } from '../../components/minutes/MinutesTiles';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { QueryState } from '../../components/ui/QueryState';
import { Skeleton } from '../../components/ui/Skeleton';
import { useMinutesReport } from '../../data/office/useMinutesReport';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useIsWide } from '../../hooks/useIsWide';
import { useFormat } from '../../i18n/useFormat';
import type { TabScreenProps } from '../../types/routes/params';
import { ExportButton } from './ExportButton';
import { parseMinutesFilter } from './minutesFilter';
import { MinutesFilters } from './MinutesFilters';

export function MinutesScreen({
  route: { params },
  navigation,
}: TabScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const isWide = useIsWide();
  const filter = parseMinutesFilter(params, useFormat().today);
  const isRangeValid = isWithinReportRange(filter);
  const query = useMinutesReport(filter, useIsVisible() && isRangeValid);
  const { workers = [], customers = [] } = query.data ?? {};
  const checkTimesCount = sumBy(customers, total => total.checkTimesCount);

  function openJobs(
    owner: Pick<MinutesQuery, 'customerId' | 'workerId'>,
  ): void {
    navigation.navigate('MinutesJobs', {
      ...params,
      from: filter.from,
      to: filter.to,
      ...owner,
    });
  }

  return (
    <Screen
      title={t('common:tabs.Reports')}
      subtitle={t('subtitle')}
      actions={
        <ExportButton filter={filter} disabled={customers.length === 0} />
      }
      onRefresh={query.refetch}
    >
      <Column gap={isWide ? 'xl' : 'md'}>
        <MinutesFilters filter={filter} onChange={navigation.setParams} />
        {isRangeValid ? (
          <QueryState
            query={query}
            isEmpty={customers.length === 0}
            skeleton={<Skeleton count={6} height={64} />}
            empty={
              <EmptyState
                icon="chart-column"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
              />
            }
          >
            {query.isError && (
              <Notice
                variant="warning"
                message={t('stale')}
                action={{
                  label: t('common:actions.retry'),
                  onPress: () => void query.refetch(),
                }}
              />
            )}
            <MinutesTiles
              customers={customers}
              onOpenJobs={() => openJobs({})}
            />
            {checkTimesCount > 0 && (
              <Notice
                variant="warning"
                icon="clock"
                message={t('checkTimesNotice', { count: checkTimesCount })}
                action={{
                  label: t('review'),
                  onPress: () => navigation.navigate('Attention'),
                }}
              />
            )}
            <TwoColumns
              ratio={0.8}
              left={
                <MinutesTable
                  title={t('table.byWorker')}
                  totals={workers}
                  onOpen={workerId => openJobs({ workerId })}
                />
              }
              right={
                <MinutesTable
                  title={t('table.byCustomer')}
                  totals={customers}
                  onOpen={customerId => openJobs({ customerId })}
                />
              }
            />
          </QueryState>
        ) : (
          <Notice
            variant="error"
            message={t('common:fieldError.range_too_long')}
          />
        )}
      </Column>
    </Screen>
  );
}
