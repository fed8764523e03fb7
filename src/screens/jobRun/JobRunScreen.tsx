import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../types/routes/params';
import { JobLoader } from './JobLoader';
import { JobRunLayout } from './JobRunLayout';
import { JobStore } from './JobStore';

export function JobRunScreen({ route }: StackScreenProps<'JobRun'>): ReactNode {
  const { t } = useTranslation('cleaner');
  const { jobId } = route.params;
  return (
    <JobLoader key={jobId} jobId={jobId} title={t('job.title')}>
      {job => (
        <JobStore job={job}>
          <JobRunLayout />
        </JobStore>
      )}
    </JobLoader>
  );
}
