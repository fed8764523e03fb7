import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { SectionCard } from '../../components/ui/SectionCard';
import { Skeleton } from '../../components/ui/Skeleton';
import { ActivitySummary } from '../../components/workers/ActivitySummary';
import { useWorkerActivity } from '../../data/workers/useWorkerActivity';
import { useFormat } from '../../i18n/useFormat';
import { getMonthRange } from '../../i18n/getMonthRange';

export function ActivityCard({ workerId }: { workerId: string }): ReactNode {
  const { t } = useTranslation('workers');
  const { today, formatDate } = useFormat();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = getMonthRange(today, monthOffset);
  const query = useWorkerActivity(workerId, month);
  return (
    <SectionCard
      title={formatDate(month.from, 'month')}
      action={
        <>
          <IconButton
            variant="plain"
            icon="chevron-left"
            label={t('activity.previous')}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <IconButton
            variant="plain"
            icon="chevron-right"
            label={t('activity.next')}
            disabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </>
      }
    >
      <QueryState
        compact
        query={query}
        isEmpty={!query.data}
        skeleton={<Skeleton count={2} height={82} />}
      >
        {query.data && <ActivitySummary activity={query.data} period={month} />}
      </QueryState>
    </SectionCard>
  );
}
