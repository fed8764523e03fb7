import type { TaskEntry } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { BarRow } from '../ui/BarRow';
import { useEntryText } from './useEntryText';

interface Props {
  task: TaskEntry;
  jobDate: string;
}

/** Shows a tick, or its undoing, that arrived after the job was completed. */
export function LateTaskRow({ task, jobDate }: Props): ReactNode {
  const { t } = useTranslation('report');
  const { formatTimeOn } = useFormat();
  const { formatDelay, formatLocation } = useEntryText(jobDate);
  const changedAt = task.undoneAt ?? task.doneAt;
  return (
    <BarRow
      title={joinParts(task.label, t(task.done ? 'late.done' : 'late.undone'))}
      caption={joinParts(
        task.areaName,
        task.doneByName,
        task.done && formatLocation(task, task.doneBy),
        task.done && formatDelay(task.doneAt, task.receivedAt),
      )}
      trailing={changedAt && formatTimeOn(changedAt, jobDate)}
      color={task.done ? 'accent' : 'caution'}
      icon={task.done ? 'circle-check' : 'rotate-left'}
    />
  );
}
