import { countDaysBetween } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../data/account/useSession';
import { useFormat } from '../../i18n/useFormat';

export const RENEWAL_DAYS = 7;

/** Returns why a renewal is due, or null while more than `RENEWAL_DAYS` remain. */
export function useRenewalWarning(): string | null {
  const { t } = useTranslation('account');
  const { today, toDate } = useFormat();
  const { subscriptionActive, subscriptionUntil } = useSession().company;
  if (!subscriptionActive || subscriptionUntil === null) {
    return t('subscription.inactive');
  }
  const count = countDaysBetween(today, toDate(subscriptionUntil));
  if (count > RENEWAL_DAYS) {
    return null;
  }
  return count > 0
    ? t('subscription.endsIn', { count })
    : t('subscription.endsToday');
}
