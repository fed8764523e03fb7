import {
  type Attention,
  type Company,
  type Customer,
  type Dashboard,
  getCompanyDate,
  type Job,
  type Repeat,
} from '@spruceline/contract';
import { mapValues } from 'es-toolkit';
import { ADMIN_SESSION, ANA, BRUNO, CUSTOMER } from './adminFixtures';
import { renderApp, type RenderOptions } from './renderApp';
import { createJobRoutes, createPage } from './stubRoutes';

const KITCHEN_TEMPLATE = {
  id: 'template',
  name: 'Kitchen',
  areaType: 'kitchen',
  tasks: ['Wipe worktops'],
};
const EMPTY_ATTENTION = {
  irregularities: [],
  syncProblems: [],
  failedUploads: [],
  missingReports: [],
  timeChecks: [],
};
const EMPTY_DASHBOARD: Dashboard = {
  date: getCompanyDate(Date.now(), ADMIN_SESSION.company.zoneOffsets),
  pendingCount: 0,
  inProgressCount: 0,
  completedCount: 0,
  openIrregularityCount: 0,
  runningJobs: [],
  setup: { hasCustomer: true, hasSite: true, hasWorker: true, hasJob: true },
};

interface Options extends RenderOptions {
  company?: Partial<Company>;
  customers?: Customer[];
  jobs?: Job[];
  repeats?: Repeat[];
  dashboard?: Partial<Dashboard>;
  attention?: Partial<Record<keyof Attention, object[]>>;
}

/** A write that `routes` does not answer stays in the outbox. */
export function renderAdminApp(
  path: string,
  {
    company,
    customers = [CUSTOMER],
    jobs = [],
    repeats,
    dashboard,
    attention,
    routes,
    ...options
  }: Options = {},
) {
  return renderApp({
    session: {
      ...ADMIN_SESSION,
      company: { ...ADMIN_SESSION.company, ...company },
    },
    path,
    ...options,
    routes: {
      'GET /dashboard': { ...EMPTY_DASHBOARD, ...dashboard },
      'GET /attention': mapValues(
        { ...EMPTY_ATTENTION, ...attention },
        items => ({ count: items.length, items }),
      ),
      'GET /customers/changes': {
        items: customers,
        deletedIds: [],
        cursor: 'end',
        hasMore: false,
      },
      'GET /task-templates': createPage([KITCHEN_TEMPLATE]),
      'GET /users': createPage([ADMIN_SESSION.user, ANA, BRUNO]),
      'GET /repeats': createPage(repeats),
      ...createJobRoutes(jobs),
      ...routes,
    },
  });
}
