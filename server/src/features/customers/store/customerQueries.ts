import type { Customer } from '@spruceline/contract';
import type { Transaction } from '../../../db/Transaction';
import { requireFound } from '../../../http/ProblemError';

// The aliases are quoted because these rows are also nested as JSON.

export const SELECT_CONTACTS = `
  SELECT id, customer_id AS "customerId", name, role, email, phone, is_main AS "isMain" FROM contacts`;

const SELECT_AREAS = `
  SELECT id, site_id AS "siteId", name, type, default_tasks AS "defaultTasks", archived FROM areas`;

function toJsonArray(query: string): string {
  return `to_json(ARRAY(SELECT item FROM (${query}) item))`;
}

export const SELECT_SITES = `
  SELECT id, customer_id AS "customerId", name, address, lat, lng, access_notes AS "accessNotes", archived,
    ${toJsonArray(`${SELECT_AREAS} WHERE site_id = sites.id ORDER BY sort_order, id`)} AS areas
  FROM sites`;

export const SELECT_CUSTOMERS = `
  SELECT customers.id, customers.company_id AS "companyId", customers.name, number,
    coalesce(main_contact.name, '') AS "contactName",
    coalesce(main_contact.email, '') AS "contactEmail",
    coalesce(main_contact.phone, '') AS phone,
    billing_address AS "billingAddress", order_reference AS "orderReference", notes, active,
    created_at AS "createdAt",
    ${toJsonArray(`${SELECT_CONTACTS} WHERE customer_id = customers.id ORDER BY is_main DESC, sort_order, id`)} AS contacts,
    ${toJsonArray(`${SELECT_SITES} WHERE company_id = customers.company_id AND customer_id = customers.id ORDER BY name, id`)} AS sites
  FROM customers
  LEFT JOIN LATERAL (
    SELECT name, email, phone FROM contacts WHERE customer_id = customers.id AND is_main LIMIT 1
  ) main_contact ON true`;

/** Resolves to the admin's form in the order of `ids`, limited to rows that the actor may read. */
export async function listCustomersByIds(
  transaction: Transaction,
  ids: string[],
): Promise<Customer[]> {
  const customers = await transaction.query<Customer>(
    `${SELECT_CUSTOMERS} WHERE customers.id = ANY ($1)`,
    [ids],
  );
  const customersById = new Map(
    customers.map(customer => [customer.id, customer]),
  );
  return ids.flatMap(id => customersById.get(id) ?? []);
}

/** Ordered by name. */
export async function listCustomerIds(
  transaction: Transaction,
  companyId: string,
): Promise<string[]> {
  const customers = await transaction.query<{ id: string }>(
    'SELECT id FROM customers WHERE company_id = $1 ORDER BY folded_name, id',
    [companyId],
  );
  return customers.map(customer => customer.id);
}

export async function readCustomer(
  transaction: Transaction,
  id: string,
): Promise<Customer> {
  const [customer] = await listCustomersByIds(transaction, [id]);
  return requireFound(customer);
}
