export interface BillingPlan {
  id: string;
  name: string;
  /** Formatted by the store in the buyer's currency. */
  price: string;
  period: 'month' | 'year';
}

export type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'cancelled' | 'failed' };

/** The boundary to a store's billing. An entry point passes one to App. */
export interface BillingService {
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Resolves to the receipt of the current purchase, or null if none exists. */
  restore(): Promise<string | null>;
  status(): Promise<{ activePlanId: string | null }>;
}
