import type { Decision } from './decision';
import type { PlannedTask, UpdateJob } from './requests';
import type { JobPatch, JobState } from './statusRules';

type TaskEdit = Pick<UpdateJob, 'tasks' | 'removedTaskIds'>;

/** Changes tasks in place and appends the new ones. */
export function mergePlannedTasks(
  currentTasks: readonly PlannedTask[],
  { tasks = [], removedTaskIds = [] }: TaskEdit,
): PlannedTask[] {
  const tasksById = new Map<string, PlannedTask>();
  for (const { id, areaId, label } of [...currentTasks, ...tasks]) {
    tasksById.set(id, { id, areaId, label });
  }
  removedTaskIds.forEach(id => tasksById.delete(id));
  return [...tasksById.values()];
}

/** Returns the smallest edit that turns `currentTasks` into `nextTasks`. */
export function diffPlannedTasks(
  currentTasks: readonly PlannedTask[],
  nextTasks: readonly PlannedTask[],
): Required<TaskEdit> {
  const currentById = new Map(currentTasks.map(task => [task.id, task]));
  const nextIds = new Set(nextTasks.map(task => task.id));
  return {
    tasks: nextTasks.filter(({ id, areaId, label }) => {
      const current = currentById.get(id);
      return current?.areaId !== areaId || current.label !== label;
    }),
    removedTaskIds: currentTasks
      .map(task => task.id)
      .filter(id => !nextIds.has(id)),
  };
}

/** A running job takes other workers and additional tasks, and nothing else. */
function isAllowedWhileRunning(
  job: JobState,
  currentTasks: readonly PlannedTask[],
  edit: UpdateJob,
): boolean {
  const changesField = (['siteId', 'date', 'startTime', 'note'] as const).some(
    field => edit[field] !== undefined && edit[field] !== job[field],
  );
  const lostTasks = diffPlannedTasks(
    mergePlannedTasks(currentTasks, edit),
    currentTasks,
  ).tasks;
  return !changesField && lostTasks.length === 0;
}

/** The patch holds the job's own fields; workers and tasks are applied by the caller. */
export function decideJobEdit(
  job: JobState,
  currentTasks: readonly PlannedTask[],
  edit: UpdateJob,
): Decision<JobPatch> {
  const { invoiced, timeNote, ...plan } = edit;
  if (invoiced !== undefined && job.status !== 'completed') {
    return { outcome: 'refuse', code: 'job_not_completed' };
  }
  const changesPlan = Object.values(plan).some(value => value !== undefined);
  if (changesPlan && job.status === 'completed') {
    return { outcome: 'refuse', code: 'job_completed' };
  }
  if (changesPlan && job.status === 'cancelled') {
    return { outcome: 'refuse', code: 'job_cancelled' };
  }
  if (
    job.status === 'in_progress' &&
    !isAllowedWhileRunning(job, currentTasks, edit)
  ) {
    return { outcome: 'refuse', code: 'job_started' };
  }
  const { workerIds, tasks, removedTaskIds, ...patch } = edit;
  return { outcome: 'apply', patch };
}
