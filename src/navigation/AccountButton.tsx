import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../components/ui/Avatar';
import { Touchable } from '../components/ui/Touchable';
import { useSession } from '../data/account/useSession';
import { RADIUS } from '../theme/metrics';

export function AccountButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <Touchable
      aria-label={t('header.account')}
      onPress={() => navigation.navigate('Account')}
      style={styles.button}
    >
      <Avatar name={user.name} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: 2, borderRadius: RADIUS.pill },
});
