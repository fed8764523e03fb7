import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useNeedsPassword } from './useNeedsPassword';

export function PasswordNotice(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    useNeedsPassword() && (
      <Notice
        icon="key"
        message={t('password.needed')}
        action={{
          label: t('password.set'),
          onPress: () => navigation.navigate('PasswordEdit'),
        }}
      />
    )
  );
}
