import type { Job } from '@spruceline/contract';
import { groupBy } from 'es-toolkit';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useNow } from '../../hooks/useNow';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { Grid } from '../layout/Grid';
import { SectionLink } from '../ui/SectionLink';
import { AreaTile } from './AreaTile';
import { JobProgress } from './JobProgress';
import { ReportCard } from './ReportCard';

interface Props {
  job: Job;
  columnCount: number;
  onOpenJob: (jobId: string) => void;
}

export const RunningJobCard = memo(function RunningJobCard({
  job,
  columnCount,
  onOpenJob,
}: Props): ReactNode {
  const { t } = useTranslation('portal');
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const now = useNow();
  const [showsPendingTasks, setShowsPendingTasks] = useState(false);
  const areas = Object.entries(groupBy(job.tasks, task => task.areaId));
  const pendingCount = job.taskCount - job.doneCount;
  return (
    <ReportCard
      label={job.siteName}
      onOpenReport={() => onOpenJob(job.id)}
      secondaryLink={
        pendingCount > 0 && (
          <SectionLink
            label={t('job.stillToDo', { count: pendingCount })}
            icon={showsPendingTasks ? 'chevron-up' : 'chevron-down'}
            aria-expanded={showsPendingTasks}
            onPress={() => setShowsPendingTasks(!showsPendingTasks)}
          />
        )
      }
    >
      <JobProgress
        job={job}
        caption={joinParts(
          job.siteAddress,
          job.startedAt &&
            t('job.started', {
              time: format.formatTimeOn(job.startedAt, format.today),
            }),
          format.formatNames(job.workers.map(worker => worker.name)),
        )}
        note={
          job.lastEntryAt
            ? t('job.lastEntry', {
                time: format.formatTimeAgo(job.lastEntryAt, now),
              })
            : undefined
        }
      />
      <Grid columnCount={Math.min(columnCount, areas.length) || 1}>
        {areas.map(([areaId, tasks]) => (
          <AreaTile
            key={areaId}
            tasks={tasks}
            isSingleLine={columnCount === 1 && !hasLargeText}
            showsPendingTasks={showsPendingTasks}
          />
        ))}
      </Grid>
    </ReportCard>
  );
});
