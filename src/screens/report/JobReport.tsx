import type { Job } from '@spruceline/contract';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ReportSummary } from '../../components/report/ReportSummary';
import { CleanerIdContext } from '../../components/report/useEntryText';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { Skeleton } from '../../components/ui/Skeleton';
import { SyncBadge } from '../../components/ui/SyncBadge';
import { useSession } from '../../data/account/useSession';
import { useConnection } from '../../data/core/useConnection';
import { useJob } from '../../data/jobs/useJob';
import { useIsWide } from '../../hooks/useIsWide';
import { useFormat } from '../../i18n/useFormat';
import { LiveBadge } from '../shared/LiveBadge';
import { ReportContent } from './ReportContent';
import type { IrregularitySlot } from './ReportIrregularity';
import { SharePdfButton } from './SharePdfButton';

/** AdminReportScreen fills the slots, which keeps its code out of a customer's download. */
interface Props {
  jobId: string;
  JobActions?: ComponentType<{ job: Job }>;
  IrregularityActions?: IrregularitySlot;
}

export function JobReport({
  jobId,
  JobActions,
  IrregularityActions,
}: Props): ReactNode {
  const { t } = useTranslation('report');
  const { formatDate } = useFormat();
  const { company, user } = useSession();
  const isWide = useIsWide();
  const isOffline = useConnection().status === 'offline';
  const query = useJob(jobId);
  const { job } = query;

  if (!job) {
    return (
      <Screen title={t('title')}>
        <QueryState
          isEmpty
          query={query}
          skeleton={
            <>
              <Skeleton count={1} height={220} />
              <Skeleton />
            </>
          }
          empty={
            <EmptyState
              icon="file-circle-question"
              title={t('notFound.title')}
              message={t('notFound.message')}
            />
          }
        />
      </Screen>
    );
  }

  const isShareable = job.startedAt !== null || job.irregularities.length > 0;
  // The wide header always shows the connection.
  const showsConnection =
    !isWide && (isOffline || job.status === 'in_progress');
  const badges = (
    <>
      <SyncBadge state={job.syncState} />
      {showsConnection && <LiveBadge />}
    </>
  );
  return (
    <CleanerIdContext value={user.role === 'cleaner' ? user.id : null}>
      <Screen
        title={job.siteName}
        subtitle={formatDate(job.date, 'full')}
        actions={isShareable && isWide && <SharePdfButton compact job={job} />}
        footer={isShareable && !isWide && <SharePdfButton job={job} />}
        onRefresh={query.refetch}
      >
        <ReportContent
          job={job}
          summary={
            <ReportSummary
              job={job}
              companyName={company.name}
              badges={badges}
            />
          }
          actions={JobActions && <JobActions job={job} />}
          IrregularityActions={IrregularityActions}
        />
      </Screen>
    </CleanerIdContext>
  );
}
