import { DAY_MS } from '@spruceline/contract';
import type { ReceiptVerifier } from '../../server/src/adapters/Adapters';
import { SANDBOX_PLANS } from './sandboxBilling';

const RECEIPT_PATTERN = /^sandbox:(\w+):(\d{1,13}):\w{1,40}$/;
const PERIOD_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };

/** Accepts the receipts of `createSandboxBilling`. */
export const sandboxReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const [, planId, purchasedAt] = RECEIPT_PATTERN.exec(receipt) ?? [];
    const plan = SANDBOX_PLANS.find(({ id }) => id === planId);
    if (plan === undefined) {
      return null;
    }
    const paidUntil = new Date(Number(purchasedAt) + PERIOD_MS[plan.period]);
    return { transactionId: receipt, paidUntil: paidUntil.toISOString() };
  },
};
