import { DAY_MS } from '@spruceline/contract';
import { beforeEach, expect, test, vi } from 'vitest';
import { createSandboxBilling } from '../../../dev/standIns/sandboxBilling';
import { sandboxReceiptVerifier } from '../../../dev/standIns/sandboxReceiptVerifier';
import { createTestCompany, type TestCompany } from '../support/companyFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({
  receiptVerifier: sandboxReceiptVerifier,
});
let company: TestCompany;
let purchase: object;

function setRemainingDays(dayCount: number) {
  return server.queryAsSystem(
    'UPDATE companies SET subscription_until = now() + make_interval(days => $2) WHERE id = $1',
    [company.id, dayCount],
  );
}

async function redeemPurchase({ admin } = company) {
  return (await admin.post('/subscription/verify', purchase)).body;
}

function getRemainingDays({ subscriptionUntil }) {
  return Math.round((Date.parse(subscriptionUntil) - Date.now()) / DAY_MS);
}

beforeEach(async () => {
  company = await createTestCompany(server);
  purchase = await createSandboxBilling().purchase('monthly');
  await setRemainingDays(-1);
});

test('a receipt activates the company for the period of its plan', async () => {
  const renewedCompany = await redeemPurchase();

  expect(renewedCompany.subscriptionActive).toBe(true);
  expect(getRemainingDays(renewedCompany)).toBe(30);
});

test('a receipt has no second effect', async () => {
  await redeemPurchase();
  await setRemainingDays(-1);

  expect((await redeemPurchase()).subscriptionActive).toBe(false);
});

test('of two companies that send one receipt at once, one is refused', async () => {
  const otherCompany = await createTestCompany(server);

  const replies = await Promise.all([
    redeemPurchase(),
    redeemPurchase(otherCompany),
  ]);

  expect(replies.map(({ code }) => code).sort()).toEqual([
    'receipt_used',
    undefined,
  ]);
});

test('a receipt does not shorten a longer subscription', async () => {
  await setRemainingDays(200);

  expect(getRemainingDays(await redeemPurchase())).toBe(200);
});

test('a receipt that the verifier rejects is refused', async () => {
  purchase = { receipt: 'forged' };

  expect(await redeemPurchase()).toMatchObject({
    status: 422,
    code: 'invalid_receipt',
  });
});

test('a receipt stays usable after the verifier failed', async () => {
  vi.spyOn(sandboxReceiptVerifier, 'verifyReceipt').mockRejectedValueOnce(
    new Error('Store timeout'),
  );

  expect((await redeemPurchase()).status).toBe(503);
  expect((await redeemPurchase()).subscriptionActive).toBe(true);
});

test('after a lapse only admins read records', async () => {
  const users = [company.admin, company.cleanerA, company.customerX.user];

  const responses = await Promise.all(users.map(user => user.get('/jobs')));

  expect(responses.map(({ status }) => status)).toEqual([200, 402, 402]);
});

test('after a lapse a cleaner learns of it and can sign out', async () => {
  const { body } = await company.cleanerA.get('/auth/session');

  expect(body.company.subscriptionActive).toBe(false);
  expect((await company.cleanerA.post('/auth/logout')).status).toBe(204);
});

test("renewal restores a cleaner's access with the same token", async () => {
  await redeemPurchase();

  expect((await company.cleanerA.get('/jobs')).status).toBe(200);
});
