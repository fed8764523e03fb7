import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import { SectionCard } from '../../components/ui/SectionCard';
import { useProfile } from '../../data/account/useProfile';
import { joinParts } from '../../i18n/joinParts';
import { useSubscriptionStatus } from '../subscription/useSubscriptionStatus';
import { formatTimeZone } from './formatTimeZone';

export function CompanySettingsCard(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { company } = useProfile();
  const subscriptionStatus = useSubscriptionStatus();
  return (
    <SectionCard title={t('company.title')}>
      <BarRow
        title={company.name}
        caption={joinParts(
          t('company.timeZone'),
          formatTimeZone(company.timeZone),
        )}
        onPress={() => navigation.navigate('CompanyEdit')}
      />
      <BarRow
        title={t('subscription.title')}
        caption={subscriptionStatus}
        color={company.subscriptionActive ? 'accent' : 'caution'}
        onPress={() => navigation.navigate('Subscription')}
      />
    </SectionCard>
  );
}
