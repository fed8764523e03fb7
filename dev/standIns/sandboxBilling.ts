import type {
  BillingPlan,
  BillingService,
  PurchaseResult,
} from '../../src/types/BillingService';

export const SANDBOX_PLANS: BillingPlan[] = [
  { id: 'monthly', name: 'Spruceline Monthly', price: '€49', period: 'month' },
  { id: 'yearly', name: 'Spruceline Yearly', price: '€490', period: 'year' },
];

/** A store that charges nothing. `getOutcome` decides how each purchase ends. */
export function createSandboxBilling(
  getOutcome: () => PurchaseResult['status'] = () => 'purchased',
): BillingService {
  let lastPurchase: { planId: string; receipt: string } | undefined;

  return {
    getPlans: async () => SANDBOX_PLANS,
    async purchase(planId) {
      const status = getOutcome();
      if (status !== 'purchased') {
        return { status };
      }
      const nonce = Math.random().toString(36).slice(2);
      const receipt = `sandbox:${planId}:${Date.now()}:${nonce}`;
      lastPurchase = { planId, receipt };
      return { status, receipt };
    },
    restore: async () => lastPurchase?.receipt ?? null,
    status: async () => ({ activePlanId: lastPurchase?.planId ?? null }),
  };
}
