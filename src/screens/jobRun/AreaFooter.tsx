import type { TaskEntry } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { SIZE, SPACE } from '../../theme/metrics';
import { AreaCardSlice } from './AreaCardSlice';
import { useJobSelector, useJobStore } from './JobStore';
import { findArea } from './taskListItems';

interface Props {
  areaId: string;
  isRunning: boolean;
  userId: string;
  /** The tasks of the latest "Tick all", in any area. */
  bulkTickedIds: ReadonlySet<string>;
  onSetTasksDone: (taskIds: string[], done: boolean) => void;
}

/** A task with a reason was left undone on purpose. */
function isOpen(task: TaskEntry): boolean {
  return !task.done && task.notDoneReason === null;
}

export function AreaFooter({
  areaId,
  isRunning,
  userId,
  bulkTickedIds,
  onSetTasksDone,
}: Props): ReactNode {
  const { t } = useTranslation('cleaner');
  const store = useJobStore();
  const getTaskIds = (predicate: (task: TaskEntry) => boolean): string[] =>
    store
      .getState()
      .tasks.filter(task => task.areaId === areaId && predicate(task))
      .map(task => task.id);
  const isUndoable = (task: TaskEntry): boolean =>
    task.doneBy === userId && bulkTickedIds.has(task.id);
  const area = useJobSelector(job => {
    const { areaName, tasks = [] } = findArea(job.tasks, areaId) ?? {};
    return {
      areaName,
      hasOpenTasks: tasks.some(isOpen),
      isUntouched: tasks.every(isOpen),
      canUndo: tasks.some(isUndoable),
    };
  });

  if (!isRunning) {
    return <AreaCardSlice position="bottom" />;
  }
  if (area.hasOpenTasks) {
    const label = t(area.isUntouched ? 'area.tickAll' : 'area.tickRest');
    return (
      <AreaCardSlice position="bottom">
        <Button
          compact
          variant="text"
          icon="check-double"
          label={label}
          aria-label={`${label}: ${area.areaName}`}
          onPress={() => onSetTasksDone(getTaskIds(isOpen), true)}
          style={styles.tickAll}
        />
      </AreaCardSlice>
    );
  }
  return (
    <AreaCardSlice position="bottom">
      <Row style={styles.status}>
        <Text color="inkMuted" style={styles.statusText}>
          {t('area.nothingLeft')}
        </Text>
        {area.canUndo && (
          <Button
            compact
            variant="text"
            label={t('area.undo')}
            onPress={() => onSetTasksDone(getTaskIds(isUndoable), false)}
          />
        )}
      </Row>
    </AreaCardSlice>
  );
}

const styles = StyleSheet.create({
  // Opposite Undo, so that a double tap does not undo itself.
  tickAll: { alignSelf: 'flex-start', marginLeft: SPACE.sm },
  // As high as the button, so that an area's last tick moves no row.
  status: { minHeight: SIZE.touch, paddingLeft: SPACE.xxl },
  statusText: { flex: 1 },
});
