import {
  groupTasksByArea,
  type AreaTasks,
  type TaskEntry,
} from '@spruceline/contract';

/** A row's type and the id of its task or area. A tick changes no item. */
export type TaskListItem = `${'header' | 'task' | 'footer'}:${string}`;

/** Flattens area cards into rows, so that a long area is virtualised too. */
export function getTaskListItems(
  tasks: readonly TaskEntry[],
  collapsedAreaIds: readonly string[],
): TaskListItem[] {
  return groupTasksByArea(tasks).flatMap((area): TaskListItem[] =>
    collapsedAreaIds.includes(area.areaId)
      ? [`header:${area.areaId}`]
      : [
          `header:${area.areaId}`,
          ...area.tasks.map(task => `task:${task.id}` as const),
          `footer:${area.areaId}`,
        ],
  );
}

export function parseItem(item: TaskListItem): { type: string; id: string } {
  const [type = '', id = ''] = item.split(':');
  return { type, id };
}

export function getCompletedAreaIds(tasks: readonly TaskEntry[]): string[] {
  return groupTasksByArea(tasks)
    .filter(area => area.doneCount === area.tasks.length)
    .map(area => area.areaId);
}

/** Undefined between an area's removal and the list's next render. */
export function findArea(
  tasks: readonly TaskEntry[],
  areaId: string,
): AreaTasks | undefined {
  return groupTasksByArea(tasks.filter(task => task.areaId === areaId))[0];
}
