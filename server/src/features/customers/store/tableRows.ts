import {
  type Customer,
  foldText,
  LIMITS,
  toSearchText,
} from '@spruceline/contract';

/** Keys are column names. */
export type TableRow = { id: string } & Record<string, unknown>;

type ListRows = (customer: Customer, revision: number) => TableRow[];

/** Folding can lengthen a name past what an index entry holds. */
function toFoldedName(name: string): string {
  return Array.from(foldText(name)).slice(0, LIMITS.nameLength).join('');
}

const listCustomerRows: ListRows = (customer, revision) => [
  {
    id: customer.id,
    company_id: customer.companyId,
    name: customer.name,
    number: customer.number,
    billing_address: customer.billingAddress,
    order_reference: customer.orderReference,
    notes: customer.notes,
    active: customer.active,
    revision,
    folded_name: toFoldedName(customer.name),
    search_text: toSearchText(customer),
  },
];

const listContactRows: ListRows = customer =>
  customer.contacts.map((contact, index) => ({
    id: contact.id,
    company_id: customer.companyId,
    customer_id: customer.id,
    name: contact.name,
    role: contact.role,
    email: contact.email,
    phone: contact.phone,
    is_main: contact.isMain,
    sort_order: index,
  }));

const listSiteRows: ListRows = customer =>
  customer.sites.map(site => ({
    id: site.id,
    company_id: customer.companyId,
    customer_id: customer.id,
    name: site.name,
    address: site.address,
    lat: site.lat,
    lng: site.lng,
    access_notes: site.accessNotes,
    archived: site.archived,
  }));

const listAreaRows: ListRows = customer =>
  customer.sites.flatMap(site =>
    site.areas.map((area, index) => ({
      id: area.id,
      company_id: customer.companyId,
      customer_id: customer.id,
      site_id: site.id,
      name: area.name,
      type: area.type,
      default_tasks: area.defaultTasks,
      sort_order: index,
      archived: area.archived,
    })),
  );

/** The rows that store a customer, by table. Parents precede their children. */
export const LIST_ROWS_BY_TABLE = {
  customers: listCustomerRows,
  contacts: listContactRows,
  sites: listSiteRows,
  areas: listAreaRows,
};
