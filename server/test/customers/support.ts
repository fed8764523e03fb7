import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Customer, DAY_MS } from '@spruceline/contract';
import { createTestUser, type TestUser } from '../support/companyFixture';
import { requireSuccess } from '../support/jobFixture';
import type { TestServer } from '../support/testServer';

/** Resolves to the admin of a new company with no customers. */
export async function createAdmin(server: TestServer) {
  const companyId = randomUUID();
  await server.queryAsSystem(
    `INSERT INTO companies (id, name, time_zone, subscription_until) VALUES ($1, 'Clearview', 'Europe/Berlin', $2)`,
    [companyId, new Date(Date.now() + DAY_MS)],
  );
  return createTestUser(server, {
    companyId,
    role: 'admin',
    name: 'Olivia Brandt',
  });
}

export function createRecord(admin: TestUser, path: string, fields: object) {
  return requireSuccess(admin.post(path, fields));
}

export async function listCustomers(
  admin: TestUser,
  query = '',
): Promise<Customer[]> {
  return (await admin.get(`/customers?limit=200&${query}`)).body.items;
}

export function readSampleFile(name: string) {
  return readFileSync(join(import.meta.dirname, 'files', name));
}

export function importFile(
  admin: TestUser,
  content: string | Uint8Array,
  { suffix = '', mapping }: { suffix?: string; mapping?: string } = {},
) {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), 'customers.csv');
  if (mapping !== undefined) {
    form.append('mapping', mapping);
  }
  return admin.post(`/customers/import${suffix}`, form);
}
