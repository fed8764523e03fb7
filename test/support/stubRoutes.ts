import type { Job } from '@spruceline/contract';
import { matchesJobFilter } from '../../src/sync/jobs/jobLists';
import type { StubRequest, StubRoutes } from './StubServer';

export function createPage(items: unknown[] = []) {
  return { items, nextCursor: null };
}

export function createJobRoutes(jobs: Job[]): StubRoutes {
  return {
    'GET /jobs': ({ params }: StubRequest) =>
      createPage(jobs.filter(job => matchesJobFilter(job, params))),
    ...Object.fromEntries(jobs.map(job => [`GET /jobs/${job.id}`, job])),
  };
}
