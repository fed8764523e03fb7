import {
  applyCustomerEdit,
  createBlankCustomer,
  type Customer,
  type CustomerEdit,
  type UpdateCustomer,
} from '@spruceline/contract';
import type { NewWrite, Write, WriteSummary } from '../../store/Write';
import { USERS_KEY, REPEATS_KEY } from '../core/queryKeys';
import { customerKeys } from './customerKeys';
import { sortCustomers } from './customerSearch';

/** Stored in the outbox, so later releases must still read each of these shapes. */
export type CustomerChange =
  | CustomerEdit
  | { type: 'create_customer'; id: string; fields: UpdateCustomer }
  | { type: 'delete_customer' };

const COLLECTION = 'customerChanges';

type WriteRequest = Pick<NewWrite, 'kind' | 'method' | 'path' | 'body'>;

function toRequest(customerId: string, change: CustomerChange): WriteRequest {
  if (change.type === 'order_areas') {
    return {
      kind: 'site.update',
      method: 'PATCH',
      path: `/sites/${change.id}/area-order`,
      body: change.fields,
    };
  }
  const [action, recordType] = change.type.split('_');
  const kind = `${recordType}.${action}`;
  const id = 'id' in change ? change.id : customerId;
  if (!('fields' in change)) {
    return { kind, method: 'DELETE', path: `/${recordType}s/${id}` };
  }
  return action === 'create'
    ? {
        kind,
        method: 'POST',
        path: `/${recordType}s`,
        body: { id, customerId, ...change.fields },
      }
    : {
        kind,
        method: 'PATCH',
        path: `/${recordType}s/${id}`,
        body: change.fields,
      };
}

/** All writes of a customer share its `recordId`, so a site is never sent before its customer. */
export function toCustomerWrite(
  customerId: string,
  change: CustomerChange,
  summary: WriteSummary,
): NewWrite {
  const request = toRequest(customerId, change);
  const id = 'id' in change ? change.id : customerId;
  return {
    ...request,
    recordId: customerId,
    partId: id === customerId ? undefined : id,
    dependsOn: change.type === 'create_area' ? [change.fields.siteId] : [],
    summary,
    previews: [
      {
        collection: COLLECTION,
        id,
        action: request.method === 'POST' ? 'create' : 'update',
        fields: change,
      },
    ],
    invalidates: DEPENDENT_QUERY_KEYS,
  };
}

/** The queries whose data can change with a customer's records. */
export const DEPENDENT_QUERY_KEYS = [
  customerKeys.all,
  USERS_KEY,
  ['jobs'],
  REPEATS_KEY,
];

export function isCustomerWrite(write: Write): boolean {
  return write.previews?.[0]?.collection === COLLECTION;
}

export function getChange({ previews }: Write): CustomerChange {
  return (previews?.[0] as { fields: CustomerChange }).fields;
}

/** Lays unsent customer writes over the server's copies. */
export function overlayCustomers(
  customers: Customer[],
  writes: Write[],
  companyId: string,
): Customer[] {
  if (writes.length === 0) {
    return customers;
  }
  const customersById = new Map(
    customers.map(customer => [customer.id, customer]),
  );
  for (const write of writes) {
    const { recordId: id, createdAt } = write;
    const change = getChange(write);
    const customer = customersById.get(id);
    if (change.type === 'delete_customer') {
      customersById.delete(id);
    } else if (change.type === 'create_customer') {
      const blankCustomer = createBlankCustomer({ id, companyId, createdAt });
      const edit = { type: 'update_customer', fields: change.fields } as const;
      customersById.set(id, customer ?? applyCustomerEdit(blankCustomer, edit));
    } else if (customer) {
      customersById.set(id, applyCustomerEdit(customer, change));
    }
  }
  return sortCustomers([...customersById.values()]);
}
