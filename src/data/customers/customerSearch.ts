import {
  type Customer,
  type DuplicateReason,
  foldText,
  getDuplicateKeys,
  toSearchTerms,
  toSearchText,
} from '@spruceline/contract';
import { partition, sortBy } from 'es-toolkit';

/** An edit replaces the customer object, so a cached text is never stale. */
function cacheByCustomer(
  createText: (customer: Customer) => string,
): (customer: Customer) => string {
  const cache = new WeakMap<Customer, string>();
  return customer => {
    let text = cache.get(customer);
    if (text === undefined) {
      text = createText(customer);
      cache.set(customer, text);
    }
    return text;
  };
}

const getFoldedName = cacheByCustomer(customer => foldText(customer.name));

export const getSearchText = cacheByCustomer(toSearchText);

export function sortCustomers(customers: Customer[]): Customer[] {
  return sortBy(customers, [getFoldedName, 'id']);
}

/** Customers whose name starts with `query` come first. */
export function searchCustomers(
  customers: Customer[],
  query: string,
): Customer[] {
  const terms = toSearchTerms(query);
  if (terms.length === 0) {
    return customers;
  }
  const matches = customers.filter(customer => {
    const text = getSearchText(customer);
    return terms.every(term => text.includes(term));
  });
  const prefix = foldText(query);
  const [prefixMatches, otherMatches] = partition(matches, customer =>
    getFoldedName(customer).startsWith(prefix),
  );
  return prefixMatches.concat(otherMatches);
}

export interface Duplicate {
  customer: Customer;
  reasons: DuplicateReason[];
}

export function findDuplicates(
  customers: Customer[],
  {
    name,
    contactEmail,
    phone,
  }: Pick<Customer, 'name' | 'contactEmail' | 'phone'>,
): Duplicate[] {
  const newKeys = getDuplicateKeys({
    name,
    contacts: [{ email: contactEmail, phone }],
  });
  return customers.flatMap(customer => {
    const keys = getDuplicateKeys(customer);
    const reasons = (['name', 'email', 'phone'] as const).filter(reason =>
      newKeys[reason].some(key => keys[reason].includes(key)),
    );
    return reasons.length > 0 ? { customer, reasons } : [];
  });
}
