import type { TaskEntry } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../i18n/joinParts';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { AREA_ICONS } from '../ui/domainIcons';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface Props {
  /** The tasks of one area; at least one. */
  tasks: TaskEntry[];
  showsPendingTasks: boolean;
  /** Puts the bar beside the name instead of under it. */
  isSingleLine: boolean;
}

export function AreaTile({
  tasks,
  showsPendingTasks,
  isSingleLine,
}: Props): ReactNode {
  const colors = useColors();
  const { areaName, areaType } = tasks[0] as TaskEntry;
  const pendingTasks = tasks.filter(task => !task.done);
  const doneCount = tasks.length - pendingTasks.length;
  const bar = <ProgressBar value={doneCount} max={tasks.length} />;
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.surface }]}>
      <Row>
        <Icon
          name={AREA_ICONS[areaType]}
          size={14}
          color={pendingTasks.length === 0 ? 'accent' : 'inkMuted'}
        />
        <Text variant="label" numberOfLines={2} style={styles.fill}>
          {areaName}
        </Text>
        {isSingleLine && <View style={styles.shortBar}>{bar}</View>}
        <Text
          variant="caption"
          align="right"
          style={styles.count}
        >{`${doneCount}/${tasks.length}`}</Text>
      </Row>
      {!isSingleLine && bar}
      {showsPendingTasks &&
        pendingTasks.map(task => (
          <Row key={task.id} align="flex-start">
            <View style={[styles.bullet, { borderColor: colors.fieldEdge }]} />
            <Text
              variant="caption"
              color={task.notDoneReason ? 'caution' : 'ink'}
              style={styles.fill}
            >
              {joinParts(task.label, task.notDoneReason)}
            </Text>
          </Row>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
  },
  fill: { flex: 1 },
  shortBar: { width: '22%' },
  count: { minWidth: 24 },
  bullet: {
    width: 10,
    height: 10,
    marginHorizontal: SPACE.xs,
    marginTop: 3,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
