import { xor } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Column';
import { List } from '../../components/ui/List';
import { useSession } from '../../data/account/useSession';
import { SPACE } from '../../theme/metrics';
import { AreaFooter } from './AreaFooter';
import { AreaHeader } from './AreaHeader';
import { JobBriefing } from './JobBriefing';
import { JobIrregularities } from './JobIrregularities';
import { useJobFields, useJobSelector, useJobStore } from './JobStore';
import { SiteContactCard } from './SiteContactCard';
import {
  getCompletedAreaIds,
  getTaskListItems,
  parseItem,
  type TaskListItem,
} from './taskListItems';
import { TaskPromptDialog } from './TaskPromptDialog';
import { TaskRow } from './TaskRow';
import { useTaskHandlers } from './useTaskHandlers';

export function TaskList(): ReactNode {
  const store = useJobStore();
  const { id: jobId, status } = useJobFields('id', 'status');
  const userId = useSession().user.id;
  const { prompt, bulkTickedIds, ...handlers } = useTaskHandlers(jobId, status);
  // Areas never collapse by themselves later: rows would move under the thumb.
  const [collapsedAreaIds, setCollapsedAreaIds] = useState(() =>
    getCompletedAreaIds(store.getState().tasks),
  );
  const items = useJobSelector(job =>
    getTaskListItems(job.tasks, collapsedAreaIds),
  );
  // After the start, the address makes room for the tasks.
  const isOnSite = status !== 'scheduled';

  function renderItem({ item }: { item: TaskListItem }): ReactElement {
    const { type, id } = parseItem(item);
    switch (type) {
      case 'header':
        return (
          <AreaHeader
            areaId={id}
            isExpanded={!collapsedAreaIds.includes(id)}
            onToggle={() => setCollapsedAreaIds(ids => xor(ids, [id]))}
          />
        );
      case 'footer':
        return (
          <AreaFooter
            areaId={id}
            isRunning={status === 'in_progress'}
            userId={userId}
            bulkTickedIds={bulkTickedIds}
            onSetTasksDone={handlers.setTasksDone}
          />
        );
      default:
        return (
          <TaskRow
            taskId={id}
            jobStatus={status}
            userId={userId}
            onToggle={handlers.toggleTask}
            onEditReason={handlers.editReason}
          />
        );
    }
  }

  return (
    <>
      <List
        data={items}
        keyExtractor={item => item}
        getItemType={item => parseItem(item).type}
        renderItem={renderItem}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Column style={styles.section}>
            <JobBriefing />
            {!isOnSite && <SiteContactCard />}
          </Column>
        }
        ListFooterComponent={
          <Column style={styles.section}>
            <JobIrregularities />
            {isOnSite && <SiteContactCard />}
          </Column>
        }
      />
      {prompt && (
        <TaskPromptDialog {...prompt} onClose={handlers.closePrompt} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: SPACE.md },
});
