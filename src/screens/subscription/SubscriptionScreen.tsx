import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { BenefitList } from '../../components/subscription/BenefitList';
import { Notice } from '../../components/ui/Notice';
import { useSession } from '../../data/account/useSession';
import { SubscriptionOffer } from './SubscriptionOffer';
import { RENEWAL_DAYS, useRenewalWarning } from './useRenewalWarning';
import { useSubscriptionStatus } from './useSubscriptionStatus';

/** Offers plans only when a renewal is due: an earlier purchase would pay for days twice. */
export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { company } = useSession();
  const status = useSubscriptionStatus();
  const isRenewalDue = useRenewalWarning() !== null;
  return (
    <Screen narrow title={t('subscription.title')} subtitle={company.name}>
      <Column gap="lg">
        <Notice
          variant={isRenewalDue ? 'warning' : 'success'}
          title={status}
          message={
            isRenewalDue
              ? t('subscription.consequence')
              : t('subscription.reminder', { days: RENEWAL_DAYS })
          }
        />
        {isRenewalDue ? <SubscriptionOffer /> : <BenefitList />}
      </Column>
    </Screen>
  );
}
