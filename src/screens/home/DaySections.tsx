import { type Dashboard, getEarliestOpenDate } from '@spruceline/contract';
import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TodayJobRow } from '../../components/office/TodayJobRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionCard } from '../../components/ui/SectionCard';
import { SectionLink } from '../../components/ui/SectionLink';
import { useAllJobs } from '../../data/planning/useAllJobs';
import { useNow } from '../../hooks/useNow';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useFormat } from '../../i18n/useFormat';

const MAX_ROW_COUNTS = { in_progress: 8, scheduled: 3, completed: 3 };

export function DaySections({
  dashboard: { date, runningJobs },
}: {
  dashboard: Dashboard;
}): ReactNode {
  const { t } = useTranslation(['office', 'common']);
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const now = useNow();
  const { today, zoneOffsets } = useFormat();
  const from = getEarliestOpenDate(now, zoneOffsets);
  const { items: jobs } = useAllJobs({ from, to: today });
  const jobsByStatus = {
    in_progress: orderBy(runningJobs, ['startedAt'], ['asc']),
    scheduled: jobs.filter(job => job.status === 'scheduled'),
    completed: orderBy(
      jobs.filter(job => job.status === 'completed' && job.date === today),
      ['finishedAt'],
      ['desc'],
    ),
  };

  return (['in_progress', 'scheduled', 'completed'] as const).map(status => {
    const title = t(`home.section.${status}`);
    if (jobsByStatus[status].length === 0) {
      return (
        status === 'in_progress' && (
          <SectionCard key={status} title={title}>
            <EmptyState
              compact
              icon="broom"
              title={t('home.idleTitle')}
              message={t('home.idleMessage')}
            />
          </SectionCard>
        )
      );
    }
    const seeAll = t('common:actions.seeAll');
    return (
      <SectionCard
        key={status}
        title={title}
        action={
          <SectionLink
            label={seeAll}
            aria-label={`${seeAll}: ${title}`}
            onPress={() => openTab('Jobs', { date, status })}
          />
        }
      >
        {jobsByStatus[status].slice(0, MAX_ROW_COUNTS[status]).map(job => (
          <TodayJobRow
            key={job.id}
            job={job}
            now={now}
            onPress={() => navigation.navigate('Report', { jobId: job.id })}
          />
        ))}
      </SectionCard>
    );
  });
}
