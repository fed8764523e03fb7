import { useNavigation } from '@react-navigation/native';
import type { Customer } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useSetCustomerActive } from './useSetCustomerActive';

interface Props {
  customer: Customer;
  hasSyncFailure: boolean;
}

export function CustomerNotices({
  customer,
  hasSyncFailure,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const setActive = useSetCustomerActive(customer);
  return (
    <>
      {hasSyncFailure && (
        <Notice
          variant="error"
          message={t('record.syncFailed')}
          action={{
            label: t('record.showSyncStatus'),
            onPress: () => navigation.navigate('SyncStatus'),
          }}
        />
      )}
      {!customer.active && (
        <Notice
          variant="warning"
          icon="circle-pause"
          title={t('status.inactive')}
          message={t('status.inactiveMessage')}
          action={{
            label: t('status.reactivate'),
            onPress: () => setActive(true),
          }}
        />
      )}
    </>
  );
}
