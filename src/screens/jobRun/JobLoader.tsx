import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { Skeleton } from '../../components/ui/Skeleton';
import type { JobView } from '../../data/jobs/jobTypes';
import { useJob } from '../../data/jobs/useJob';
import { useOpenTab } from '../../hooks/useOpenTab';

interface Props {
  jobId: string;
  /** The screen's title while there is no job. */
  title: string;
  /** Keeps an open form mounted when the cleaner is removed from the job. */
  keepsMounted?: boolean;
  children: (job: JobView) => ReactNode;
}

export function JobLoader({
  jobId,
  title,
  keepsMounted,
  children,
}: Props): ReactNode {
  const { t } = useTranslation('cleaner');
  const openTab = useOpenTab();
  const query = useJob(jobId);
  const [firstJob, setFirstJob] = useState<JobView>();
  if (keepsMounted && query.job && !firstJob) {
    setFirstJob(query.job);
  }

  const job = query.job ?? firstJob;
  if (job) {
    return children(job);
  }
  return (
    <Screen narrow title={title}>
      {query.isNotFound ? (
        <EmptyState
          icon="user-slash"
          title={t('job.removedTitle')}
          message={t('job.removedMessage')}
          action={{
            label: t('job.backToToday'),
            onPress: () => openTab('Today'),
          }}
        />
      ) : (
        <QueryState isEmpty query={query} skeleton={<Skeleton count={7} />} />
      )}
    </Screen>
  );
}
