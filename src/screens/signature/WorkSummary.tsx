import { getJobMinutes, type Job } from '@spruceline/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UndoneTasks } from '../../components/cleaner/UndoneTasks';
import { TileGrid } from '../../components/layout/TileGrid';
import { StatTile } from '../../components/ui/StatTile';

interface Props {
  job: Job;
  finishedAt: string;
}

/** What the customer signs for. */
export const WorkSummary = memo(function WorkSummary({
  job,
  finishedAt,
}: Props): ReactNode {
  const { t } = useTranslation(['cleaner', 'common']);
  const undoneCount = job.taskCount - job.doneCount;
  const minutes = getJobMinutes(job.startedAt ?? finishedAt, finishedAt);
  return (
    <>
      <TileGrid>
        <StatTile
          label={t('signature.done')}
          value={job.doneCount}
          color="accent"
        />
        <StatTile
          label={t('common:tasks.notDone')}
          value={undoneCount}
          color={undoneCount > 0 ? 'caution' : 'ink'}
        />
        <StatTile
          label={t('signature.time')}
          value={t('common:time.minutes', { minutes })}
        />
      </TileGrid>
      <UndoneTasks tasks={job.tasks} initialCount={1} />
    </>
  );
});
