import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@spruceline/contract';
import type { MailCatcher } from '../../../dev/standIns/mailCatcher';
import type { RunningServer } from '../../../server/src/createServer';
import { SYSTEM_ACTOR, type UserActor } from '../../../server/src/db/Actor';
import { Database } from '../../../server/src/db/Database';
import { createCompany } from '../../../server/src/features/accounts/companies/createCompany';
import { createSession } from '../../../server/src/features/accounts/createSession';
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
