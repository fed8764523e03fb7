import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { Notice } from '../../components/ui/Notice';
import { useSession } from '../../data/account/useSession';
import { useUnsentCounts } from '../../data/core/useUnsentWork';
import { SignOutButton } from '../account/SignOutButton';

export function LapsedScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { company } = useSession();
  const { unsentCount } = useUnsentCounts();
  return (
    <CenteredScreen
      title={t('lapsed.title')}
      subtitle={t('lapsed.subtitle', { company: company.name })}
    >
      {unsentCount > 0 && (
        <Notice
          variant="warning"
          icon="cloud-arrow-up"
          message={t('lapsed.unsent', { count: unsentCount })}
        />
      )}
      <SignOutButton />
    </CenteredScreen>
  );
}
