import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { useSession } from '../../data/account/useSession';
import { useIsWide } from '../../hooks/useIsWide';
import { joinParts } from '../../i18n/joinParts';
import { SignOutButton } from '../account/SignOutButton';
import { LinkSection } from './LinkSection';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation(['office', 'common']);
  const { user, company } = useSession();
  const isWide = useIsWide();
  return (
    <Screen
      title={t('common:tabs.More')}
      subtitle={joinParts(user.name, company.name)}
      actions={isWide && <SignOutButton compact />}
    >
      <TwoColumns
        left={
          <>
            <LinkSection
              title={t('more.work')}
              names={['attention', 'irregularities']}
            />
            <LinkSection
              title={t('more.planning')}
              names={['repeats', 'handOver', 'templates']}
            />
          </>
        }
        right={
          <>
            <LinkSection
              title={t('more.team')}
              names={['workers', 'loginLog']}
            />
            <LinkSection
              title={t('more.settings')}
              names={['account', 'subscription', 'syncStatus']}
            />
          </>
        }
      />
      {!isWide && <SignOutButton />}
    </Screen>
  );
}
