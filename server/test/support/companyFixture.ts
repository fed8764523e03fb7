import { randomUUID } from 'node:crypto';
import { type AreaType, DAY_MS, type Role } from '@spruceline/contract';
import type { EntityTarget, ObjectLiteral } from 'typeorm';
import { SYSTEM_ACTOR } from '../../src/db/Actor';
import { getCompanyDates } from '../../src/features/accounts/companyDates';
import { createSession } from '../../src/features/accounts/createSession';
import {
  CompanyEntity,
  UserEntity,
} from '../../src/features/accounts/entities';
import {
  AreaEntity,
  ContactEntity,
  CustomerEntity,
  SiteEntity,
} from '../../src/features/customers/entities';
import { Authenticator } from '../../src/http/Authenticator';
import { createApiClient } from './apiClient';
import { TEST_TIME_ZONE } from './dayChange';
import type { TestServer } from './testServer';

const AREAS: { name: string; type: AreaType; defaultTasks: string[] }[] = [
  {
    name: 'Kitchen',
    type: 'kitchen',
    defaultTasks: ['Wipe worktops', 'Empty bins'],
  },
  {
    name: 'Toilets',
    type: 'toilet',
    defaultTasks: ['Clean basins', 'Mop floor'],
  },
];

async function insertRecord<Fields extends object>(
  server: TestServer,
  entity: EntityTarget<ObjectLiteral>,
  fields: Fields,
) {
  const record = { id: randomUUID() as string, ...fields };
  await server.database.runAs(SYSTEM_ACTOR, transaction =>
    transaction.manager.insert(entity, record),
  );
  return record;
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** Inserts a user with a session. The result is also that user's API client. */
export async function createTestUser(
  server: TestServer,
  fields: {
    companyId: string;
    role: Role;
    name: string;
    customerId?: string;
    email?: string;
  },
) {
  const user = await insertRecord(server, UserEntity, {
    email: `${randomUUID()}@example.com`,
    ...fields,
  });
  const accessToken = await server.database.runAs(SYSTEM_ACTOR, transaction =>
    createSession(transaction, user),
  );
  const actor = await server.app
    .get(Authenticator)
    .authenticate(accessToken, { allowLapsed: true });
  return {
    ...user,
    accessToken,
    actor,
    ...createApiClient(server.url, accessToken),
  };
}

async function createTestCustomer(
  server: TestServer,
  {
    contactName,
    ...fields
  }: { companyId: string; name: string; contactName: string },
  siteFields: { name: string; address: string; lat: number; lng: number },
) {
  const customer = await insertRecord(server, CustomerEntity, {
    ...fields,
    notes: 'Pays late',
  });
  const owner = { companyId: customer.companyId, customerId: customer.id };
  const user = await createTestUser(server, {
    ...owner,
    role: 'customer',
    name: contactName,
  });
  const contact = await insertRecord(server, ContactEntity, {
    ...owner,
    name: contactName,
    email: user.email,
    phone: '030 555-0199',
    isMain: true,
  });
  const site = await insertRecord(server, SiteEntity, {
    ...owner,
    ...siteFields,
    accessNotes: 'Alarm code 4711',
  });
  const areas = await Promise.all(
    AREAS.map((area, sortOrder) =>
      insertRecord(server, AreaEntity, {
        ...owner,
        ...area,
        siteId: site.id,
        sortOrder,
      }),
    ),
  );
  return { ...customer, user, contact, site, areas };
}

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;

/** Inserts a company with an admin, two cleaners and two customers with one site each. */
export async function createTestCompany(server: TestServer) {
  const company = await insertRecord(server, CompanyEntity, {
    name: 'Clearview Cleaning',
    timeZone: TEST_TIME_ZONE,
    subscriptionUntil: new Date(Date.now() + 90 * DAY_MS).toISOString(),
  });
  const companyId = company.id;
  const [admin, cleanerA, cleanerB, customerX, customerY] = await Promise.all([
    createTestUser(server, { companyId, role: 'admin', name: 'Olivia Brandt' }),
    createTestUser(server, { companyId, role: 'cleaner', name: 'Ana Popescu' }),
    createTestUser(server, {
      companyId,
      role: 'cleaner',
      name: 'Bruno Kowalski',
    }),
    createTestCustomer(
      server,
      { companyId, name: 'Alder & Finch', contactName: 'Maya Okafor' },
      {
        name: 'Harbour House',
        address: '12 Quay Street',
        lat: 52.52,
        lng: 13.405,
      },
    ),
    createTestCustomer(
      server,
      { companyId, name: 'Linden Dental', contactName: 'Sofia Marin' },
      {
        name: 'Practice north',
        address: '4 Mill Lane',
        lat: 52.56,
        lng: 13.33,
      },
    ),
  ]);
  const { today } = getCompanyDates(company.timeZone);
  return { ...company, today, admin, cleanerA, cleanerB, customerX, customerY };
}
