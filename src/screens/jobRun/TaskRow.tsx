import type { JobStatus } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '../../components/ui/CheckboxRow';
import { IconButton } from '../../components/ui/IconButton';
import type { TaskView } from '../../data/jobs/jobTypes';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { AreaCardSlice } from './AreaCardSlice';
import { useJobSelector } from './JobStore';
import { useEntryAddress } from './useEntryAddress';

interface Props {
  taskId: string;
  jobStatus: JobStatus;
  userId: string;
  onToggle: (task: TaskView) => void;
  onEditReason: (task: TaskView) => void;
}

export function TaskRow({
  taskId,
  jobStatus,
  userId,
  onToggle,
  onEditReason,
}: Props): ReactNode {
  const { t } = useTranslation('cleaner');
  const { formatTime } = useFormat();
  const formatEntryAddress = useEntryAddress();
  const task = useJobSelector(job => job.tasks.find(({ id }) => id === taskId));
  if (!task) {
    return null;
  }

  const { doneAt, doneBy, doneByName, notDoneReason } = task;
  let caption: string | undefined;
  if (task.done && doneAt) {
    caption = joinParts(
      formatTime(doneAt),
      doneBy !== userId && doneByName,
      formatEntryAddress(task),
    );
  } else if (notDoneReason) {
    caption = t('task.notDone', { reason: notDoneReason });
  }

  return (
    <AreaCardSlice position="middle">
      <CheckboxRow
        label={task.label}
        caption={caption}
        captionColor={task.done ? 'inkMuted' : 'caution'}
        captionLines={task.done ? 1 : undefined}
        value={task.done}
        disabled={jobStatus === 'completed' || jobStatus === 'cancelled'}
        onChange={() => onToggle(task)}
        actions={
          jobStatus === 'in_progress' &&
          !task.done && (
            <IconButton
              variant="plain"
              icon={task.notDoneReason ? 'pen' : 'ellipsis'}
              color={task.notDoneReason ? 'caution' : 'inkMuted'}
              label={t('task.giveReason', { task: task.label })}
              onPress={() => onEditReason(task)}
            />
          )
        }
      />
    </AreaCardSlice>
  );
}
