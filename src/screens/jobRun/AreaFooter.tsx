import type { AreaTasks } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { SIZE } from '../../theme/metrics';
import { AreaCardSlice } from './AreaCardSlice';

interface Props {
  area: AreaTasks;
  isRunning: boolean;
  onTickTasks: (taskIds: string[]) => void;
}

export function AreaFooter({ area, isRunning, onTickTasks }: Props): ReactNode {
  const { t } = useTranslation('cleaner');
  if (!isRunning) {
    return <AreaCardSlice position="bottom" />;
  }
  // A task with a reason was left undone on purpose.
  const openTaskIds = area.tasks
    .filter(task => !task.done && task.notDoneReason === null)
    .map(task => task.id);
  const label = t(
    openTaskIds.length === area.tasks.length ? 'area.tickAll' : 'area.tickRest',
  );

  // Both states are equally high, so the last tick moves no row.
  return (
    <AreaCardSlice position="bottom">
      {openTaskIds.length > 0 ? (
        <Button
          compact
          variant="text"
          icon="check-double"
          label={label}
          aria-label={`${label}: ${area.areaName}`}
          onPress={() => onTickTasks(openTaskIds)}
        />
      ) : (
        <Row justify="center" style={styles.status}>
          <Text color="inkMuted">{t('area.nothingLeft')}</Text>
        </Row>
      )}
    </AreaCardSlice>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: SIZE.touch },
});
