import { randomUUID } from 'node:crypto';
import { type Customer, DAY_MS, type Site } from '@spruceline/contract';
import { CustomerStore } from '../../../server/src/features/customers/store/CustomerStore';
import { AREAS } from '../content/areas';
import { CUSTOMERS, type DemoCustomer } from '../content/customers';
import { type DemoSite, SITES } from '../content/sites';
import { seedRandom } from './random';
import { HISTORY_DAYS, type SeedContext } from './SeedContext';

type CustomerKey = keyof typeof CUSTOMERS;

function buildSite(customerId: string, site: DemoSite): Site {
  const { name, address, lat, lng, accessNotes } = site;
  const id = randomUUID();
  const areas = site.areas.map(key => ({
    ...AREAS[key],
    id: randomUUID(),
    siteId: id,
    archived: false,
  }));
  return {
    id,
    customerId,
    name,
    address,
    lat,
    lng,
    accessNotes,
    archived: false,
    areas,
  };
}

function buildCustomer(
  { companyId, now }: SeedContext,
  key: CustomerKey,
): Customer {
  const {
    name,
    number,
    contacts,
    orderReference = '',
    notes = '',
    active = true,
  }: DemoCustomer = CUSTOMERS[key];
  const id = randomUUID();
  const sites = SITES.filter(site => site.customer === key).map(site =>
    buildSite(id, site),
  );
  const ageInDays = seedRandom(name).number.int({
    min: HISTORY_DAYS + 7,
    max: 900,
  });
  return {
    id,
    companyId,
    name,
    number,
    contactName: contacts[0].name,
    contactEmail: contacts[0].email,
    phone: contacts[0].phone,
    billingAddress: `${sites[0]?.address}, Bristol`,
    orderReference,
    notes,
    active,
    createdAt: new Date(now - ageInDays * DAY_MS).toISOString(),
    contacts: contacts.map((contact, index) => ({
      ...contact,
      id: randomUUID(),
      customerId: id,
      isMain: index === 0,
    })),
    sites,
  };
}

/** Saves each customer in two steps, so that its history holds an edit too. */
export async function seedCustomers(
  context: SeedContext,
  keys = Object.keys(CUSTOMERS) as CustomerKey[],
): Promise<Customer[]> {
  const { app, transaction, admin } = context;
  const store = app.get(CustomerStore);
  const customers = keys.map(key => buildCustomer(context, key));
  for (const customer of customers) {
    const original = {
      ...customer,
      notes: '',
      orderReference: '',
      active: true,
    };
    for (const change of [
      { before: null, after: original },
      { before: original, after: customer },
    ]) {
      await store.saveCustomer(
        transaction,
        admin,
        await store.beginWrite(transaction, admin),
        change,
      );
    }
    await transaction.query(
      `WITH backdated AS (UPDATE customers SET created_at = $2 WHERE id = $1)
       UPDATE customer_history SET at = $2::timestamptz + interval '6 days 2 hours' *
         (revision - (SELECT min(revision) FROM customer_history WHERE customer_id = $1))
       WHERE customer_id = $1`,
      [customer.id, customer.createdAt],
    );
  }
  return customers;
}
