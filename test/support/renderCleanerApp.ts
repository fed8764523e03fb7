import type { Job } from '@spruceline/contract';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { matchesJobFilter } from '../../src/sync/jobs/jobLists';
import type { MemoryDevice } from './createMemoryDevice';
import { createTestJob, type TestJobFields } from './createTestJob';
import { createTestSession } from './createTestSession';
import { renderApp } from './renderApp';
import type { StubRequest } from './StubServer';

const session = createTestSession('cleaner');

export function createCleanerJob(fields?: TestJobFields) {
  return createTestJob(session, fields);
}

/** The server answers reads of `jobs` only, so every write stays in the outbox. */
export async function renderCleanerApp(
  path: string,
  jobs: Job[],
  device?: MemoryDevice,
) {
  const app = await renderApp({
    session,
    path,
    device,
    routes: {
      'GET /jobs': ({ params }: StubRequest) => ({
        items: jobs.filter(job => matchesJobFilter(job, params)),
        nextCursor: null,
      }),
      ...Object.fromEntries(jobs.map(job => [`GET /jobs/${job.id}`, job])),
    },
  });
  return {
    ...app,
    waitForRequestBody: (route: string) =>
      waitFor(() => {
        const request = app.server.requests.find(
          candidate => candidate.route === route,
        );
        expect(request).toBeDefined();
        return request!.body;
      }),
  };
}

export async function pressControl(role: string, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
