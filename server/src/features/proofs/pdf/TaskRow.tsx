import { Circle, Path, StyleSheet, Svg, Text, View } from '@react-pdf/renderer';
import type { TaskEntry } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { Caption } from './Caption';
import { useFormatter } from './FormatterContext';
import { COLORS, sharedStyles } from './theme';

const MINUS_PATH = 'M3.5 6h5';
const MARKS = {
  done: { color: COLORS.accent, path: 'M3.4 6.2l1.8 1.8 3.4-3.8' },
  notDone: { color: COLORS.caution, path: MINUS_PATH },
  withdrawn: { color: COLORS.caution, path: MINUS_PATH },
  pending: { color: COLORS.hairline, path: null },
  unrecorded: { color: COLORS.hairline, path: null },
};

export type TaskState = keyof typeof MARKS;

interface Props {
  task: TaskEntry;
  state: TaskState;
  jobDate: string;
  label?: string;
}

export function TaskRow({
  task,
  state,
  jobDate,
  label = task.label,
}: Props): ReactNode {
  const { t, formatAddress, formatDelay, formatTimeOn } = useFormatter();
  const { color, path } = MARKS[state];
  const { instant, details } = {
    done: {
      instant: task.doneAt,
      details: [
        task.doneByName,
        formatAddress(task),
        formatDelay(task.doneAt, task.receivedAt, jobDate),
      ],
    },
    notDone: { instant: null, details: [t('notDone'), task.notDoneReason] },
    withdrawn: {
      instant: task.undoneAt,
      details: [task.doneByName, t('tickWithdrawn')],
    },
    pending: { instant: null, details: [t('pending')] },
    unrecorded: { instant: null, details: [t('notRecorded')] },
  }[state];
  return (
    <View wrap={false} style={sharedStyles.row}>
      <Svg viewBox="0 0 12 12" style={styles.mark}>
        <Circle cx={6} cy={6} r={6} fill={color} />
        {path && (
          <Path
            d={path}
            fill="none"
            stroke={COLORS.paper}
            strokeWidth={1.4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
      <Text style={sharedStyles.fill}>{label}</Text>
      <View style={styles.details}>
        <Caption
          parts={details}
          color={color === COLORS.caution ? color : undefined}
        />
      </View>
      <Text style={styles.time}>
        {instant && formatTimeOn(instant, jobDate)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 10, height: 10, marginTop: 1.5 },
  details: { width: 200, paddingTop: 1 },
  time: { width: 62, textAlign: 'right' },
});
