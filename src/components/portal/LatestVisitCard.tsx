import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { TileGrid } from '../layout/TileGrid';
import { StatTile } from '../ui/StatTile';
import { JobProgress } from './JobProgress';
import { ReportCard } from './ReportCard';

interface Props {
  job: JobSummary;
  onOpenJob: (jobId: string) => void;
}

/** The result of the latest visit, shown while no job is running. */
export function LatestVisitCard({ job, onOpenJob }: Props): ReactNode {
  const { t } = useTranslation('portal');
  const format = useFormat();
  const notDoneCount = job.taskCount - job.doneCount;
  return (
    <ReportCard label={job.siteName} onOpenReport={() => onOpenJob(job.id)}>
      <JobProgress
        job={job}
        caption={joinParts(
          job.startedAt &&
            job.finishedAt &&
            `${format.formatDateTime(job.startedAt)} – ${format.formatTime(job.finishedAt)}`,
          format.formatNames(job.workers.map(worker => worker.name)),
        )}
        note={
          notDoneCount > 0
            ? t('job.notDone', { count: notDoneCount })
            : t('job.allDone')
        }
      />
      <TileGrid>
        <StatTile
          compact
          label={t('job.duration')}
          value={format.formatDuration(job.minutes ?? 0)}
        />
        <StatTile
          compact
          label={t('job.signature')}
          value={t(job.signatureId ? 'job.hasSignature' : 'job.noSignature')}
        />
      </TileGrid>
    </ReportCard>
  );
}
