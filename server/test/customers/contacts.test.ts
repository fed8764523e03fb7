import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import { startTestServer } from '../support/testServer';
import { createRecord, listCustomers } from './support';

const server = await startTestServer();

test('a new main contact replaces the contact fields of the customer', async () => {
  const { admin, customerX } = await createTestCompany(server);
  await createRecord(admin, '/contacts', {
    customerId: customerX.id,
    name: 'Tom Reed',
    isMain: true,
  });
  expect((await admin.get(`/customers/${customerX.id}`)).body).toMatchObject({
    contactName: 'Tom Reed',
    contacts: [{ isMain: true }, { name: 'Maya Okafor', isMain: false }],
  });
});

test('removing the main contact promotes the next one', async () => {
  const { admin, customerX } = await createTestCompany(server);
  await createRecord(admin, '/contacts', {
    customerId: customerX.id,
    name: 'Tom Reed',
  });
  await admin.delete(`/contacts/${customerX.contact.id}`);
  expect((await admin.get(`/customers/${customerX.id}`)).body.contactName).toBe(
    'Tom Reed',
  );
});

test('a contact cannot lose all of its details', async () => {
  const { admin, customerX } = await createTestCompany(server);
  const { body } = await admin.patch(`/contacts/${customerX.contact.id}`, {
    name: '',
    email: '',
    phone: '',
  });
  expect(body.errors).toMatchObject([{ field: 'name', code: 'required' }]);
});

test('removing a contact ends their access', async () => {
  const { admin, customerX } = await createTestCompany(server);
  await admin.delete(`/contacts/${customerX.contact.id}`);
  expect((await customerX.user.get('/sites')).status).toBe(401);
});

test("changing a contact's address ends their access", async () => {
  const { admin, customerX } = await createTestCompany(server);
  await admin.patch(`/customers/${customerX.id}`, {
    contactEmail: 'new@alder.example',
  });
  expect((await customerX.user.get('/sites')).status).toBe(401);
});

test("changing a contact's other fields keeps their access", async () => {
  const { admin, customerX } = await createTestCompany(server);
  await admin.patch(`/contacts/${customerX.contact.id}`, {
    name: 'Maya Reed',
    role: 'Facilities',
  });
  expect((await customerX.user.get('/sites')).status).toBe(200);
});

test('inviting an unknown address adds a searchable contact', async () => {
  const { admin, customerX } = await createTestCompany(server);
  await createRecord(admin, '/users', {
    name: 'Tom Reed',
    email: 'tom@alder.example',
    role: 'customer',
    customerId: customerX.id,
  });
  expect(await listCustomers(admin, 'q=reed')).toMatchObject([
    { id: customerX.id },
  ]);
});
