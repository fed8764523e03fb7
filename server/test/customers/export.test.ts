import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { TestUser } from '../support/companyFixture';
import { startTestServer } from '../support/testServer';
import { createAdmin, createRecord, importFile } from './support';

const server = await startTestServer();

async function createAdminWithCustomers() {
  const admin = await createAdmin(server);
  const { id: customerId } = await createRecord(admin, '/customers', {
    name: 'Bäckerei Müller',
    number: '00417',
    contactName: 'Jana Vogt',
    phone: '+49305550100',
    billingAddress: 'Postfach 12\r\n10115 Berlin',
    notes: '==> key at reception',
  });
  await createRecord(admin, '/contacts', {
    customerId,
    role: 'Billing',
    email: 'r&d@example.com',
  });
  await createRecord(admin, '/sites', {
    customerId,
    name: 'Shop',
    address: '1 Quay',
    lat: 53.8213,
    lng: -1.5632,
    accessNotes: "'=4711",
  });
  await createRecord(admin, '/customers', {
    name: 'Meier, Schulz; "Nord"',
    notes: '- bins full',
    active: false,
  });
  await createRecord(admin, '/customers', {
    name: 'River Studio',
    notes: 'First',
  });
  await createRecord(admin, '/customers', {
    name: 'River Studio',
    notes: 'Second',
  });
  return admin;
}

async function exportFile(admin: TestUser, separator = 'comma') {
  return (await admin.get(`/customers/export.csv?separator=${separator}`))
    .bytes;
}

function parseFile(bytes: Buffer, delimiter = ',') {
  return parse<Record<string, string>>(bytes, {
    bom: true,
    columns: true,
    delimiter,
  });
}

const admin = await createAdminWithCustomers();

test('the file starts with a byte-order mark and the header', async () => {
  expect((await exportFile(admin)).toString()).toMatch(/^\ufeffCustomer name,/);
});

test('the response is a named download', async () => {
  const { headers } = await admin.get('/customers/export.csv');
  expect(headers.get('content-disposition')).toMatch(
    /^attachment; filename="Customers [\d-]{10}\.csv"$/,
  );
});

test.each([
  ['comma', ','],
  ['semicolon', ';'],
])('each name stays one cell with a %s', async (separator, delimiter) => {
  const rows = parseFile(await exportFile(admin, separator), delimiter);
  expect(rows.map(row => row['Customer name'])).toEqual([
    'Bäckerei Müller',
    'Bäckerei Müller',
    'Meier, Schulz; "Nord"',
    'River Studio',
    'River Studio',
  ]);
});

test('text that a spreadsheet would evaluate or shorten is escaped', async () => {
  expect(parseFile(await exportFile(admin))[0]).toMatchObject({
    'Customer number': "'00417",
    'Contact phone': "'+49305550100",
    Notes: "'==> key at reception",
  });
});

test('a semicolon file has decimal commas', async () => {
  expect(parseFile(await exportFile(admin, 'semicolon'), ';')[0]).toMatchObject(
    { Latitude: '53,8213', Longitude: '-1,5632' },
  );
});

test.each(['comma', 'semicolon'])(
  'importing the %s export changes nothing',
  async separator => {
    const { body } = await importFile(
      admin,
      await exportFile(admin, separator),
    );
    expect(body).toEqual({
      created: 0,
      updated: 0,
      unchanged: 4,
      problems: [],
    });
  },
);

test('the export recreates the same records in another company', async () => {
  const otherAdmin = await createAdmin(server);
  await importFile(otherAdmin, await exportFile(admin));
  const listRows = async (user: TestUser) =>
    parseFile(await exportFile(user))
      .map(row =>
        JSON.stringify({ ...row, 'Spruceline ID': '' }).replace('\\r', ''),
      )
      .sort();
  expect(await listRows(otherAdmin)).toEqual(await listRows(admin));
});

test('an export holds every customer past the first page', async () => {
  const otherAdmin = await createAdmin(server);
  await importFile(
    otherAdmin,
    ['Name', ...range(450).map(index => `Customer ${index}`)].join('\n'),
  );
  expect(parseFile(await exportFile(otherAdmin))).toHaveLength(450);
});

test('any text survives an export and an import', async () => {
  const otherAdmin = await createAdmin(server);
  const text = fc.string({
    unit: fc.constantFrom(...`aZ0é王 ,;"'=+-@\t\r\n`),
    maxLength: 8,
  });
  const customer = fc.record({
    name: text.filter(name => name.trim() !== ''),
    contactName: text,
    phone: text,
    billingAddress: text,
    orderReference: text,
    notes: text,
  });
  for (const fields of fc.sample(customer, { seed: 4, numRuns: 150 })) {
    await createRecord(otherAdmin, '/customers', fields);
  }
  const { body } = await importFile(otherAdmin, await exportFile(otherAdmin), {
    suffix: '?dryRun=true',
  });
  expect(body).toEqual({
    created: 0,
    updated: 0,
    unchanged: 150,
    problems: [],
    outcomes: [],
  });
});
