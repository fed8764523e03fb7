import { StyleSheet, Text, View } from '@react-pdf/renderer';
import {
  groupTasksByArea,
  isDoneAtSignOff,
  type TaskEntry,
} from '@spruceline/contract';
import type { ReactNode } from 'react';
import type { JobProof, VisitStatus } from '../Proof';
import { useFormatter } from './FormatterContext';
import { Section } from './Section';
import { TaskRow, type TaskState } from './TaskRow';
import { sharedStyles } from './theme';

function getSignedState(task: TaskEntry, status: VisitStatus): TaskState {
  if (isDoneAtSignOff(task)) {
    return 'done';
  }
  if (status === 'completed' || task.notDoneReason !== null) {
    return 'notDone';
  }
  return status === 'scheduled' || status === 'in_progress'
    ? 'pending'
    : 'unrecorded';
}

export function TaskTable({ job }: Pick<JobProof, 'job'>): ReactNode {
  const { t } = useFormatter();
  return groupTasksByArea(job.tasks).map(
    ({ areaId, areaName, doneCount, tasks }) => (
      <Section
        key={areaId}
        heading={
          <View style={[sharedStyles.band, styles.areaBand]}>
            <Text style={[sharedStyles.fill, sharedStyles.strong]}>
              {areaName}
            </Text>
            <Text>
              {t('fraction', { done: doneCount, total: tasks.length })}
            </Text>
          </View>
        }
      >
        {tasks.map(task => (
          <TaskRow
            key={task.id}
            task={task}
            state={getSignedState(task, job.visitStatus)}
            jobDate={job.date}
          />
        ))}
      </Section>
    ),
  );
}

const styles = StyleSheet.create({
  areaBand: { marginTop: 8 },
});
