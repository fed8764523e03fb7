import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../data/customers/useCustomers';
import type { StackScreenProps } from '../../types/routes/params';
import { CustomerRecord } from './CustomerRecord';
import { MissingRecord } from './MissingRecord';

export function CustomerScreen({
  route,
}: StackScreenProps<'Customer'>): ReactNode {
  const { t } = useTranslation('records');
  const { customer, ...query } = useCustomer(route.params.customerId);
  return customer ? (
    <CustomerRecord customer={customer} />
  ) : (
    <MissingRecord title={t('record.title')} query={query} />
  );
}
