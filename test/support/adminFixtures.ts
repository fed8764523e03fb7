import {
  type Irregularity,
  type SyncProblem,
  groupTasksByArea,
  type Customer,
} from '@spruceline/contract';
import { randomUUID } from 'node:crypto';
import {
  createTestJob,
  getMinutesAgo,
  type TestJobFields,
} from './createTestJob';
import { createTestSession } from './createTestSession';

export const ADMIN_SESSION = createTestSession('admin');

function createCleaner(name: string) {
  return {
    ...ADMIN_SESSION.user,
    id: randomUUID(),
    role: 'cleaner' as const,
    name,
  };
}

export const ANA = createCleaner('Ana Popescu');
export const BRUNO = createCleaner('Bruno Kowalski');

const { customerId, siteId, siteName, tasks } = createTestJob(ADMIN_SESSION);

/** The customer whose site and default tasks match `createPlannedJob`. */
export const CUSTOMER = {
  id: customerId,
  companyId: ADMIN_SESSION.company.id,
  name: 'Alder & Finch',
  number: null,
  active: true,
  contacts: [],
  sites: [
    {
      id: siteId,
      customerId,
      name: siteName,
      address: '12 Quay Street',
      archived: false,
      areas: groupTasksByArea(tasks).map(area => ({
        id: area.areaId,
        siteId,
        name: area.areaName,
        type: area.areaType,
        defaultTasks: area.tasks.map(task => task.label),
        archived: false,
      })),
    },
  ],
} as Customer;

/** Today's job at Harbour House, assigned to Ana. */
export function createPlannedJob(fields?: TestJobFields) {
  return createTestJob(
    { ...ADMIN_SESSION, user: ANA },
    { customerId, siteId, ...fields },
  );
}

export function createIrregularity(
  fields: Partial<Irregularity> = {},
): Irregularity {
  const at = getMinutesAgo(5);
  return {
    id: randomUUID(),
    jobId: randomUUID(),
    siteId: randomUUID(),
    siteName: 'Harbour House',
    customerId: randomUUID(),
    customerName: 'Alder & Finch',
    category: 'damage',
    severity: 'high',
    description: 'The tap is leaking',
    hasPhoto: false,
    photoUrl: null,
    at,
    receivedAt: at,
    lat: null,
    lng: null,
    address: null,
    siteProximity: null,
    reportedBy: randomUUID(),
    reportedByName: 'Ana Popescu',
    resolved: false,
    resolvedAt: null,
    resolutionNote: null,
    afterSignOff: false,
    ...fields,
  };
}

export function createSyncProblem(
  fields: Partial<SyncProblem> = {},
): SyncProblem {
  return {
    id: randomUUID(),
    kind: 'write',
    code: 'job_cancelled',
    entries: [{ type: 'task_done', at: getMinutesAgo(9), text: 'Mop floor' }],
    userId: randomUUID(),
    userName: 'Ana Popescu',
    reportedAt: getMinutesAgo(1),
    dismissed: false,
    job: createPlannedJob(),
    remedy: 'reinstate_job',
    ...fields,
  };
}
