import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTestUser } from '../support/companyFixture';
import { startTestServer } from '../support/testServer';
import { createAdmin, createRecord, listCustomers } from './support';

const server = await startTestServer();

async function createCustomer(fields: object = {}) {
  const admin = await createAdmin(server);
  const customer = await createRecord(admin, '/customers', {
    name: 'Alder',
    ...fields,
  });
  return { admin, customer, path: `/customers/${customer.id}` };
}

describe('creating a customer', () => {
  test('needs only a name', async () => {
    const { customer } = await createCustomer();
    expect(customer).toMatchObject({
      name: 'Alder',
      number: null,
      contactName: '',
      active: true,
      contacts: [],
      sites: [],
    });
  });

  test('stores the contact fields as the main contact', async () => {
    const { customer } = await createCustomer({
      contactName: 'Maya',
      contactEmail: ' Maya@Alder.example ',
      phone: '333',
    });
    expect(customer.contacts).toMatchObject([
      { name: 'Maya', email: 'maya@alder.example', phone: '333', isMain: true },
    ]);
  });

  test.each(['r&d@example.com', 'info@müller.example'])(
    'accepts the address %s',
    async contactEmail => {
      expect((await createCustomer({ contactEmail })).customer).toMatchObject({
        contactEmail,
      });
    },
  );

  test.each([
    [{ name: ' ' }, 'name', 'required'],
    [{ name: 'Alder', contactEmail: 'maya' }, 'contactEmail', 'invalid_email'],
    [{ name: 'Alder', notes: 'x'.repeat(5001) }, 'notes', 'too_long'],
    [{ name: 'Al\0der' }, 'name', 'invalid_characters'],
  ])('names the wrong field (%#)', async (fields, field, code) => {
    const { body } = await (
      await createAdmin(server)
    ).post('/customers', fields);
    expect(body).toMatchObject({ status: 400, errors: [{ field, code }] });
  });

  test('refuses a number that is taken', async () => {
    const { admin } = await createCustomer({ number: '7' });
    const { body } = await admin.post('/customers', {
      name: 'Birch',
      number: '7',
    });
    expect(body).toMatchObject({ status: 409, code: 'customer_number_taken' });
  });

  test('treats an empty number as none', async () => {
    const { admin } = await createCustomer({ number: '' });
    expect(
      await createRecord(admin, '/customers', { name: 'Birch', number: '' }),
    ).toMatchObject({ number: null });
  });

  test('a second time undoes no later edit', async () => {
    const { admin, customer, path } = await createCustomer();
    await admin.patch(path, { name: 'Alder & Finch' });
    await createRecord(admin, '/customers', { id: customer.id, name: 'Alder' });
    expect(await listCustomers(admin)).toMatchObject([
      { name: 'Alder & Finch' },
    ]);
  });

  test("with another company's id is a conflict", async () => {
    const { customer } = await createCustomer();
    const { body } = await (
      await createAdmin(server)
    ).post('/customers', { id: customer.id, name: 'Birch' });
    expect(body.code).toBe('id_conflict');
  });
});

describe('search', async () => {
  const { admin, customer } = await createCustomer({
    name: 'Café Müller',
    number: 'K-1042',
    phone: '030 555-0100',
  });
  const other = await createRecord(admin, '/customers', { name: 'Łódź Büro' });
  await createRecord(admin, '/contacts', {
    customerId: other.id,
    name: 'Ayşe Yılmaz',
    email: 'ayse@biuro.example',
  });
  await createRecord(admin, '/sites', {
    customerId: customer.id,
    name: 'Shop',
    address: 'Hauptstraße 5',
  });

  test.each([
    ['cafe muller', ['Café Müller']],
    ['lodz', ['Łódź Büro']],
    ['0305550100', ['Café Müller']],
    ['1042', ['Café Müller']],
    ['yilmaz', ['Łódź Büro']],
    ['ayse@biuro', ['Łódź Büro']],
    ['hauptstrasse', ['Café Müller']],
    ['%', []],
    ['', ['Café Müller', 'Łódź Büro']],
  ])('for "%s" finds %j', async (query, expectedNames) => {
    const customers = await listCustomers(
      admin,
      `q=${encodeURIComponent(query)}`,
    );
    expect(customers.map(({ name }) => name)).toEqual(expectedNames);
  });

  test('pages by name', async () => {
    const { body } = await admin.get('/customers?limit=1');
    expect(
      await listCustomers(admin, `cursor=${body.nextCursor}`),
    ).toMatchObject([{ name: 'Łódź Büro' }]);
  });
});

describe('history', () => {
  test('records who changed which field from what to what', async () => {
    const { admin, path } = await createCustomer({
      contactName: 'Maya',
      phone: '111',
    });
    await admin.patch(path, { notes: 'Pays late', phone: '222' });
    expect((await admin.get(`${path}/history`)).body.items[0]).toMatchObject({
      userName: 'Olivia Brandt',
      source: 'edit',
      differences: [
        {
          recordType: 'customer',
          fields: [{ field: 'notes', from: null, to: 'Pays late' }],
        },
        {
          recordType: 'contact',
          recordName: 'Maya',
          fields: [{ field: 'phone', from: '111', to: '222' }],
        },
      ],
    });
  });

  test('omits an edit that changes nothing', async () => {
    const { admin, path } = await createCustomer();
    await admin.patch(path, { name: 'Alder' });
    expect((await admin.get(`${path}/history`)).body.items).toHaveLength(1);
  });

  test('keeps the values of a removed site', async () => {
    const { admin, customer, path } = await createCustomer();
    const site = await createRecord(admin, '/sites', {
      customerId: customer.id,
      name: 'Depot',
    });
    await admin.delete(`/sites/${site.id}`);
    expect(
      (await admin.get(`${path}/history`)).body.items[0].differences,
    ).toEqual([
      {
        recordType: 'site',
        recordName: 'Depot',
        action: 'removed',
        fields: [{ field: 'name', from: 'Depot', to: null }],
      },
    ]);
  });
});

describe('editing a customer', () => {
  test('keeps simultaneous edits of different fields', async () => {
    const { admin, path } = await createCustomer();
    const colleague = await createTestUser(server, {
      companyId: admin.companyId,
      role: 'admin',
      name: 'Tom',
    });
    await Promise.all([
      admin.patch(path, { phone: '333' }),
      colleague.patch(path, { contactName: 'Maya' }),
    ]);
    expect((await admin.get(path)).body.contacts).toMatchObject([
      { name: 'Maya', phone: '333' },
    ]);
  });

  test('ignores a resent edit', async () => {
    const { admin, path } = await createCustomer();
    const headers = { 'idempotency-key': randomUUID() };
    await admin.patch(path, { notes: 'First' }, headers);
    await admin.patch(path, { notes: 'Second' });
    expect(
      (await admin.patch(path, { notes: 'First' }, headers)).body.notes,
    ).toBe('Second');
  });
});

describe('the list of changes', () => {
  test('holds only what changed after the cursor', async () => {
    const { admin, customer } = await createCustomer();
    const deleted = await createRecord(admin, '/customers', { name: 'Birch' });
    await createRecord(admin, '/customers', { name: 'Cedar' });
    const { cursor } = (await admin.get('/customers/changes')).body;
    await createRecord(admin, '/sites', {
      customerId: customer.id,
      name: 'Depot',
    });
    await admin.delete(`/customers/${deleted.id}`);
    expect(
      (await admin.get(`/customers/changes?cursor=${cursor}`)).body,
    ).toMatchObject({
      items: [{ name: 'Alder', sites: [{ name: 'Depot' }] }],
      deletedIds: [deleted.id],
      hasMore: false,
    });
  });

  test('refuses a cursor that is ahead of the company', async () => {
    const { admin } = await createCustomer();
    const { cursor } = (await admin.get('/customers/changes')).body;
    const { body } = await (
      await createAdmin(server)
    ).get(`/customers/changes?cursor=${cursor}`);
    expect(body.code).toBe('invalid_cursor');
  });
});
