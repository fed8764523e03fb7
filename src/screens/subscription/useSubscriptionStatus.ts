import { useTranslation } from 'react-i18next';
import { useSession } from '../../data/account/useSession';
import { useFormat } from '../../i18n/useFormat';

/** Returns "Active until 7 Jan 2028" or "Subscription inactive". */
export function useSubscriptionStatus(): string {
  const { t } = useTranslation('account');
  const { formatDate, toDate } = useFormat();
  const { subscriptionActive, subscriptionUntil } = useSession().company;
  return subscriptionActive && subscriptionUntil !== null
    ? t('subscription.activeUntil', {
        date: formatDate(toDate(subscriptionUntil)),
      })
    : t('subscription.inactive');
}
