import { randomUUID } from 'node:crypto';
import {
  applyCustomerEdit,
  createBlankCustomer,
  type CustomerEdit,
  type UpdateCustomer,
} from '@spruceline/contract';

export function createTestCustomer(
  fields: UpdateCustomer,
  ...edits: CustomerEdit[]
) {
  const blankCustomer = createBlankCustomer({
    id: randomUUID(),
    companyId: randomUUID(),
    createdAt: '2026-03-02T09:00:00.000Z',
  });
  return edits.reduce(
    applyCustomerEdit,
    applyCustomerEdit(blankCustomer, { type: 'update_customer', fields }),
  );
}
