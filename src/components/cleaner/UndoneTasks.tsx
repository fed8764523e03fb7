import type { TaskEntry } from '@spruceline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { Column } from '../layout/Column';
import { BarRow } from '../ui/BarRow';
import { Button } from '../ui/Button';

const PAGE_SIZE = 50;

interface Props {
  /** All tasks of the job. */
  tasks: readonly TaskEntry[];
  initialCount: number;
}

export function UndoneTasks({ tasks, initialCount }: Props): ReactNode {
  const { t } = useTranslation('cleaner');
  const undoneTasks = tasks.filter(task => !task.done);
  // A last single row takes no more space than the button that would hide it.
  const [visibleCount, setVisibleCount] = useState(
    undoneTasks.length === initialCount + 1 ? initialCount + 1 : initialCount,
  );
  const hiddenCount = undoneTasks.length - visibleCount;
  if (undoneTasks.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      {undoneTasks.slice(0, visibleCount).map(task => (
        <BarRow
          key={task.id}
          title={t('finish.undoneTask', { task: task.label })}
          caption={joinParts(task.areaName, task.notDoneReason)}
          color="caution"
          icon="circle-minus"
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          compact
          variant="text"
          label={t('finish.showMore', { number: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
