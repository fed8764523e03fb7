import { xor } from 'es-toolkit';
import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { List } from '../../components/ui/List';
import { useSession } from '../../data/account/useSession';
import type { JobView } from '../../data/jobs/jobTypes';
import { AreaFooter } from './AreaFooter';
import { AreaHeader } from './AreaHeader';
import { JobBriefing } from './JobBriefing';
import { JobIrregularities } from './JobIrregularities';
import {
  getCompletedAreaIds,
  getItemKey,
  getItemType,
  getTaskListItems,
  type TaskListItem,
} from './taskListItems';
import { TaskPromptDialog } from './TaskPromptDialog';
import { TaskRow } from './TaskRow';
import { useTaskHandlers, type TaskPrompt } from './useTaskHandlers';

export function TaskList({ job }: { job: JobView }): ReactNode {
  const { tasks, status } = job;
  const userId = useSession().user.id;
  const [prompt, setPrompt] = useState<TaskPrompt | null>(null);
  const handlers = useTaskHandlers(job.id, status, setPrompt);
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
          onTickTasks={handlers.tickTasks}
        />
      );
    },
    [handlers, status, toggleArea, userId],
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
          <JobBriefing
            id={job.id}
            status={status}
            hasFailedSync={job.syncState === 'failed'}
            accessNotes={job.accessNotes}
            note={job.note}
            customerName={job.customerName}
            siteAddress={job.siteAddress}
            contact={job.contact}
            workers={job.workers}
          />
        }
        ListFooterComponent={
          <JobIrregularities irregularities={job.irregularities} />
        }
      />
      {prompt && (
        <TaskPromptDialog
          {...prompt}
          job={job}
          onClose={() => setPrompt(null)}
        />
      )}
    </>
  );
}
