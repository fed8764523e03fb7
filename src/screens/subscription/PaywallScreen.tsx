import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { Button } from '../../components/ui/Button';
import { useSession } from '../../data/account/useSession';
import { SignOutButton } from '../account/SignOutButton';
import { SubscriptionOffer } from './SubscriptionOffer';

export function PaywallScreen({
  onContinue,
}: {
  onContinue: () => void;
}): ReactNode {
  const { t } = useTranslation('account');
  const { company } = useSession();
  return (
    <CenteredScreen
      title={t('paywall.title')}
      subtitle={t('paywall.subtitle', { company: company.name })}
      actions={<SignOutButton compact />}
    >
      <SubscriptionOffer />
      <Button
        variant="outline"
        label={t('paywall.continue')}
        onPress={onContinue}
      />
    </CenteredScreen>
  );
}
