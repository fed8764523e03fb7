import type { Company } from '@spruceline/contract';
import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../../api/ApiClient';
import { isRefusal, type ApiError } from '../../api/ApiError';
import type { BillingPlan, BillingService } from '../../types/BillingService';
import { useAccountActions } from '../account/useAccountActions';
import { useOnlineMutation } from '../core/useOnlineMutation';

type BillingAction = { type: 'purchase'; planId: string } | { type: 'restore' };

/** `unconfirmed`: the store has charged, but the server did not answer. */
type BillingOutcome =
  'activated' | 'cancelled' | 'failed' | 'unconfirmed' | 'no_purchase';

export function usePlans(
  billing: BillingService,
): UseQueryResult<{ plans: BillingPlan[]; activePlanId: string | null }> {
  return useQuery({
    queryKey: ['plans'],
    queryFn: async () => ({
      plans: await billing.getPlans(),
      ...(await billing.status()),
    }),
    meta: { persist: false },
  });
}

export function useBillingAction(
  billing: BillingService,
): UseMutationResult<BillingOutcome, ApiError, BillingAction> {
  const { refreshSession } = useAccountActions();

  async function redeemReceipt(
    api: ApiClient,
    receipt: string,
  ): Promise<BillingOutcome> {
    try {
      const company = await api.post<Company>('/subscription/verify', {
        receipt,
      });
      await refreshSession();
      return company.subscriptionActive ? 'activated' : 'no_purchase';
    } catch (error) {
      if (isRefusal(error)) {
        throw error;
      }
      return 'unconfirmed';
    }
  }

  return useOnlineMutation<BillingAction, BillingOutcome>(
    async (api, action) => {
      // Throws while the server is unreachable, before the store charges anything.
      await api.get('/health');
      if (action.type === 'restore') {
        const receipt = await billing.restore();
        return receipt === null ? 'no_purchase' : redeemReceipt(api, receipt);
      }
      const result = await billing.purchase(action.planId);
      return result.status === 'purchased'
        ? redeemReceipt(api, result.receipt)
        : result.status;
    },
    [['plans']],
  );
}
