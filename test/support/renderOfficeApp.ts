import {
  type Attention,
  type Company,
  type Dashboard,
  getCompanyDate,
  type Irregularity,
  type SyncProblem,
} from '@spruceline/contract';
import { mapValues } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  createTestJob,
  getMinutesAgo,
  type TestJobFields,
} from './createTestJob';
import { createTestSession } from './createTestSession';
import { renderApp } from './renderApp';
import type { StubRoutes } from './StubServer';

const EMPTY_PAGE = { items: [], nextCursor: null };

const session = createTestSession('admin');

interface Options {
  dashboard?: Partial<Dashboard>;
  attention?: Partial<Record<keyof Attention, object[]>>;
  company?: Partial<Company>;
  routes?: StubRoutes;
}

export function createOfficeJob(fields?: TestJobFields) {
  return createTestJob(session, fields);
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
    job: createOfficeJob(),
    remedy: 'reinstate_job',
    ...fields,
  };
}

/** The server answers no write, so each one stays in the outbox. */
export function renderOfficeApp(
  path: string,
  { dashboard, attention, company, routes }: Options = {},
) {
  const itemsByKind = {
    irregularities: [],
    syncProblems: [],
    failedUploads: [],
    missingReports: [],
    timeChecks: [],
    ...attention,
  };
  return renderApp({
    session: { ...session, company: { ...session.company, ...company } },
    path,
    routes: {
      'GET /dashboard': {
        date: getCompanyDate(Date.now(), session.company.zoneOffsets),
        pendingCount: 0,
        inProgressCount: 0,
        completedCount: 0,
        openIrregularityCount: 0,
        runningJobs: [],
        setup: {
          hasCustomer: true,
          hasSite: true,
          hasWorker: true,
          hasJob: true,
        },
        ...dashboard,
      },
      'GET /attention': mapValues(itemsByKind, items => ({
        count: items.length,
        items,
      })),
      'GET /customers/changes': {
        items: [],
        deletedIds: [],
        cursor: '0',
        hasMore: false,
      },
      'GET /jobs': EMPTY_PAGE,
      'GET /task-templates': EMPTY_PAGE,
      'GET /users': EMPTY_PAGE,
      ...routes,
    },
  });
}
