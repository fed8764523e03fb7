import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TodayJobCard } from '../../components/cleaner/TodayJobCard';
import { FreezeOnBlur } from '../../components/layout/FreezeOnBlur';
import { Screen } from '../../components/layout/Screen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { ConnectionBadge } from '../../components/ui/ConnectionBadge';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { Skeleton } from '../../components/ui/Skeleton';
import { useConnection } from '../../data/core/useConnection';
import { useCleanerJobs } from '../../data/jobs/useCleanerJobs';
import { useIsWide } from '../../hooks/useIsWide';
import { useNow } from '../../hooks/useNow';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import type { TabScreenProps } from '../../types/routes/params';
import { DraftNotice } from '../irregularityForm/DraftNotice';
import { groupSchedule } from './groupSchedule';
import { UpcomingDayCard } from './UpcomingDayCard';

export function TodayScreen({
  navigation,
}: TabScreenProps<'Today'>): ReactNode {
  const { t } = useTranslation(['cleaner', 'common']);
  const { today, zoneOffsets, formatDate } = useFormat();
  const isWide = useIsWide();
  const connection = useConnection();
  const schedule = useCleanerJobs();
  const { todayJobs, upcomingDays } = groupSchedule(
    schedule.items,
    useNow(),
    zoneOffsets,
  );
  const count = todayJobs.filter(job => job.status !== 'cancelled').length;

  function openJob({ id: jobId, status }: JobSummary): void {
    navigation.navigate(status === 'completed' ? 'Report' : 'JobRun', {
      jobId,
    });
  }

  const todayCards =
    todayJobs.length === 0 ? (
      <EmptyState
        icon="mug-hot"
        title={t('today.emptyTitle')}
        message={t('today.emptyMessage')}
      />
    ) : (
      todayJobs.map(job => (
        <TodayJobCard
          key={job.id}
          job={job}
          syncState={job.syncState}
          onPress={() => openJob(job)}
        />
      ))
    );

  return (
    <FreezeOnBlur>
      <Screen
        narrow={schedule.hasData && upcomingDays.length === 0}
        title={t('common:tabs.Today')}
        subtitle={joinParts(
          formatDate(today, 'long'),
          count > 0 && t('jobCount', { count }),
        )}
        actions={
          !isWide &&
          connection.status === 'offline' && (
            <ConnectionBadge status="offline" offlineSince={null} />
          )
        }
        onRefresh={schedule.refetch}
      >
        {schedule.items.map(job => (
          <DraftNotice key={job.id} jobId={job.id} siteName={job.siteName} />
        ))}
        <QueryState
          query={schedule}
          isEmpty={!schedule.hasData}
          skeleton={<Skeleton count={3} height={120} />}
        >
          {upcomingDays.length === 0 ? (
            todayCards
          ) : (
            <TwoColumns
              left={todayCards}
              right={upcomingDays.map(([date, jobs]) => (
                <UpcomingDayCard
                  key={date}
                  date={date}
                  jobs={jobs}
                  onOpenJob={openJob}
                />
              ))}
            />
          )}
        </QueryState>
      </Screen>
    </FreezeOnBlur>
  );
}
