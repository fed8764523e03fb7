import { addDays } from '@spruceline/contract';
import { describe, expect, test } from 'vitest';
import { createTestCompany, type TestUser } from '../support/companyFixture';
import { planJob } from '../support/jobFixture';
import { startTestServer } from '../support/testServer';
import { createAdmin, importFile, listCustomers } from './support';

const server = await startTestServer();
const company = await createTestCompany(server);
const { admin, cleanerA, cleanerB, customerX, customerY } = company;
const otherAdmin = await createAdmin(server);
const job = await planJob(company);
const customerPath = `/customers/${customerX.id}`;
await admin.patch(customerPath, { orderReference: 'Only in the history' });
await admin.patch(customerPath, { orderReference: '', number: 'K77' });

/** Joins the responses of every GET route, tried with each id that belongs to customer X. */
async function readEverything(user: TestUser) {
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  const ids = [
    customerX.id,
    customerX.site.id,
    customerX.contact.id,
    customerX.areas[0]!.id,
    job.id,
  ];
  const urls = Object.keys(paths)
    .filter(path => paths[path].get)
    .flatMap(path => ids.map(id => path.replace(/\{\w+\}/g, id)));
  const responses = await Promise.all(
    [...new Set(urls)].map(url => user.get(url)),
  );
  return responses.map(response => response.bytes.toString()).join('\n');
}

const SECRETS = {
  notes: 'Pays late',
  accessNotes: 'Alarm code 4711',
  history: 'Only in the history',
};

test.each([
  ['an admin', ['notes', 'accessNotes', 'history'], admin],
  ['the assigned cleaner', ['accessNotes'], cleanerA],
  ['another cleaner', [], cleanerB],
  ["the customer's contact", [], customerX.user],
  ["another customer's contact", [], customerY.user],
  ["another company's admin", [], otherAdmin],
])('over all routes, %s reads %j', async (_viewer, expectedKinds, user) => {
  const text = await readEverything(user);
  const readKinds = Object.entries(SECRETS)
    .filter(([, secret]) => text.includes(secret))
    .map(([kind]) => kind);
  expect(readKinds).toEqual(expectedKinds);
});

describe('a customer record', () => {
  test('gives a cleaner the name, main contact and phone', async () => {
    expect((await cleanerA.get(customerPath)).body).toEqual({
      id: customerX.id,
      companyId: company.id,
      name: 'Alder & Finch',
      contactName: 'Maya Okafor',
      phone: '030 555-0199',
    });
  });

  test('gives its contact the name and the sites', async () => {
    expect(Object.keys((await customerX.user.get(customerPath)).body)).toEqual([
      'id',
      'companyId',
      'name',
      'sites',
    ]);
  });

  test.each([
    ['an unassigned cleaner', cleanerB],
    ['another customer', customerY.user],
    ['another company', otherAdmin],
  ])('does not exist for %s', async (_viewer, user) => {
    expect((await user.get(customerPath)).status).toBe(404);
  });

  test('cannot be found by a cleaner through a field that they may not read', async () => {
    expect(await listCustomers(cleanerA, 'q=alder')).toHaveLength(1);
    expect(await listCustomers(cleanerA, 'q=K77')).toEqual([]);
  });

  test.each([
    ['a cleaner', cleanerA],
    ['its contact', customerX.user],
  ])('cannot be written by %s', async (_viewer, user) => {
    expect((await user.patch(customerPath, { name: 'Birch' })).status).toBe(
      403,
    );
    expect((await importFile(user, 'Name\nBirch')).status).toBe(403);
  });

  test('takes no site from another company', async () => {
    expect(
      (
        await otherAdmin.post('/sites', {
          customerId: customerX.id,
          name: 'Depot',
        })
      ).status,
    ).toBe(404);
  });
});

test.each([
  ['ahead', 5, SECRETS.accessNotes],
  ['past', -5, undefined],
])(
  "a cleaner's right to the access notes follows a job that is %s",
  async (_when, dayCount, expectedNotes) => {
    const ownCompany = await createTestCompany(server);
    await planJob(ownCompany, { date: addDays(ownCompany.today, dayCount) });
    const { body } = await ownCompany.cleanerA.get(
      `/sites/${ownCompany.customerX.site.id}`,
    );
    expect([body.name, body.accessNotes]).toEqual([
      'Harbour House',
      expectedNotes,
    ]);
  },
);
