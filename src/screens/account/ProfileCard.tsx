import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import { SectionCard } from '../../components/ui/SectionCard';
import { useProfile } from '../../data/account/useProfile';
import { MailReportsSwitch } from '../portal/MailReportsSwitch';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { user } = useProfile();
  const passwordAction = user.hasPassword ? 'change' : 'set';
  return (
    <SectionCard title={t('profile.title')}>
      <BarRow
        title={t('profile.nameTitle')}
        caption={user.name}
        onPress={() => navigation.navigate('NameEdit')}
      />
      <BarRow
        title={t(`password.${passwordAction}`)}
        caption={t(`password.${passwordAction}Caption`)}
        onPress={() => navigation.navigate('PasswordEdit')}
      />
      {user.role === 'customer' && <MailReportsSwitch />}
    </SectionCard>
  );
}
