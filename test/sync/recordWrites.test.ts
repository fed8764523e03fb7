import { randomUUID } from 'node:crypto';
import { QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { planJob } from '../../server/test/support/jobFixture';
import { startTestServer } from '../../server/test/support/testServer';
import { toCustomerWrite } from '../../src/data/customers/customerWrites';
import {
  discardItems,
  enqueueWrites,
  retryItems,
} from '../../src/sync/outbox/outboxActions';
import { overlayRecords } from '../../src/sync/outbox/previews';
import { createTestCompany } from '../../server/test/support/companyFixture';
import { openPhone, POLL } from './syncFixture';

const server = await startTestServer();
const queryKey = ['customers'];

function createAreaChange(siteId) {
  const fields = { siteId, name: 'Kitchen', type: 'kitchen', defaultTasks: [] };
  return { type: 'create_area', id: randomUUID(), fields };
}

async function createAdminFixture() {
  const company = await createTestCompany(server);
  const phone = await openPhone(server, company.admin);
  function enqueueWrite(method, path, recordId, fields = {}) {
    const write = {
      kind: 'record.change',
      method,
      path,
      recordId,
      summary: { subject: 'Record' },
      ...fields,
    };
    enqueueWrites(phone.context, [write]);
  }
  function changeCustomer(...changes) {
    const { id, name } = company.customerX;
    enqueueWrites(
      phone.context,
      changes.map(change => toCustomerWrite(id, change, { subject: name })),
    );
  }
  return { company, admin: company.admin, phone, enqueueWrite, changeCustomer };
}

test('a new name stays on screen from the save until after the refetch', async () => {
  const { company, phone, enqueueWrite } = await createAdminFixture();
  const { api, queryClient, outbox } = phone.context;
  const { id } = company.customerX;
  const observer = new QueryObserver(queryClient, {
    queryKey,
    queryFn: () => api.get('/customers'),
  });
  await observer.refetch();
  const shownNames = new Set();
  function recordShownName() {
    const customers = overlayRecords(
      'customers',
      queryClient.getQueryData(queryKey).items,
      phone.writes,
    );
    shownNames.add(customers.find(customer => customer.id === id).name);
  }
  observer.subscribe(recordShownName);
  outbox.store.subscribe(recordShownName);
  phone.network.injectFault(/GET \/customers/, 'drop_reply');

  const body = { name: 'Alder & Wren' };
  enqueueWrite('PATCH', `/customers/${id}`, id, {
    body,
    previews: [{ collection: 'customers', id, action: 'update', fields: body }],
    invalidates: [queryKey],
  });
  await phone.waitUntilDrained();

  expect([...shownNames]).toEqual(['Alder & Wren']);
});

test('a site waits for the customer that it depends on', async () => {
  const { admin, phone, enqueueWrite } = await createAdminFixture();
  const [customerId, siteId] = [randomUUID(), randomUUID()];
  phone.network.injectFault(/POST \/customers/, { problem: 'unavailable' });

  enqueueWrite('POST', '/customers', customerId, {
    body: { id: customerId, name: 'Birch Legal' },
  });
  enqueueWrite('POST', '/sites', siteId, {
    body: { id: siteId, customerId, name: 'Chambers', address: '1 Court Road' },
    dependsOn: [customerId],
  });
  await phone.waitUntilDrained();

  expect((await admin.get(`/sites/${siteId}`)).body).toMatchObject({
    customerId,
  });
});

test("a refused area does not hold up its customer's other edits", async () => {
  const { company, admin, changeCustomer } = await createAdminFixture();
  const readCustomer = async () =>
    (await admin.get(`/customers/${company.customerX.id}`)).body;

  changeCustomer(createAreaChange(randomUUID()), {
    type: 'update_customer',
    fields: { name: 'Alder & Wren' },
  });

  await expect.poll(readCustomer, POLL).toMatchObject({ name: 'Alder & Wren' });
});

test('an area waits behind its refused site, and follows its retry', async () => {
  const { admin, phone, changeCustomer } = await createAdminFixture();
  const siteId = randomUUID();
  phone.network.injectFault(/POST \/sites/, { problem: 'conflict' });
  changeCustomer(
    { type: 'create_site', id: siteId, fields: { name: 'Chambers' } },
    createAreaChange(siteId),
  );
  await expect
    .poll(() => phone.context.problemReports.getItems()[0]?.isSent, POLL)
    .toBe(true);

  retryItems(phone.context, [phone.writes[0].id]);

  await expect.poll(() => phone.writes, POLL).toEqual([]);
  expect((await admin.get(`/sites/${siteId}`)).body.areas).toHaveLength(1);
});

test('a refused deletion does not hold up the deactivation that follows', async () => {
  const { company, admin, phone, enqueueWrite } = await createAdminFixture();
  const { customerId } = await planJob(company);
  const path = `/customers/${customerId}`;

  enqueueWrite('DELETE', path, customerId);
  enqueueWrite('PATCH', path, customerId, { body: { active: false } });
  await phone.waitUntilDrained();

  expect(phone.writes).toMatchObject([
    { failure: { code: 'customer_has_jobs' } },
  ]);
  expect((await admin.get(path)).body.active).toBe(false);
});

test("discarding an admin's own refused edit withdraws its sync problem", async () => {
  const { company, admin, phone, enqueueWrite } = await createAdminFixture();
  const { customerId } = await planJob(company);
  const readSyncProblems = async () =>
    (await admin.get('/sync-problems')).body.items;
  enqueueWrite('DELETE', `/customers/${customerId}`, customerId);
  await expect.poll(readSyncProblems, POLL).toHaveLength(1);

  await discardItems(phone.context, [phone.writes[0].id]);

  await expect.poll(readSyncProblems, POLL).toEqual([]);
});
