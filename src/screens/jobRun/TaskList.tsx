import { xor } from 'es-toolkit';
import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Column';
import { List } from '../../components/ui/List';
import { useSession } from '../../data/account/useSession';
import type { JobView } from '../../data/jobs/jobTypes';
import { SPACE } from '../../theme/metrics';
import { AreaFooter } from './AreaFooter';
import { AreaHeader } from './AreaHeader';
import { JobBriefing } from './JobBriefing';
import { JobIrregularities } from './JobIrregularities';
import { SiteContactCard } from './SiteContactCard';
import {
  getCompletedAreaIds,
  getItemKey,
  getItemType,
  getTaskListItems,
  type TaskListItem,
} from './taskListItems';
import { TaskPromptDialog } from './TaskPromptDialog';
import { TaskRow } from './TaskRow';
import { useTaskHandlers } from './useTaskHandlers';

export function TaskList({ job }: { job: JobView }): ReactNode {
  const { tasks, status } = job;
  const userId = useSession().user.id;
  const { handlers, prompt, bulkTickedIds } = useTaskHandlers(job.id, status);
  // Areas never collapse by themselves later: rows would move under the thumb.
  const [collapsedAreaIds, setCollapsedAreaIds] = useState(() =>
    getCompletedAreaIds(tasks),
  );
  const items = useMemo(
    () => getTaskListItems(tasks, collapsedAreaIds),
    [tasks, collapsedAreaIds],
  );

  const toggleArea = useCallback(
    (areaId: string) => setCollapsedAreaIds(ids => xor(ids, [areaId])),
    [],
  );

  const renderItem = useCallback(
    ({ item }: { item: TaskListItem }): ReactElement => {
      if (!('part' in item)) {
        return (
          <TaskRow
            task={item}
            jobStatus={status}
            userId={userId}
            onToggle={handlers.toggleTask}
            onEditReason={handlers.editReason}
          />
        );
      }
      const { tasks: areaTasks, ...areaFields } = item.area;
      return item.part === 'header' ? (
        <AreaHeader
          {...areaFields}
          taskCount={areaTasks.length}
          isExpanded={item.isExpanded}
          onToggle={toggleArea}
        />
      ) : (
        <AreaFooter
          area={item.area}
          isRunning={status === 'in_progress'}
          userId={userId}
          bulkTickedIds={bulkTickedIds}
          onSetTasksDone={handlers.setTasksDone}
        />
      );
    },
    [bulkTickedIds, handlers, status, toggleArea, userId],
  );

  // After the start, the address makes room for the tasks.
  const isOnSite = status !== 'scheduled';
  const siteCard = (
    <SiteContactCard
      customerName={job.customerName}
      siteAddress={job.siteAddress}
      contact={job.contact}
      workers={job.workers}
    />
  );

  return (
    <>
      <List
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Column style={styles.section}>
            <JobBriefing
              id={job.id}
              status={status}
              hasFailedSync={job.syncState === 'failed'}
              accessNotes={job.accessNotes}
              note={job.note}
            />
            {!isOnSite && siteCard}
          </Column>
        }
        ListFooterComponent={
          <Column style={styles.section}>
            <JobIrregularities irregularities={job.irregularities} />
            {isOnSite && siteCard}
          </Column>
        }
      />
      {prompt && (
        <TaskPromptDialog
          {...prompt}
          job={job}
          onClose={handlers.closePrompt}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: SPACE.md },
});
