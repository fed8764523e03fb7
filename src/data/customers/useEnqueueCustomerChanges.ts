import type { Customer } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import { useEnqueueWrite } from '../core/useEnqueueWrite';
import { type CustomerChange, toCustomerWrite } from './customerWrites';

/** Returns a function that stores all of `changes` in the outbox, or throws StorageFullError. */
export function useEnqueueCustomerChanges(): (
  customer: Pick<Customer, 'id' | 'name'>,
  changes: CustomerChange[],
) => void {
  const { t } = useTranslation('records');
  const enqueueWrite = useEnqueueWrite();
  return ({ id, name }, changes) => {
    enqueueWrite(
      ...changes.map(change =>
        toCustomerWrite(id, change, {
          subject: name,
          detail: t(`write.${change.type}`),
        }),
      ),
    );
  };
}
