import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import type { RefusedCustomer } from '../../data/customers/refusedCustomers';

interface Props {
  customer: RefusedCustomer;
  onEdit?: () => void;
}

export function RefusedCustomerNotice({ customer, onEdit }: Props): ReactNode {
  const { t } = useTranslation(['records', 'common', 'problems']);
  return (
    <Notice
      variant="error"
      title={t('record.refused', { name: customer.fields.name })}
      message={t([`problems:${customer.code}`, 'problems:unknown'])}
      action={onEdit && { label: t('common:actions.edit'), onPress: onEdit }}
    />
  );
}
