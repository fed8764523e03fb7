import {
  type Customer,
  type DuplicateReason,
  foldText,
  getDuplicateKeys,
  toSearchTerms,
  toSearchText,
} from '@spruceline/contract';
import { once, partition, sortBy } from 'es-toolkit';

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

/** Returns a search function. Customers whose name starts with the query come first. */
export function createCustomerSearch(
  customers: Customer[],
): (query: string) => Customer[] {
  const listEntries = once(() =>
    customers.map(customer => ({ customer, text: getSearchText(customer) })),
  );
  let previous:
    { terms: string[]; matches: ReturnType<typeof listEntries> } | undefined;

  return query => {
    const terms = toSearchTerms(query);
    if (terms.length === 0) {
      return customers;
    }
    // A further keystroke can only narrow the previous matches.
    let matches = previous?.terms.every((term, index) =>
      terms[index]?.includes(term),
    )
      ? previous.matches
      : listEntries();
    for (const term of terms) {
      matches = matches.filter(entry => entry.text.includes(term));
    }
    previous = { terms, matches };
    // A search text begins with the name.
    const prefix = foldText(query);
    const [prefixMatches, otherMatches] = partition(matches, entry =>
      entry.text.startsWith(prefix),
    );
    return prefixMatches.concat(otherMatches).map(entry => entry.customer);
  };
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
