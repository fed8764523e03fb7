import type { EntryContext } from './decision';
import type { TaskEntry } from './records';
import { type JobState, NOT_STARTED_FIELDS } from './statusRules';
import { NOT_DONE_FIELDS } from './taskRules';

/** Returns the instant at `time` (HH:MM, UTC) on the date of `createJob`. */
export function toInstant(time: string): string {
  return `2027-01-07T${time}:00.000Z`;
}

export function createContext(
  userId: string,
  receivedAt = toInstant('23:00'),
): EntryContext {
  return {
    user: { id: userId, name: userId },
    location: { lat: null, lng: null, address: null, siteProximity: null },
    receivedAt,
    zoneOffsets: [{ from: '2020-01-01T00:00:00.000Z', offsetMinutes: 60 }],
  };
}

export function createJob(fields: Partial<JobState> = {}): JobState {
  return {
    id: 'job',
    companyId: 'company',
    customerId: 'customer',
    customerName: 'Alder & Finch',
    siteId: 'site',
    siteName: 'Harbour House',
    siteAddress: '12 Quay Street',
    date: '2027-01-07',
    startTime: null,
    revision: 1,
    taskCount: 2,
    ...NOT_STARTED_FIELDS,
    ...fields,
  };
}

/** Started by `ana` at 18:00, with one task done at 18:30. */
export function createRunningJob(fields: Partial<JobState> = {}): JobState {
  return createJob({
    status: 'in_progress',
    startedAt: toInstant('18:00'),
    startedBy: 'ana',
    startReceivedAt: toInstant('18:00'),
    lastEntryAt: toInstant('18:30'),
    doneCount: 1,
    ...fields,
  });
}

/** Finished by `ana` at 19:00. */
export function createCompletedJob(fields: Partial<JobState> = {}): JobState {
  return createRunningJob({
    status: 'completed',
    finishedAt: toInstant('19:00'),
    finishedBy: 'ana',
    ...fields,
  });
}

export function createTask(fields: Partial<TaskEntry> = {}): TaskEntry {
  return {
    id: 'task',
    jobId: 'job',
    areaId: 'kitchen',
    areaName: 'Kitchen',
    areaType: 'kitchen',
    label: 'Empty bins',
    notDoneReason: null,
    ...NOT_DONE_FIELDS,
    ...fields,
  };
}
