import { isDoneAtSignOff, type TaskEntry } from '@spruceline/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { BarRow } from '../ui/BarRow';
import { useEntryText } from './useEntryText';

interface Props {
  task: TaskEntry & { isPending?: boolean };
  jobDate: string;
  isJobCompleted: boolean;
}

/** Shows a task in its signed state. */
export const ReportTaskRow = memo(function ReportTaskRow({
  task,
  jobDate,
  isJobCompleted,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOn } = useFormat();
  const { formatDelay, formatLocation } = useEntryText(jobDate);

  if (isDoneAtSignOff(task)) {
    const details = task.isPending
      ? [t('syncState.pending')]
      : [
          formatLocation(task, task.doneBy),
          formatDelay(task.doneAt, task.receivedAt),
        ];
    return (
      <BarRow
        title={task.label}
        caption={joinParts(task.doneByName, ...details)}
        trailing={task.doneAt && formatTimeOn(task.doneAt, jobDate)}
        icon="circle-check"
      />
    );
  }
  if (isJobCompleted || task.notDoneReason !== null) {
    return (
      <BarRow
        title={task.label}
        caption={joinParts(t('tasks.notDone'), task.notDoneReason)}
        color="caution"
        icon="circle-minus"
      />
    );
  }
  return <BarRow title={task.label} color="fieldEdge" />;
});
