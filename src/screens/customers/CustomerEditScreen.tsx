import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../data/customers/useCustomers';
import { useRefusedCustomers } from '../../data/customers/useRefusedCustomers';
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
  const refusedCustomers = useRefusedCustomers();
  // Read once, so that the form keeps its text if the write leaves the outbox.
  const [refusedCustomer] = useState(() =>
    refusedCustomers.find(({ id }) => id === editedId),
  );

  function openNewCustomer(customerId: string): void {
    if (isWide) {
      openTab('Customers', { customerId });
    } else {
      navigation.replace('Customer', { customerId });
    }
  }

  if (editedId !== undefined && !customer && !refusedCustomer) {
    return <MissingRecord title={t('record.edit')} query={query} />;
  }
  return (
    <CustomerForm
      customer={customer}
      refusedCustomer={refusedCustomer}
      onSaved={
        editedId === undefined ? openNewCustomer : () => navigation.goBack()
      }
    />
  );
}
