import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../types/routes/params';
import { JobFooter } from './JobFooter';
import { JobLoader } from './JobLoader';
import { JobProgress } from './JobProgress';
import { JobSyncButton } from './JobSyncButton';
import { TaskList } from './TaskList';

export function JobRunScreen({ route }: StackScreenProps<'JobRun'>): ReactNode {
  const { t } = useTranslation('cleaner');
  const { jobId } = route.params;
  return (
    <JobLoader key={jobId} jobId={jobId} title={t('job.title')}>
      {job => (
        <Screen
          narrow
          scroll={false}
          title={job.siteName}
          actions={<JobSyncButton syncState={job.syncState} />}
          toolbar={<JobProgress job={job} />}
          footer={job.status !== 'cancelled' && <JobFooter job={job} />}
        >
          <TaskList job={job} />
        </Screen>
      )}
    </JobLoader>
  );
}
