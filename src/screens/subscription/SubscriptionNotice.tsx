import { useNavigation } from '@react-navigation/native';
import { countDaysBetween } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useSession } from '../../data/account/useSession';
import { useFormat } from '../../i18n/useFormat';

const WARNING_DAYS = 7;

/** Warns an admin in the last days of the subscription and after its end. */
export function SubscriptionNotice(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { today, toDate } = useFormat();
  const { subscriptionActive, subscriptionUntil } = useSession().company;

  function getTitle(): string | null {
    if (!subscriptionActive || subscriptionUntil === null) {
      return t('subscription.inactive');
    }
    const count = countDaysBetween(today, toDate(subscriptionUntil));
    if (count > WARNING_DAYS) {
      return null;
    }
    return count > 0
      ? t('subscription.endsIn', { count })
      : t('subscription.endsToday');
  }

  const title = getTitle();
  return (
    title !== null && (
      <Notice
        variant="warning"
        title={title}
        message={t('subscription.consequence')}
        action={{
          label: t('subscription.renew'),
          onPress: () => navigation.navigate('Subscription'),
        }}
      />
    )
  );
}
