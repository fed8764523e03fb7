import { groupTasksByArea, type AreaTasks } from '@spruceline/contract';
import type { TaskView } from '../../data/jobs/jobTypes';

interface AreaItem {
  part: 'header' | 'footer';
  id: string;
  area: AreaTasks;
  isExpanded: boolean;
}

/** Tasks are items themselves, so an unchanged task keeps its identity and skips rendering. */
export type TaskListItem = TaskView | AreaItem;

/** Flattens area cards into rows, so that a long area is virtualised too. */
export function getTaskListItems(
  tasks: readonly TaskView[],
  collapsedAreaIds: readonly string[],
): TaskListItem[] {
  return groupTasksByArea(tasks).flatMap(area => {
    const isExpanded = !collapsedAreaIds.includes(area.areaId);
    const createItem = (part: AreaItem['part']): AreaItem => ({
      part,
      id: `${part}:${area.areaId}`,
      area,
      isExpanded,
    });
    return isExpanded
      ? [createItem('header'), ...area.tasks, createItem('footer')]
      : [createItem('header')];
  });
}

export function getCompletedAreaIds(tasks: readonly TaskView[]): string[] {
  return groupTasksByArea(tasks)
    .filter(area => area.doneCount === area.tasks.length)
    .map(area => area.areaId);
}

export function getItemKey(item: TaskListItem): string {
  return item.id;
}

export function getItemType(item: TaskListItem): string {
  return 'part' in item ? item.part : 'task';
}
