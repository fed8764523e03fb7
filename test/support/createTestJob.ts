import {
  getCompanyDate,
  MINUTE_MS,
  NOT_DONE_FIELDS,
  type Job,
  type Session,
  type TaskEntry,
} from '@spruceline/contract';
import { randomUUID } from 'node:crypto';

const KITCHEN = {
  areaId: randomUUID(),
  areaName: 'Kitchen',
  areaType: 'kitchen',
} as const;
export const TOILETS = {
  areaId: randomUUID(),
  areaName: 'Toilets',
  areaType: 'toilet',
} as const;

const DEFAULT_TASKS = [
  { label: 'Wipe worktops' },
  { label: 'Empty bins' },
  { label: 'Mop floor', ...TOILETS },
];

export type TestJobFields = Partial<Omit<Job, 'tasks'>> & {
  /** A task is in the kitchen unless it names an area. */
  tasks?: (Partial<TaskEntry> & { label: string })[];
};

export function getMinutesAgo(minutes: number) {
  return new Date(Date.now() - minutes * MINUTE_MS).toISOString();
}

/** Builds today's job of the session's user. `status` and `done` imply their stamps. */
export function createTestJob(
  { user, company }: Session,
  { tasks: taskFields = DEFAULT_TASKS, ...fields }: TestJobFields = {},
): Job {
  const { id = randomUUID(), status = 'scheduled' } = fields;
  const isCompleted = status === 'completed';
  const startedAt =
    isCompleted || status === 'in_progress' ? getMinutesAgo(30) : null;
  const finishedAt = isCompleted ? getMinutesAgo(0) : null;
  const tasks = taskFields.map(task => ({
    id: randomUUID(),
    jobId: id,
    notDoneReason: null,
    ...KITCHEN,
    ...NOT_DONE_FIELDS,
    ...(task.done && {
      doneAt: startedAt,
      receivedAt: startedAt,
      doneBy: user.id,
      doneByName: user.name,
    }),
    ...task,
  }));
  return {
    id,
    companyId: company.id,
    customerId: user.customerId ?? randomUUID(),
    customerName: 'Alder & Finch',
    siteId: randomUUID(),
    siteName: 'Harbour House',
    siteAddress: '12 Quay Street',
    date: getCompanyDate(Date.now(), company.zoneOffsets),
    startTime: null,
    status,
    revision: 1,
    workerIds: [user.id],
    workers: [{ id: user.id, name: user.name }],
    tasks,
    taskCount: tasks.length,
    doneCount: tasks.filter(task => task.done).length,
    startedAt,
    startedBy: startedAt && user.id,
    startReceivedAt: startedAt,
    startLat: null,
    startLng: null,
    address: null,
    siteProximity: null,
    lastEntryAt: startedAt,
    finishedAt,
    finishedBy: finishedAt && user.id,
    finishReceivedAt: finishedAt,
    minutes: isCompleted ? 30 : null,
    signatureId: null,
    signatureSkipReason: null,
    signature: null,
    irregularities: [],
    ...fields,
  };
}
