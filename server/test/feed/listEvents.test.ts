import type { FeedEvent } from '@spruceline/contract';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  createCompletedJob,
  planJob,
  requireSuccess,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
// Events 1 to 4: planned, started, ticked, completed. Event 5 is customer Y's.
await createCompletedJob(company);
await planJob(company, { customer: company.customerY });

async function getPage(query: string) {
  const { items, nextCursor } = await requireSuccess(
    company.admin.get(`/feed?${query}`),
  );
  return { seqs: items.map((event: FeedEvent) => event.seq), nextCursor };
}

test.each([
  ['', [5, 4, 3, 2, 1]],
  ['after=2', [3, 4, 5]],
  ['after=5', []],
  ['before=3', [2, 1]],
  ['after=1&before=4', [2, 3]],
  ['types=task_done,job_completed', [4, 3]],
])('GET /feed?%s returns events %j', async (query, expectedSeqs) => {
  expect((await getPage(query)).seqs).toEqual(expectedSeqs);
});

test('`siteId` selects the events of one site', async () => {
  expect((await getPage(`siteId=${company.customerY.site.id}`)).seqs).toEqual([
    5,
  ]);
});

test.each([
  ['limit=3', [2, 1]],
  ['limit=3&after=0', [4, 5]],
])('the cursor of ?%s continues in the same direction', async (query, seqs) => {
  const { nextCursor } = await getPage(query);

  expect(await getPage(`cursor=${nextCursor}`)).toEqual({
    seqs,
    nextCursor: null,
  });
});

test.each([
  ['cursor=abc', 'invalid_cursor'],
  ['after=-1', 'validation_failed'],
  ['after=1e30', 'validation_failed'],
  ['after=4&before=2', 'validation_failed'],
  ['limit=201', 'validation_failed'],
  ['types=unknown', 'validation_failed'],
])('?%s is refused with %s', async (query, code) => {
  const { body } = await company.admin.get(`/feed?${query}`);

  expect(body).toMatchObject({ status: 400, code });
});
