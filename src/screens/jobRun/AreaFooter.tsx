import type { AreaTasks } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { SIZE, SPACE } from '../../theme/metrics';
import { AreaCardSlice } from './AreaCardSlice';

interface Props {
  area: AreaTasks;
  isRunning: boolean;
  userId: string;
  /** The tasks of the latest "Tick all", in any area. */
  bulkTickedIds: readonly string[];
  onSetTasksDone: (taskIds: string[], done: boolean) => void;
}

export function AreaFooter({
  area,
  isRunning,
  userId,
  bulkTickedIds,
  onSetTasksDone,
}: Props): ReactNode {
  const { t } = useTranslation('cleaner');
  if (!isRunning) {
    return <AreaCardSlice position="bottom" />;
  }

  // A task with a reason was left undone on purpose.
  const openIds = area.tasks
    .filter(task => !task.done && task.notDoneReason === null)
    .map(task => task.id);
  if (openIds.length > 0) {
    const label = t(
      openIds.length === area.tasks.length ? 'area.tickAll' : 'area.tickRest',
    );
    return (
      <AreaCardSlice position="bottom">
        <Button
          compact
          variant="text"
          icon="check-double"
          label={label}
          aria-label={`${label}: ${area.areaName}`}
          onPress={() => onSetTasksDone(openIds, true)}
          style={styles.tickAll}
        />
      </AreaCardSlice>
    );
  }

  const undoableIds = area.tasks
    .filter(task => task.doneBy === userId && bulkTickedIds.includes(task.id))
    .map(task => task.id);
  return (
    <AreaCardSlice position="bottom">
      <Row style={styles.status}>
        <Text color="inkMuted" style={styles.statusText}>
          {t('area.nothingLeft')}
        </Text>
        {undoableIds.length > 0 && (
          <Button
            compact
            variant="text"
            label={t('area.undo')}
            onPress={() => onSetTasksDone(undoableIds, false)}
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
