import { randomUUID } from 'node:crypto';
import {
  getCompanyDate,
  type Job,
  type JobSummary,
  LIMITS,
  type Page,
} from '@spruceline/contract';
import { SHOWCASE_SITE_NAME } from '../demo/content/sites';
import {
  createSessionClient,
  signInWithTestPassword,
} from '../demo/sessionClient';
import { TEST_LOGINS } from '../demo/testLogins';

/** Plans another visit once today's is completed, so that the test customer's feed moves. */
export async function ensureVisibleJob(apiUrl: string): Promise<void> {
  const { accessToken, company } = await signInWithTestPassword(
    apiUrl,
    TEST_LOGINS.admin.email,
    'Chrome, macOS',
  );
  const api = createSessionClient(apiUrl, accessToken);
  const date = getCompanyDate(Date.now(), company.zoneOffsets);
  const { data } = await api.get<Page<JobSummary>>('/jobs', {
    params: { from: date, to: date, limit: LIMITS.pageSize },
  });
  const visits = data.items.filter(job => job.siteName === SHOWCASE_SITE_NAME);
  const [visit] = visits;
  if (visit !== undefined && visits.every(job => job.status === 'completed')) {
    const { data: job } = await api.get<Job>(`/jobs/${visit.id}`);
    await api.post('/jobs', {
      date,
      siteId: visit.siteId,
      workerIds: visit.workerIds,
      tasks: job.tasks.map(({ areaId, label }) => ({
        id: randomUUID(),
        areaId,
        label,
      })),
    });
  }
}
