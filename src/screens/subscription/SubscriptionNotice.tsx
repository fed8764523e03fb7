import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useRenewalWarning } from './useRenewalWarning';

/** Warns an admin in the last days of the subscription and after its end. */
export function SubscriptionNotice(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const warning = useRenewalWarning();
  return (
    warning !== null && (
      <Notice
        variant="warning"
        title={warning}
        message={t('subscription.consequence')}
        action={{
          label: t('subscription.renew'),
          onPress: () => navigation.navigate('Subscription'),
        }}
      />
    )
  );
}
