import {
  type ChangeTasksResult,
  decideTaskChange,
  type EntryContext,
  getLastEntryAt,
  getStampFlags,
  isDoneAtSignOff,
  type TaskChange,
  type TaskEntry,
  type TimeFlag,
} from '@spruceline/contract';
import type { EventPayload } from '../../feed/EventRecorder';
import { type AreaProgress, createTaskEvent } from '../jobEvents';
import type { TaskState, TaskUpdate } from './taskStatements';

/** Applies a request's changes to `state` in memory, and collects what to write. */
export class TaskBatch {
  readonly tasksById: Map<string, TaskEntry>;
  readonly updatesById = new Map<string, TaskUpdate>();
  readonly acceptedWriteIds: string[] = [];
  readonly refused: ChangeTasksResult['refused'] = [];
  readonly events: EventPayload[] = [];
  readonly timeFlags: TimeFlag[] = [];
  private readonly appliedWriteIds: Set<string>;

  constructor(private readonly state: TaskState) {
    this.tasksById = new Map(state.tasks.map(task => [task.id, task]));
    this.appliedWriteIds = new Set(state.appliedWriteIds);
  }

  addChange(change: TaskChange, context: EntryContext): void {
    const { writeId } = change;
    if (this.appliedWriteIds.has(writeId)) {
      return;
    }
    const task = this.tasksById.get(change.id);
    const area = task && this.state.progressByArea[task.areaId];
    if (task === undefined || area === undefined) {
      this.refused.push({ writeId, code: 'not_found' });
      return;
    }
    const decision = decideTaskChange(this.state, task, change, context);
    if (decision.outcome === 'refuse') {
      this.refused.push({ writeId, code: decision.code });
      return;
    }
    this.appliedWriteIds.add(writeId);
    this.acceptedWriteIds.push(writeId);
    if (decision.outcome === 'apply') {
      this.applyPatch(task, area, decision.patch, change, context);
    }
  }

  private applyPatch(
    previousTask: TaskEntry,
    area: AreaProgress,
    patch: Partial<TaskEntry>,
    { at, accuracy }: TaskChange,
    { user, receivedAt, zoneOffsets }: EntryContext,
  ): void {
    const job = this.state;
    const task = { ...previousTask, ...patch };
    const doneCountDelta =
      Number(isDoneAtSignOff(task)) - Number(isDoneAtSignOff(previousTask));
    area.areaDoneCount += doneCountDelta;
    job.doneCount += doneCountDelta;
    job.revision += 1;
    if (task.done) {
      job.lastEntryAt = getLastEntryAt(job, at);
      this.timeFlags.push(
        ...getStampFlags({ at, receivedAt }, job.date, zoneOffsets),
      );
    }
    this.tasksById.set(task.id, task);
    this.updatesById.set(task.id, task.done ? { accuracy, ...task } : task);
    this.events.push(
      createTaskEvent(job, task, area, {
        actorName: user.name,
        at,
        receivedAt,
      }),
    );
  }
}
