import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../components/ui/SectionCard';
import { useJobProblems } from '../../data/office/useSyncProblems';
import { SyncProblemRow } from './SyncProblemRow';

export function JobSyncProblems({ job }: { job: { id: string } }): ReactNode {
  const { t } = useTranslation('office');
  const problems = useJobProblems(job.id);
  return (
    problems.length > 0 && (
      <SectionCard title={t('attention.kind.syncProblems')}>
        {problems.map(problem => (
          <SyncProblemRow key={problem.id} problem={problem} />
        ))}
      </SectionCard>
    )
  );
}
