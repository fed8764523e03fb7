import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PositionPrivacyCard } from '../../components/account/PositionPrivacyCard';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { ProfileHeader } from '../../components/ui/ProfileHeader';
import { useProfile } from '../../data/account/useProfile';
import { useIsWide } from '../../hooks/useIsWide';
import { joinParts } from '../../i18n/joinParts';
import { AppearanceCard } from './AppearanceCard';
import { CompanySettingsCard } from './CompanySettingsCard';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { user } = useProfile();
  const isWide = useIsWide();
  const isCleaner = user.role === 'cleaner';
  return (
    <Screen title={t('title')}>
      <Column gap={isWide ? 'xl' : 'md'}>
        <ProfileHeader
          name={user.name}
          caption={joinParts(t(`common:role.${user.role}`), user.email)}
          action={
            isWide && (
              <Row>
                <SignOutButton compact everywhere />
                <SignOutButton compact />
              </Row>
            )
          }
        />
        <TwoColumns
          left={
            <>
              <ProfileCard />
              {user.role === 'admin' && <CompanySettingsCard />}
              {isCleaner && <AppearanceCard />}
            </>
          }
          right={isCleaner ? <PositionPrivacyCard /> : <AppearanceCard />}
        />
        {!isWide && (
          <Column gap="xs">
            <SignOutButton />
            <SignOutButton compact everywhere />
          </Column>
        )}
      </Column>
    </Screen>
  );
}
