import { expect, test } from 'vitest';
import { SYSTEM_ACTOR } from '../../src/db/Actor';
import type { Transaction } from '../../src/db/Transaction';
import { createTestCompany } from '../support/companyFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function pipelineFailingQuery(transaction: Transaction) {
  transaction.pipelineQuery(transaction.query('SELECT 1 / 0'));
}

test('a pipelined query that fails rolls the transaction back', async () => {
  const { name } = await createTestCompany(server);

  const write = server.database.runAs(SYSTEM_ACTOR, async transaction => {
    await transaction.query(`UPDATE companies SET name = 'Renamed'`);
    pipelineFailingQuery(transaction);
  });

  await expect(write).rejects.toThrow('division by zero');
  expect(await server.queryAsSystem('SELECT name FROM companies')).toEqual([
    { name },
  ]);
});

test("a pipelined query's error is reported instead of the errors that follow from it", async () => {
  const write = server.database.runAs(SYSTEM_ACTOR, async transaction => {
    pipelineFailingQuery(transaction);
    await transaction.query('SELECT 1');
  });

  await expect(write).rejects.toThrow('division by zero');
});
