import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import {
  createAdmin,
  importFile,
  listCustomers,
  readSampleFile,
} from './support';

const server = await startTestServer();

async function importSample(name: string) {
  const admin = await createAdmin(server);
  const { body: result } = await importFile(admin, readSampleFile(name));
  return { admin, result, customers: await listCustomers(admin) };
}

test('finds a header below title rows and takes the phone column that is filled', async () => {
  const { result, customers } = await importSample('title-rows.csv');
  expect(result).toEqual({
    created: 2,
    updated: 0,
    unchanged: 0,
    problems: [],
  });
  expect(customers).toMatchObject([
    {
      name: 'Alder & Finch',
      contactName: 'Maya Okafor',
      phone: '0117 496 0101 x204',
      billingAddress: '12 Quay Street, Bristol',
      sites: [],
    },
    { name: 'Corn Exchange, The', contactName: 'Piet de Wit' },
  ]);
});

test('reads a German Excel file in Windows-1252', async () => {
  const { customers } = await importSample('excel-german.csv');
  expect(customers).toMatchObject([
    {
      name: 'Böhm – O’Neill GbR',
      number: '00417',
      contactEmail: 'j.vogt@boehm.example',
      notes: 'Pauschale 90 €; Schlüssel am Empfang',
    },
    { name: 'Meier, Schulz KG', contactEmail: '', phone: '+49 30 5550101' },
  ]);
});

test('groups an address book by firm and names a private customer after the person', async () => {
  const { customers } = await importSample('address-book-utf16.csv');
  expect(customers).toMatchObject([
    {
      name: 'Łódź Büro',
      notes: 'Second floor\nRing "twice"',
      contacts: [
        {
          name: 'Łukasz Żółć',
          email: 'lukasz@lodz.example',
          phone: '+48 42 555 01 02',
          isMain: true,
        },
        { name: 'Ayşe Yılmaz', email: 'ayse@lodz.example', isMain: false },
      ],
    },
    { name: 'Olena Koval', contactEmail: 'olena@koval.example' },
  ]);
});

test('turns the rows of one customer into its sites', async () => {
  const { customers } = await importSample('one-row-per-site.csv');
  expect(customers).toMatchObject([
    {
      name: 'Linden Dental',
      sites: [
        {
          name: 'Practice north',
          address: '3 Linden Road, Leeds',
          lat: 53.8213,
          lng: -1.5632,
        },
        { name: 'Practice south' },
      ],
    },
    {
      name: 'Northgate Labs',
      sites: [{ name: 'Lab 1', lat: null, lng: null }],
    },
  ]);
});

test('keeps one name under two numbers apart', async () => {
  const { customers } = await importSample('accounting.csv');
  const summaries = customers.map(({ name, number, contacts }) => [
    number,
    name,
    contacts.map(contact => contact.email),
  ]);
  expect(summaries.sort()).toEqual([
    ['1001', 'River Studio', ['ops@river.example', 'accounts@river.example']],
    ['1002', 'River Studio', []],
  ]);
});

test('lists each bad row with its cause', async () => {
  const { result } = await importSample('accounting.csv');
  expect(result.problems).toMatchObject([
    { row: 4, code: 'missing_name' },
    {
      row: 5,
      code: 'invalid_email',
      value: 'not-an-address',
      customerName: 'Hill Books',
    },
  ]);
});

test.each([
  'title-rows.csv',
  'excel-german.csv',
  'address-book-utf16.csv',
  'one-row-per-site.csv',
  'accounting.csv',
])('importing %s a second time changes nothing', async name => {
  const { admin, customers } = await importSample(name);
  const { body } = await importFile(admin, readSampleFile(name));
  expect(body).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect(await listCustomers(admin)).toEqual(customers);
});
