import type { Customer } from '@spruceline/contract';
import { isEqual } from 'es-toolkit';
import type { CustomerChange } from '../../data/customers/customerWrites';
import { useEnqueueCustomerChanges } from '../../data/customers/useEnqueueCustomerChanges';
import { useSaveAction } from '../../hooks/useSaveAction';

/** Returns a function that queues the changes that are not empty, and returns true on success. */
export function useSaveCustomerChanges(): (
  customer: Pick<Customer, 'id' | 'name'>,
  ...changes: CustomerChange[]
) => boolean {
  const enqueueChanges = useEnqueueCustomerChanges();
  const saveWrite = useSaveAction();
  return (customer, ...changes) =>
    saveWrite(() =>
      enqueueChanges(
        customer,
        changes.filter(
          change => !('fields' in change && isEqual(change.fields, {})),
        ),
      ),
    );
}
