import { expect, test } from 'vitest';
import { startTestServer } from '../../server/test/support/testServer';
import { SHOWCASE_SITE_NAME } from '../demo/content/sites';
import { seedDemoData } from '../demo/seedDemoData';
import { PretendCrew } from './PretendCrew';

const server = await startTestServer();
await seedDemoData(server.app);
const [{ today }] = await server.queryAsSystem(
  `SELECT max(date) AS today FROM jobs WHERE status = 'in_progress'`,
);

function runShift() {
  return new Promise<void>(resolve =>
    new PretendCrew(server.url, resolve, 0).setWorking(true),
  );
}

await runShift();

test('a shift leaves only jobs that are the test cleaner’s alone', async () => {
  const workers = await server.queryAsSystem(
    `SELECT DISTINCT name FROM jobs JOIN job_workers ON job_id = id WHERE jobs.date = $1 AND status <> 'completed'`,
    [today],
  );

  expect(workers).toEqual([{ name: 'Ana Popescu' }]);
});

test('a second shift cleans the test customer’s site again, with a signature', async () => {
  await runShift();

  const signatures = await server.queryAsSystem(
    'SELECT image_url FROM jobs JOIN signatures ON job_id = jobs.id WHERE date = $1 AND site_name = $2 AND image_url IS NOT NULL',
    [today, SHOWCASE_SITE_NAME],
  );
  expect(signatures).toHaveLength(2);
});
