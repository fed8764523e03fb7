import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../data/customers/useCustomers';
import { useIsWide } from '../../hooks/useIsWide';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { StackScreenProps } from '../../types/routes/params';
import { CustomerForm } from './CustomerForm';
import { MissingRecord } from './MissingRecord';

export function CustomerEditScreen({
  navigation,
  route,
}: StackScreenProps<'CustomerEdit'>): ReactNode {
  const { t } = useTranslation('records');
  const isWide = useIsWide();
  const openTab = useOpenTab();
  const editedId = route.params?.customerId;
  const { customer, ...query } = useCustomer(editedId);

  function openNewCustomer(customerId: string): void {
    if (isWide) {
      openTab('Customers', { customerId });
    } else {
      navigation.replace('Customer', { customerId });
    }
  }

  if (editedId !== undefined && !customer) {
    return <MissingRecord title={t('record.edit')} query={query} />;
  }
  return (
    <CustomerForm
      customer={customer}
      onSaved={customer ? () => navigation.goBack() : openNewCustomer}
    />
  );
}
