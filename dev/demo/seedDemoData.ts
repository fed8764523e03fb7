import type { INestApplicationContext } from '@nestjs/common';
import { SYSTEM_ACTOR } from '../../server/src/db/Actor';
import { Database } from '../../server/src/db/Database';
import { UserEntity } from '../../server/src/features/accounts/entities';
import { RepeatGenerator } from '../../server/src/features/repeats/RepeatGenerator';
import {
  createDemoCompany,
  seedOtherCompanies,
  seedUsers,
} from './seed/accounts';
import { seedCustomers } from './seed/customers';
import { planJobs, seedRepeats } from './seed/planning';
import { createSeedContext } from './seed/SeedContext';
import { workDueJobs } from './seed/workDueJobs';
import { TEST_LOGINS } from './testLogins';

/** Creates the demo companies once. Every call brings their jobs up to `now`. */
export async function seedDemoData(
  app: INestApplicationContext,
  now = Date.now(),
): Promise<void> {
  await app.get(RepeatGenerator).generateDueJobs();
  const database: Database = app.get(Database);
  await database.runAs(SYSTEM_ACTOR, async transaction => {
    const existingAdmin = await transaction.manager.findOneBy(UserEntity, {
      email: TEST_LOGINS.admin.email,
    });
    const admin = existingAdmin ?? (await createDemoCompany(transaction, now));
    const context = await createSeedContext(app, transaction, admin, now);
    const isFirstRun = existingAdmin === null;
    if (isFirstRun) {
      const customers = await seedCustomers(context);
      await seedUsers(context, customers);
      await seedRepeats(context, customers);
      await seedOtherCompanies(context);
    }
    await planJobs(context);
    await workDueJobs(context, { withIncidents: isFirstRun });
  });
}
