import { useNavigation } from '@react-navigation/native';
import type { IconName } from '../../components/ui/Icon';
import { useOpenTab } from '../../hooks/useOpenTab';

export type LinkName =
  | 'customers'
  | 'jobs'
  | 'reports'
  | 'attention'
  | 'irregularities'
  | 'repeats'
  | 'handOver'
  | 'templates'
  | 'workers'
  | 'loginLog'
  | 'account'
  | 'subscription'
  | 'syncStatus';

export function useAdminLinks(): Record<
  LinkName,
  { icon: IconName; onPress: () => void }
> {
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  return {
    customers: { icon: 'address-book', onPress: () => openTab('Customers') },
    jobs: { icon: 'calendar-days', onPress: () => openTab('Jobs') },
    reports: { icon: 'chart-column', onPress: () => openTab('Reports') },
    attention: { icon: 'bell', onPress: () => navigate('Attention') },
    irregularities: {
      icon: 'triangle-exclamation',
      onPress: () => navigate('Irregularities'),
    },
    repeats: { icon: 'repeat', onPress: () => navigate('Repeats') },
    handOver: { icon: 'people-arrows', onPress: () => navigate('HandOver') },
    templates: { icon: 'list-check', onPress: () => navigate('TaskTemplates') },
    workers: { icon: 'users', onPress: () => navigate('Workers') },
    loginLog: { icon: 'right-to-bracket', onPress: () => navigate('LoginLog') },
    account: { icon: 'user', onPress: () => navigate('Account') },
    subscription: {
      icon: 'credit-card',
      onPress: () => navigate('Subscription'),
    },
    syncStatus: {
      icon: 'cloud-arrow-up',
      onPress: () => navigate('SyncStatus'),
    },
  };
}
