import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { useCustomer } from '../../data/customers/useCustomers';
import { useRefusedCustomers } from '../../data/customers/useRefusedCustomers';
import type { StackScreenProps } from '../../types/routes/params';
import { CustomerRecord } from './CustomerRecord';
import { MissingRecord } from './MissingRecord';
import { RefusedCustomerNotice } from './RefusedCustomerNotice';

export function CustomerScreen({
  navigation,
  route,
}: StackScreenProps<'Customer'>): ReactNode {
  const { t } = useTranslation('records');
  const { customerId } = route.params;
  const { customer, ...query } = useCustomer(customerId);
  const refusedCustomer = useRefusedCustomers().find(
    ({ id }) => id === customerId,
  );
  if (!customer && refusedCustomer) {
    return (
      <Screen narrow title={t('record.title')}>
        <RefusedCustomerNotice
          customer={refusedCustomer}
          onEdit={() => navigation.navigate('CustomerEdit', { customerId })}
        />
      </Screen>
    );
  }
  return customer ? (
    <CustomerRecord customer={customer} />
  ) : (
    <MissingRecord title={t('record.title')} query={query} />
  );
}
