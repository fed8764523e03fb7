import { randomUUID } from 'node:crypto';
import { type Customer, DAY_MS, type User } from '@spruceline/contract';
import { once } from 'es-toolkit';
import type { Transaction } from '../../../server/src/db/Transaction';
import { createCompany } from '../../../server/src/features/accounts/companies/createCompany';
import { UserEntity } from '../../../server/src/features/accounts/entities';
import { hashSecret } from '../../../server/src/features/accounts/secrets';
import { CUSTOMERS, type DemoCustomer } from '../content/customers';
import { FORMER_WORKER, INVITED_WORKER, WORKERS } from '../content/workers';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin } from '../testLogins';
import { seedCustomers } from './customers';
import { seedLoginEvents } from './loginEvents';
import { createSeedContext, type SeedContext } from './SeedContext';

type NewUser = Pick<UserEntity, 'name' | 'email' | 'role'> &
  Partial<UserEntity>;

const getPasswordHash = once(() => hashSecret(TEST_PASSWORD));

/** Uses this machine's time zone, so that the app's times match the developer's clock. */
async function insertCompany(
  transaction: Transaction,
  name: string,
  login: TestLogin,
  paidUntil: number,
): Promise<User> {
  const admin = await createCompany(transaction, {
    name,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    subscriptionUntil: new Date(paidUntil).toISOString(),
    adminName: login.name,
    adminEmail: login.email,
    language: 'en',
  });
  await transaction.manager.update(UserEntity, admin.id, {
    passwordHash: await getPasswordHash(),
  });
  return admin;
}

async function insertUser(
  { transaction, companyId }: SeedContext,
  fields: NewUser,
): Promise<NewUser & { id: string }> {
  const user = {
    id: randomUUID(),
    companyId,
    passwordHash: await getPasswordHash(),
    ...fields,
  };
  await transaction.manager.insert(UserEntity, user);
  return user;
}

/** Resolves to the company's admin. */
export function createDemoCompany(
  transaction: Transaction,
  now: number,
): Promise<User> {
  return insertCompany(
    transaction,
    'Brightwell Cleaning',
    TEST_LOGINS.admin,
    now + 365 * DAY_MS,
  );
}

export async function seedUsers(
  context: SeedContext,
  customers: Customer[],
): Promise<void> {
  const { admin } = context;
  await seedLoginEvents(
    context,
    { ...admin, id: admin.userId },
    'Chrome, macOS',
  );
  for (const worker of Object.values(WORKERS)) {
    const user = await insertUser(context, { ...worker, role: 'cleaner' });
    await seedLoginEvents(context, user, worker.deviceName);
  }
  const formerWorker = await insertUser(context, {
    ...FORMER_WORKER,
    role: 'cleaner',
    active: false,
  });
  await seedLoginEvents(
    { ...context, now: context.now - FORMER_WORKER.daysSinceLeaving * DAY_MS },
    formerWorker,
    FORMER_WORKER.deviceName,
  );
  await insertUser(context, {
    ...INVITED_WORKER,
    role: 'cleaner',
    passwordHash: null,
  });

  for (const { name, hasWebAccess, contacts } of Object.values<DemoCustomer>(
    CUSTOMERS,
  )) {
    if (hasWebAccess) {
      const customerId = customers.find(customer => customer.name === name)?.id;
      const user = await insertUser(context, {
        ...contacts[0],
        role: 'customer',
        customerId,
      });
      await seedLoginEvents(context, user, 'Edge, Windows');
    }
  }
}

/** Creates a company with no data and one whose subscription has lapsed. */
export async function seedOtherCompanies({
  app,
  transaction,
  now,
}: SeedContext): Promise<void> {
  const { newAdmin, lapsedAdmin, lapsedCleaner } = TEST_LOGINS;
  await insertCompany(
    transaction,
    'Fresh Start Cleaning',
    newAdmin,
    now + 365 * DAY_MS,
  );

  const admin = await insertCompany(
    transaction,
    'Old Town Cleaners',
    lapsedAdmin,
    now - 5 * DAY_MS,
  );
  const context = await createSeedContext(app, transaction, admin, now);
  await insertUser(context, { ...lapsedCleaner, role: 'cleaner' });
  await seedCustomers(context, ['whitlock', 'orchard']);
}
