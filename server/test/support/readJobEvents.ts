import type { TestUser } from './companyFixture';
import { readFeed } from './feedClient';

/** The job's events as `user` reads them, oldest first. */
export async function readJobEvents(
  server: { url: string },
  user: TestUser,
  job: { id: string },
) {
  const events = await readFeed(server.url, user);
  return events.filter(event => event.jobId === job.id);
}
