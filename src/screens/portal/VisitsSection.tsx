import type { JobSummary } from '@spruceline/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VisitRow } from '../../components/portal/VisitRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionCard } from '../../components/ui/SectionCard';
import { SectionLink } from '../../components/ui/SectionLink';
import { useOpenTab } from '../../hooks/useOpenTab';
import { ReportPdfButton } from './ReportPdfButton';
import { useOpenJob } from './useOpenJob';

interface Props {
  status: 'pending' | 'completed';
  jobs: JobSummary[];
  maxRowCount: number;
  siteId: string | undefined;
}

export const VisitsSection = memo(function VisitsSection({
  status,
  jobs,
  maxRowCount,
  siteId,
}: Props): ReactNode {
  const { t } = useTranslation(['portal', 'common']);
  const openTab = useOpenTab();
  const openJob = useOpenJob();
  return (
    <SectionCard
      title={t(`jobs.${status}.title`)}
      action={
        <SectionLink
          label={t('common:actions.seeAll')}
          aria-label={t(`jobs.${status}.seeAll`)}
          onPress={() => openTab('PortalJobs', { status, site: siteId })}
        />
      }
      style={styles.section}
    >
      {jobs.slice(0, maxRowCount).map(job => (
        <VisitRow
          key={job.id}
          job={job}
          actions={status === 'completed' && <ReportPdfButton job={job} />}
          onOpenJob={openJob}
        />
      ))}
      {jobs.length === 0 && (
        <EmptyState
          compact
          icon={status === 'pending' ? 'calendar-days' : 'file-lines'}
          title={t(`jobs.${status}.emptyTitle`)}
          message={t(`jobs.${status}.emptyMessage`)}
        />
      )}
    </SectionCard>
  );
});

const styles = StyleSheet.create({
  section: { flexGrow: 1 },
});
