import { SOCKET_CLOSE_CODES } from '@spruceline/contract';
import { afterAll, expect, test } from 'vitest';
import { createTestCompany, type TestCompany } from '../support/companyFixture';
import { joinFeed } from '../support/feedClient';
import {
  createStartedJob,
  requireSuccess,
  tickTask,
} from '../support/jobFixture';
import { startProductionProcess } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';

// Requests go to `server`; sockets are open on `otherProcess`.
const server = await startTestServer();
const otherProcess = await startProductionProcess(server.databaseUrl);
afterAll(() => otherProcess.stop());

function expireTokenIn(interval: string, userId: string) {
  return server.queryAsSystem(
    `UPDATE sessions SET last_used_at = now() - interval '30 days' + $1 WHERE user_id = $2`,
    [interval, userId],
  );
}

function endSubscriptionIn(interval: string, companyId: string) {
  return server.queryAsSystem(
    'UPDATE companies SET subscription_until = now() + $1 WHERE id = $2',
    [interval, companyId],
  );
}

const REVOCATIONS: Record<string, (company: TestCompany) => Promise<unknown>> =
  {
    'signing out': ({ customerX }) =>
      requireSuccess(customerX.user.post('/auth/logout')),
    'deactivating the user': ({ admin, customerX }) =>
      requireSuccess(
        admin.patch(`/users/${customerX.user.id}`, { active: false }),
      ),
    'moving the user to another customer': ({ admin, customerX, customerY }) =>
      requireSuccess(
        admin.patch(`/users/${customerX.user.id}`, {
          customerId: customerY.id,
        }),
      ),
    'changing the role': ({ admin, customerX }) =>
      requireSuccess(
        admin.patch(`/users/${customerX.user.id}`, {
          role: 'cleaner',
          customerId: null,
        }),
      ),
    'removing the contact': ({ admin, customerX }) =>
      requireSuccess(admin.delete(`/contacts/${customerX.contact.id}`)),
    'deactivating the customer': ({ admin, customerX }) =>
      requireSuccess(
        admin.patch(`/customers/${customerX.id}`, { active: false }),
      ),
    'an expired token': ({ customerX }) =>
      expireTokenIn('0', customerX.user.id),
    'a lapse': company => endSubscriptionIn('0', company.id),
  };

test.each(Object.entries(REVOCATIONS))(
  '%s closes the socket before the next event',
  async (_name, revokeAccess) => {
    const company = await createTestCompany(server);
    const job = await createStartedJob(company);
    const contactFeed = await joinFeed(
      otherProcess.url,
      company.customerX.user,
    );
    const adminFeed = await joinFeed(otherProcess.url, company.admin);

    await revokeAccess(company);
    await requireSuccess(tickTask(company.cleanerA, job));

    await adminFeed.waitForEvents(1);
    await expect
      .poll(() => contactFeed.closeCodes[0])
      .toBe(SOCKET_CLOSE_CODES.accessEnded);
    expect(contactFeed.events).toEqual([]);
    expect(adminFeed.closeCodes).toEqual([]);
  },
);

test.each(Object.entries(REVOCATIONS))(
  'after %s, a new socket is refused',
  async (_name, revokeAccess) => {
    const company = await createTestCompany(server);

    await revokeAccess(company);

    await expect(
      joinFeed(otherProcess.url, company.customerX.user),
    ).rejects.toThrow('handshake was refused');
  },
);

test('an idle socket closes when its token expires', async () => {
  const { admin } = await createTestCompany(server);
  const feed = await joinFeed(otherProcess.url, admin);

  await expireTokenIn('1 second', admin.id);

  await expect
    .poll(() => feed.closeCodes[0])
    .toBe(SOCKET_CLOSE_CODES.accessEnded);
});

test("a cleaner's idle socket closes when the subscription runs out", async () => {
  const company = await createTestCompany(server);
  const feed = await joinFeed(otherProcess.url, company.cleanerA);

  await endSubscriptionIn('1 second', company.id);

  await expect
    .poll(() => feed.closeCodes[0])
    .toBe(SOCKET_CLOSE_CODES.accessEnded);
});

test('a role change that leaves the session in place closes the socket', async () => {
  const { admin } = await createTestCompany(server);
  const feed = await joinFeed(otherProcess.url, admin);

  await server.queryAsSystem(
    `UPDATE users SET role = 'cleaner' WHERE id = $1`,
    [admin.id],
  );

  await expect
    .poll(() => feed.closeCodes[0])
    .toBe(SOCKET_CLOSE_CODES.accessEnded);
});
