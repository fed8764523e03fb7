import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { SectionCard } from '../../components/ui/SectionCard';
import { SectionLink } from '../../components/ui/SectionLink';
import { WorkerJobRow } from '../../components/workers/WorkerJobRow';
import { useWorkerJobs } from '../../data/workers/useWorkerJobs';
import { useOpenTab } from '../../hooks/useOpenTab';

const MAX_ROW_COUNT = 5;

export function UpcomingJobsCard({
  workerId,
}: {
  workerId: string;
}): ReactNode {
  const { t } = useTranslation(['workers', 'common']);
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const query = useWorkerJobs(workerId);
  const jobs = [...query.runningJobs, ...query.futureJobs].slice(
    0,
    MAX_ROW_COUNT,
  );
  return (
    <SectionCard
      title={t('jobs.title')}
      action={
        <SectionLink
          label={t('common:actions.seeAll')}
          onPress={() => openTab('Jobs', { workerId })}
        />
      }
    >
      <QueryState
        compact
        query={query}
        isEmpty={jobs.length === 0}
        empty={
          <EmptyState
            compact
            icon="calendar"
            title={t('jobs.empty')}
            message={t('jobs.emptyMessage')}
          />
        }
      >
        {jobs.map(job => (
          <WorkerJobRow
            key={job.id}
            job={job}
            onPress={() => navigation.navigate('Report', { jobId: job.id })}
          />
        ))}
      </QueryState>
    </SectionCard>
  );
}
