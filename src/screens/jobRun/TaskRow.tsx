import type { JobStatus } from '@spruceline/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '../../components/ui/CheckboxRow';
import { IconButton } from '../../components/ui/IconButton';
import type { TaskView } from '../../data/jobs/jobTypes';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { AreaCardSlice } from './AreaCardSlice';
import { useEntryAddress } from './useEntryAddress';

interface Props {
  task: TaskView;
  jobStatus: JobStatus;
  userId: string;
  onToggle: (task: TaskView) => void;
  onEditReason: (task: TaskView) => void;
}

export const TaskRow = memo(function TaskRow({
  task,
  jobStatus,
  userId,
  onToggle,
  onEditReason,
}: Props): ReactNode {
  const { t } = useTranslation('cleaner');
  const { formatTime } = useFormat();
  const address = useEntryAddress(task);

  function getCaption(): string | undefined {
    if (task.done && task.doneAt) {
      const partnerName = task.doneBy !== userId && task.doneByName;
      return joinParts(formatTime(task.doneAt), partnerName, address);
    }
    return task.notDoneReason
      ? t('task.notDone', { reason: task.notDoneReason })
      : undefined;
  }

  return (
    <AreaCardSlice position="middle">
      <CheckboxRow
        label={task.label}
        caption={getCaption()}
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
});
