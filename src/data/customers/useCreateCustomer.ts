import type { UpdateCustomer } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import { enqueueWrites } from '../../sync/outbox/outboxActions';
import { useUserContext } from '../core/clientContexts';
import { toCustomerWrite } from './customerWrites';
import { listRefusedCustomers, replaceRefusedCreate } from './refusedCustomers';

/**
 * Returns a function that queues a new customer, or corrects the refused one
 * with that `id`. It throws StorageFullError.
 */
export function useCreateCustomer(): (
  id: string,
  fields: UpdateCustomer & { name: string },
) => void {
  const { t } = useTranslation('records');
  const context = useUserContext();
  return (id, fields) => {
    const refusedCustomer = listRefusedCustomers(
      context.outbox.getItems(),
    ).find(customer => customer.id === id);
    const write = toCustomerWrite(
      id,
      {
        type: 'create_customer',
        id,
        fields: { ...refusedCustomer?.fields, ...fields },
      },
      { subject: fields.name, detail: t('write.create_customer') },
    );
    if (refusedCustomer) {
      replaceRefusedCreate(context.outbox, refusedCustomer, write);
    } else {
      enqueueWrites(context, [write]);
    }
  };
}
