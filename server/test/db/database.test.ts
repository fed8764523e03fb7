import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { WorkQueue } from '../../src/db/WorkQueue';
import { CompanyEntity } from '../../src/features/accounts/entities';
import { createTestCompany } from '../support/companyFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { database } = server;
const company = await createTestCompany(server);
await createTestCompany(server);

function createKeyedActor(
  request = 'POST /customers',
  key: string = randomUUID(),
) {
  return { ...company.admin.actor, idempotency: { key, request } };
}

const respond = async () => 'response';

test('a query without an actor reads no company row', async () => {
  expect(await database.queryAnonymously('SELECT id FROM customers')).toEqual(
    [],
  );
});

test('an admin reads only their own company', async () => {
  const companies = await database.readAs(company.admin.actor, transaction =>
    transaction.manager.find(CompanyEntity),
  );

  expect(companies).toMatchObject([
    { id: company.id, subscriptionUntil: company.subscriptionUntil },
  ]);
});

test('concurrent writes with one Idempotency-Key apply once and all succeed', async () => {
  const actor = createKeyedActor();
  const apply = vi.fn(async () => undefined);

  const responses = await Promise.all(
    [1, 2, 3].map(() => database.writeOnce(actor, { apply, respond })),
  );

  expect(apply).toHaveBeenCalledOnce();
  expect(responses).toEqual(['response', 'response', 'response']);
});

test('a refused write does not consume its Idempotency-Key', async () => {
  const actor = createKeyedActor();
  const apply = vi.fn().mockRejectedValueOnce(new Error('refused'));

  await expect(database.writeOnce(actor, { apply, respond })).rejects.toThrow(
    'refused',
  );
  await database.writeOnce(actor, { apply, respond });

  expect(apply).toHaveBeenCalledTimes(2);
});

test('an Idempotency-Key is refused on a different route', async () => {
  const steps = { apply: vi.fn(), respond };
  await database.writeOnce(
    createKeyedActor('POST /customers', 'shared-key'),
    steps,
  );

  await expect(
    database.writeOnce(createKeyedActor('POST /sites', 'shared-key'), steps),
  ).rejects.toMatchObject({
    problem: { code: 'idempotency_key_reused' },
  });
});

test('queued work runs only if its transaction commits', async () => {
  const workQueue: WorkQueue = server.app.get(WorkQueue);
  const handler = vi.fn(async () => undefined);
  await workQueue.registerHandler('test-queue', handler);

  const rolledBack = database.runAs(
    company.cleanerA.actor,
    async transaction => {
      await workQueue.enqueue(transaction, 'test-queue', { committed: false });
      throw new Error('rollback');
    },
  );
  await expect(rolledBack).rejects.toThrow('rollback');
  await database.runAs(company.cleanerA.actor, transaction =>
    workQueue.enqueue(transaction, 'test-queue', { committed: true }),
  );

  await expect.poll(() => handler.mock.calls).toEqual([[{ committed: true }]]);
});
