import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/ui/Notice';
import { useSession } from '../../data/account/useSession';
import { SubscriptionOffer } from './SubscriptionOffer';
import { useSubscriptionStatus } from './useSubscriptionStatus';

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { company } = useSession();
  const status = useSubscriptionStatus();
  return (
    <Screen narrow title={t('subscription.title')} subtitle={company.name}>
      <Column gap="lg">
        <Notice
          variant={company.subscriptionActive ? 'success' : 'warning'}
          title={status}
          message={t('subscription.consequence')}
        />
        <SubscriptionOffer />
      </Column>
    </Screen>
  );
}
