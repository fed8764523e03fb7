import type {
  Customer,
  CustomerView,
  Role,
  Site,
  SiteView,
} from '@spruceline/contract';

export function omitAccessNotes(site: Site): SiteView {
  const { accessNotes, ...publicFields } = site;
  return publicFields;
}

/** Returns the fields of `customer` that `role` may read. */
export function redactCustomer(customer: Customer, role: Role): CustomerView {
  const { id, companyId, name, contactName, phone, sites } = customer;
  switch (role) {
    case 'admin':
      return customer;
    case 'cleaner':
      return { id, companyId, name, contactName, phone };
    case 'customer':
      return { id, companyId, name, sites: sites.map(omitAccessNotes) };
  }
}
