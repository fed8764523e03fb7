import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../types/routes/params';
import { JobLoader } from '../jobRun/JobLoader';
import { IrregularityForm } from './IrregularityForm';

export function IrregularityFormScreen({
  route,
}: StackScreenProps<'IrregularityForm'>): ReactNode {
  const { t } = useTranslation('cleaner');
  const { jobId } = route.params;
  return (
    <JobLoader
      key={jobId}
      keepsMounted
      jobId={jobId}
      title={t('irregularity.title')}
    >
      {job => <IrregularityForm job={job} />}
    </JobLoader>
  );
}
