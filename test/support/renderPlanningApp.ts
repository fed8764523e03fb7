import { randomUUID } from 'node:crypto';
import { groupTasksByArea, type Job, type Repeat } from '@spruceline/contract';
import { waitFor } from '@testing-library/react-native';
import { matchesJobFilter } from '../../src/sync/jobs/jobLists';
import { createTestJob, type TestJobFields } from './createTestJob';
import { createTestSession } from './createTestSession';
import { renderApp } from './renderApp';
import type { StubRequest } from './StubServer';

const session = createTestSession('admin');

function createCleaner(name: string) {
  return { ...session.user, id: randomUUID(), role: 'cleaner' as const, name };
}

export const ANA = createCleaner('Ana Popescu');
export const BRUNO = createCleaner('Bruno Kowalski');

const { customerId, siteId, siteName, tasks } = createTestJob(session);

/** The customer whose site and default tasks match `createPlannedJob`. */
const customer = {
  id: customerId,
  companyId: session.company.id,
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
};

/** Today's job at Harbour House, assigned to Ana. */
export function createPlannedJob(fields?: TestJobFields) {
  return createTestJob(
    { ...session, user: ANA },
    { customerId, siteId, ...fields },
  );
}

interface Records {
  jobs?: Job[];
  repeats?: Repeat[];
}

/** Signs in as the admin. The server answers reads only, so every write stays in the outbox. */
export async function renderPlanningApp(
  path: string,
  { jobs = [], repeats = [] }: Records = {},
) {
  const app = await renderApp({
    session,
    path,
    routes: {
      'GET /customers/changes': {
        items: [customer],
        deletedIds: [],
        cursor: 'end',
        hasMore: false,
      },
      'GET /users': { items: [session.user, ANA, BRUNO], nextCursor: null },
      'GET /repeats': { items: repeats, nextCursor: null },
      'GET /jobs': ({ params }: StubRequest) => ({
        items: jobs.filter(job => matchesJobFilter(job, params)),
        nextCursor: null,
      }),
      ...Object.fromEntries(jobs.map(job => [`GET /jobs/${job.id}`, job])),
    },
  });
  const findRequest = (route: string) =>
    app.server.requests.find(request => request.route === route);
  return {
    ...app,
    findRequest,
    async waitForRequestBody(route: string) {
      await waitFor(() => expect(findRequest(route)).toBeDefined());
      return findRequest(route)!.body;
    },
  };
}
