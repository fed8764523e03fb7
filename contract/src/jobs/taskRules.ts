import type { AreaType } from '../customers/areas';
import type { Decision, EntryContext } from './decision';
import type { JobSummary, TaskEntry } from './records';
import type { TaskChange } from './requests';

type TaskPatch = Partial<TaskEntry>;
type JobCompletion = Pick<JobSummary, 'status' | 'finishedAt' | 'finishedBy'>;

/** The fields of a task that has no tick. */
export const NOT_DONE_FIELDS = {
  done: false,
  doneAt: null,
  doneBy: null,
  doneByName: null,
  receivedAt: null,
  lat: null,
  lng: null,
  address: null,
  siteProximity: null,
  afterSignOff: false,
  undoneAt: null,
} satisfies TaskPatch;

function createTickPatch(
  at: string,
  { user, location, receivedAt }: EntryContext,
): TaskPatch {
  return {
    done: true,
    doneAt: at,
    doneBy: user.id,
    doneByName: user.name,
    receivedAt,
    ...location,
  };
}

/** Inverts `done` on a completed job without erasing the signed state. */
function createPatchAfterSignOff(
  task: TaskEntry,
  change: TaskChange,
  context: EntryContext,
): TaskPatch {
  if (isDoneAtSignOff(task)) {
    return change.done
      ? { done: true, afterSignOff: false, undoneAt: null }
      : { done: false, afterSignOff: true, undoneAt: change.at };
  }
  return change.done
    ? { ...createTickPatch(change.at, context), afterSignOff: true }
    : NOT_DONE_FIELDS;
}

function decideChangeAfterSignOff(
  job: JobCompletion,
  task: TaskEntry,
  change: TaskChange,
  context: EntryContext,
): Decision<TaskPatch> {
  if (context.user.id === job.finishedBy || changesReason(task, change)) {
    return { outcome: 'refuse', code: 'job_completed' };
  }
  if (change.done === task.done) {
    return { outcome: 'ignore' };
  }
  const isStampedBeforeFinish =
    job.finishedAt !== null && change.at <= job.finishedAt;
  const undoesOtherUsersTick = !change.done && task.doneBy !== context.user.id;
  const undoesLateTick = !change.done && task.afterSignOff;
  if (undoesOtherUsersTick || !(isStampedBeforeFinish || undoesLateTick)) {
    return { outcome: 'refuse', code: 'job_completed' };
  }
  return {
    outcome: 'apply',
    patch: createPatchAfterSignOff(task, change, context),
  };
}

function changesReason(task: TaskEntry, change: TaskChange): boolean {
  return (
    !change.done &&
    change.notDoneReason !== undefined &&
    change.notDoneReason !== task.notDoneReason
  );
}

function undoesUnseenTick(
  task: TaskEntry,
  change: TaskChange,
  userId: string,
): boolean {
  if (
    change.done ||
    !task.done ||
    task.doneAt === null ||
    task.doneBy === userId
  ) {
    return false;
  }
  return change.expectedDoneAt === undefined
    ? change.at < task.doneAt
    : change.expectedDoneAt !== task.doneAt;
}

export function decideTaskChange(
  job: JobCompletion,
  task: TaskEntry,
  change: TaskChange,
  context: EntryContext,
): Decision<TaskPatch> {
  if (job.status === 'scheduled') {
    return { outcome: 'refuse', code: 'job_not_started' };
  }
  if (job.status === 'cancelled') {
    return { outcome: 'refuse', code: 'job_cancelled' };
  }
  if (undoesUnseenTick(task, change, context.user.id)) {
    return { outcome: 'ignore' };
  }
  if (job.status === 'completed') {
    return decideChangeAfterSignOff(job, task, change, context);
  }
  if (change.done === task.done && !changesReason(task, change)) {
    return { outcome: 'ignore' };
  }
  const patch = change.done
    ? { ...createTickPatch(change.at, context), notDoneReason: null }
    : { ...NOT_DONE_FIELDS, notDoneReason: change.notDoneReason ?? null };
  return { outcome: 'apply', patch };
}

/** The state that was signed. Equals `done` until the job is completed. */
export function isDoneAtSignOff(
  task: Pick<TaskEntry, 'done' | 'afterSignOff'>,
): boolean {
  return task.afterSignOff ? !task.done : task.done;
}

export interface AreaTasks {
  areaId: string;
  areaName: string;
  areaType: AreaType;
  tasks: TaskEntry[];
  doneCount: number;
}

/** Keeps the order of `tasks`. `doneCount` counts the signed state. */
export function groupTasksByArea(tasks: readonly TaskEntry[]): AreaTasks[] {
  const areas = new Map<string, AreaTasks>();
  for (const task of tasks) {
    const { areaId, areaName, areaType } = task;
    const area = areas.get(areaId) ?? {
      areaId,
      areaName,
      areaType,
      tasks: [],
      doneCount: 0,
    };
    area.tasks.push(task);
    area.doneCount += isDoneAtSignOff(task) ? 1 : 0;
    areas.set(areaId, area);
  }
  return [...areas.values()];
}
