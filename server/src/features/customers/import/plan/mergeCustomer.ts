import { randomUUID } from 'node:crypto';
import {
  type Contact,
  createBlankContact,
  createBlankSite,
  type Customer,
  LIMITS,
  replaceContacts,
  type Site,
} from '@spruceline/contract';
import { isSameText } from '../rows/cellValues';
import type { RowGroup } from './groupRows';
import { type Comparison, mergeEntries } from './mergeEntries';

function assignCells(customer: Customer, cells: Partial<Customer>): Customer {
  const changedCells = Object.entries(cells).filter(
    ([field, value]) =>
      value !== '' &&
      !isSameText(
        String(customer[field as keyof Customer] ?? ''),
        String(value),
      ),
  );
  return { ...customer, ...Object.fromEntries(changedCells) };
}

function isSameContact({
  shares,
  contradicts,
  isFirstPair,
}: Comparison): boolean {
  if (shares('email') || shares('name')) {
    return true;
  }
  // Colleagues share a switchboard number. A first entry that names nobody else is the main contact.
  return (
    !contradicts('name') &&
    (isFirstPair || (shares('phone') && !contradicts('email')))
  );
}

function isSameSite({ shares, contradicts, isFirstPair }: Comparison): boolean {
  // The floors of one building share an address.
  return (
    shares('name') ||
    (!contradicts('name') &&
      (shares('address') || (isFirstPair && !contradicts('address'))))
  );
}

function getDefaultSiteName(site: Site, customer: Customer): string {
  const street = site.address.split(',')[0]?.trim() ?? '';
  return street !== '' && street.length <= LIMITS.nameLength
    ? street
    : customer.name;
}

/** Returns `customer` with the values of the group's rows. An empty cell erases nothing. */
export function mergeCustomer(
  customer: Customer,
  { rows, values, notes }: RowGroup,
): Customer {
  const merged = assignCells(customer, { ...values, notes: notes.join('\n') });
  const contacts = mergeEntries<Contact>(
    customer.contacts,
    rows.flatMap(row => row.contacts),
    {
      createItem: () => createBlankContact(randomUUID(), customer.id),
      identityFields: ['email', 'name', 'phone'],
      isSameRecord: isSameContact,
    },
  );
  const sites = mergeEntries<Site>(
    customer.sites,
    rows.flatMap(row => row.site ?? []),
    {
      createItem: () => createBlankSite(randomUUID(), customer.id),
      identityFields: ['name', 'address'],
      isSameRecord: isSameSite,
    },
  ).map(site => ({
    ...site,
    name: site.name || getDefaultSiteName(site, merged),
  }));
  return replaceContacts({ ...merged, sites }, contacts);
}
