import { expect, onTestFinished, test } from 'vitest';
import { RepeatGenerator } from '../../src/features/repeats/RepeatGenerator';
import { createTestCompany } from '../support/companyFixture';
import { startProductionProcess } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';

const REPEAT_COUNT = 30;
const DAY_COUNT = 14;

const server = await startTestServer();

test('server processes that start together generate each due job once', async () => {
  const { id, today, customerX } = await createTestCompany(server);
  await server.queryAsSystem(
    `INSERT INTO repeats (id, company_id, customer_id, site_id, weekdays, interval_weeks, start_date, end_date, anchor_date, worker_ids, tasks, generated_until)
     SELECT gen_random_uuid(), $1, $2, $3, '{1,2,3,4,5,6,7}', 1, $4::date + 1, $4::date + ${DAY_COUNT}, $4, '{}', $5, $4
     FROM generate_series(1, ${REPEAT_COUNT})`,
    [
      id,
      customerX.id,
      customerX.site.id,
      today,
      JSON.stringify([{ areaId: customerX.areas[0]!.id, label: 'Empty bins' }]),
    ],
  );

  const processes = await Promise.all(
    [1, 2].map(() => startProductionProcess(server.databaseUrl)),
  );
  processes.forEach(({ stop }) => onTestFinished(() => stop()));
  await server.app.get(RepeatGenerator).generateDueJobs();

  const expected = REPEAT_COUNT * DAY_COUNT;
  expect(
    await server.queryAsSystem(
      'SELECT (SELECT count(*) FROM jobs) AS job_count, (SELECT count(*) FROM feed_events) AS event_count',
    ),
  ).toEqual([{ jobCount: expected, eventCount: expected }]);
});
