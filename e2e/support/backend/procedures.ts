import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, type Job } from '@spruceline/contract';
import { once } from 'es-toolkit';
import { SHOWCASE_SITE_NAME } from '../../../dev/demo/content/sites';
import { seedDemoData } from '../../../dev/demo/seedDemoData';
import { TEST_LOGINS, type TestLoginKey } from '../../../dev/demo/testLogins';
import type { MailCatcher } from '../../../dev/standIns/mailCatcher';
import type { RunningServer } from '../../../server/src/createServer';
import { SYSTEM_ACTOR, type UserActor } from '../../../server/src/db/Actor';
import { Database } from '../../../server/src/db/Database';
import { createCompany } from '../../../server/src/features/accounts/companies/createCompany';
import { createSession } from '../../../server/src/features/accounts/createSession';
import { UserEntity } from '../../../server/src/features/accounts/entities';
import { createApiClient } from '../../../server/test/support/apiClient';
import { createTestCompany } from '../../../server/test/support/companyFixture';
import type { TestServer } from '../../../server/test/support/testServer';

export function createProcedures(
  { url, app }: RunningServer,
  mailCatcher: MailCatcher,
) {
  const database: Database = app.get(Database);

  async function signIn<User extends { id: string; companyId: string }>(
    user: User,
  ) {
    const accessToken = await database.runAs(SYSTEM_ACTOR, transaction =>
      createSession(transaction, user),
    );
    return { ...user, accessToken, ...createApiClient(url, accessToken) };
  }

  return {
    createCompany: () =>
      createTestCompany({ url, app, database } as TestServer),

    async createEmptyCompany() {
      const admin = await database.runAs(SYSTEM_ACTOR, transaction =>
        createCompany(transaction, {
          name: 'Fresh Start Cleaning',
          timeZone: 'Europe/Berlin',
          subscriptionUntil: new Date(Date.now() + 90 * DAY_MS).toISOString(),
          adminName: 'Noah Fielding',
          adminEmail: `${randomUUID()}@example.com`,
          language: 'en',
        }),
      );
      return { id: admin.companyId, admin: await signIn(admin) };
    },

    /** Seeds on the first call, so a run that needs no demo data skips the cost. */
    getDemo: once(async () => {
      await seedDemoData(app);
      const users = await database.readAs(SYSTEM_ACTOR, ({ manager }) =>
        manager.find(UserEntity),
      );
      const signInAs = (key: TestLoginKey) =>
        signIn(users.find(({ email }) => email === TEST_LOGINS[key].email)!);
      const admin = await signInAs('admin');
      const { date: today } = (await admin.get('/dashboard')).body;
      async function findJob(siteName: string, query: string): Promise<Job> {
        const { items } = (await admin.get(`/jobs?limit=200&${query}`)).body;
        const { id } = items.find(job => job.siteName === siteName);
        return (await admin.get(`/jobs/${id}`)).body;
      }
      return {
        today: today as string,
        admin,
        cleaner: await signInAs('cleaner'),
        customer: await signInAs('customer'),
        otherCustomer: await signInAs('otherCustomer'),
        lapsedAdmin: await signInAs('lapsedAdmin'),
        lapsedCleaner: await signInAs('lapsedCleaner'),
        runningJob: await findJob(SHOWCASE_SITE_NAME, 'status=in_progress'),
        scheduledJob: await findJob('Mill Lane studio', `to=${today}`),
        signedJob: await findJob(
          SHOWCASE_SITE_NAME,
          `to=${addDays(today, -2)}`,
        ),
      };
    }),

    /** Oldest first. */
    listMail: async (address: string) =>
      mailCatcher.mails.filter(mail => mail.to === address),

    /** Runs under the server's database role, with the policies of `actor` if given. */
    querySql: (sql: string, values: unknown[] = [], actor?: UserActor) =>
      database.runAs(actor ?? SYSTEM_ACTOR, transaction =>
        transaction.query<Record<string, unknown>>(sql, values),
      ),
  };
}
