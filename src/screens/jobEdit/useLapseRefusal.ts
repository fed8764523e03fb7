import { isSubscriptionActive } from '@spruceline/contract';
import { useSession } from '../../data/account/useSession';
import { useNow } from '../../hooks/useNow';

/** Returns the server's refusal of new jobs while the subscription is inactive. */
export function useLapseRefusal(): 'subscription_inactive' | undefined {
  const { subscriptionUntil } = useSession().company;
  return isSubscriptionActive(subscriptionUntil, useNow())
    ? undefined
    : 'subscription_inactive';
}
