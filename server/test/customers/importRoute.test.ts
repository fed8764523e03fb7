import { randomUUID } from 'node:crypto';
import { LIMITS } from '@spruceline/contract';
import { range } from 'es-toolkit';
import pg from 'pg';
import { expect, test } from 'vitest';
import { POOL_SIZE } from '../../src/db/dataSource';
import { createTestCompany } from '../support/companyFixture';
import { startTestServer } from '../support/testServer';
import {
  createAdmin,
  importFile,
  listCustomers,
  readSampleFile,
} from './support';

const server = await startTestServer();

function createNameList(rowCount: number) {
  return ['Name', ...range(rowCount).map(index => `Customer ${index}`)].join(
    '\n',
  );
}

test('a dry run lists each outcome by row and writes nothing', async () => {
  const admin = await createAdmin(server);
  await importFile(admin, 'Name,Notes\nAlder,Old');
  const { body } = await importFile(admin, 'Name,Notes\nBirch,\nAlder,New', {
    suffix: '?dryRun=true',
  });
  expect(body.outcomes).toMatchObject([
    { action: 'created', rows: [2], name: 'Birch' },
    {
      action: 'updated',
      rows: [3],
      differences: [{ fields: [{ field: 'notes', from: 'Old', to: 'New' }] }],
    },
  ]);
  expect(await listCustomers(admin)).toMatchObject([
    { name: 'Alder', notes: 'Old' },
  ]);
});

test('the columns of a file come with samples and a suggested mapping', async () => {
  const admin = await createAdmin(server);
  const { body } = await importFile(
    admin,
    readSampleFile('one-row-per-site.csv'),
    { suffix: '/columns' },
  );
  expect(body).toMatchObject({
    headerRow: 1,
    rowCount: 3,
    mapping: ['name', 'siteName', 'siteAddress', 'lat', 'lng'],
  });
  expect(body.columns[3]).toEqual({
    header: 'lat',
    samples: ['53,8213', '53,7701'],
  });
});

test('a given mapping imports a file with unknown headers', async () => {
  const admin = await createAdmin(server);
  await importFile(admin, 'Lista\nNazwa;Saldo;Uwagi\nAlder;12;Pays late', {
    mapping: '["name",null,"notes"]',
  });
  expect(await listCustomers(admin)).toMatchObject([
    { name: 'Alder', notes: 'Pays late' },
  ]);
});

test.each(['{', '["colour"]'])('the mapping %s is refused', async mapping => {
  const { status } = await importFile(
    await createAdmin(server),
    'Name\nAlder',
    { mapping },
  );
  expect(status).toBe(400);
});

test('a request without a file is refused', async () => {
  const admin = await createAdmin(server);
  expect((await admin.post('/customers/import', new FormData())).status).toBe(
    400,
  );
});

test('a file over 10 MB is refused with the limit', async () => {
  const { body } = await importFile(
    await createAdmin(server),
    'x'.repeat(LIMITS.importBytes + 1),
  );
  expect(body).toMatchObject({ status: 413, code: 'import_too_large' });
});

test('a refusal from the worker thread keeps its code', async () => {
  const { body } = await importFile(
    await createAdmin(server),
    'Phone,E-mail\n333,',
  );
  expect(body).toMatchObject({ status: 422, code: 'import_no_name_column' });
});

test('progress counts the saved customers', async () => {
  const admin = await createAdmin(server);
  const importId = randomUUID();
  await importFile(admin, createNameList(600), {
    suffix: `?importId=${importId}`,
  });
  expect((await admin.get(`/customers/import/${importId}`)).body).toEqual({
    savedCount: 600,
  });
});

test('an import with progress commits while the rest of the connection pool is in use', async () => {
  const admin = await createAdmin(server);
  const transactions = range(POOL_SIZE - 1).map(() =>
    server.database.runAs(admin.actor, async transaction => {
      await expect
        .poll(() => transaction.query('SELECT name FROM customers'))
        .toEqual([{ name: 'Alder' }]);
    }),
  );

  const [{ body }] = await Promise.all([
    importFile(admin, 'Name\nAlder', { suffix: `?importId=${randomUUID()}` }),
    ...transactions,
  ]);

  expect(body.created).toBe(1);
});

test('a failure in the last row rolls the whole import back', async () => {
  const admin = await createAdmin(server);
  const owner = new pg.Client(server.databaseUrl);
  await owner.connect();
  await owner.query(
    `CREATE UNIQUE INDEX ON customers (notes) WHERE notes = 'Collides'`,
  );
  await owner.end();
  const file = `${createNameList(600).replace('Name', 'Name,Notes')}\nAlder,Collides\nBirch,Collides`;
  expect((await importFile(admin, file)).status).toBe(409);
  expect(await listCustomers(admin)).toEqual([]);
});

test('the same file sent twice at once creates each customer once', async () => {
  const admin = await createAdmin(server);
  await Promise.all([
    importFile(admin, createNameList(50)),
    importFile(admin, createNameList(50)),
  ]);
  expect(await listCustomers(admin)).toHaveLength(50);
});

test('an import appears in the history', async () => {
  const admin = await createAdmin(server);
  await importFile(admin, 'Name\nAlder');
  const [customer] = await listCustomers(admin);
  const { body } = await admin.get(`/customers/${customer!.id}/history`);
  expect(body.items).toMatchObject([
    {
      source: 'import',
      userName: 'Olivia Brandt',
      differences: [{ action: 'created' }],
    },
  ]);
});

test("importing a new address for a contact ends that contact's account", async () => {
  const { admin, customerX } = await createTestCompany(server);
  await importFile(
    admin,
    'Name,Contact,E-mail\nAlder & Finch,Maya Okafor,new@alder.example',
  );
  expect((await customerX.user.get('/sites')).status).toBe(401);
});

test("an import never matches another company's customer", async () => {
  await createTestCompany(server);
  const { body } = await importFile(
    await createAdmin(server),
    'Name\nAlder & Finch',
  );
  expect(body.created).toBe(1);
});
