import type { Area, Contact, Customer, Site } from './records';
import {
  type CreateArea,
  hasContactDetails,
  type OrderAreas,
  type UpdateArea,
  type UpdateContact,
  type UpdateCustomer,
  type UpdateSite,
} from './requests';

/** An edit within one customer. `id` identifies the contact, site or area. */
export type CustomerEdit =
  | { type: 'update_customer'; fields: UpdateCustomer }
  | { type: 'create_contact'; id: string; fields: UpdateContact }
  | { type: 'update_contact'; id: string; fields: UpdateContact }
  | { type: 'delete_contact'; id: string }
  | { type: 'create_site'; id: string; fields: UpdateSite }
  | { type: 'update_site'; id: string; fields: UpdateSite }
  | { type: 'delete_site'; id: string }
  | { type: 'order_areas'; id: string; fields: OrderAreas }
  | { type: 'create_area'; id: string; fields: Omit<CreateArea, 'id'> }
  | { type: 'update_area'; id: string; fields: UpdateArea }
  | { type: 'delete_area'; id: string };

export function createBlankCustomer(
  fields: Pick<Customer, 'id' | 'companyId' | 'createdAt'>,
): Customer {
  return {
    id: fields.id,
    companyId: fields.companyId,
    name: '',
    number: null,
    contactName: '',
    contactEmail: '',
    phone: '',
    billingAddress: '',
    orderReference: '',
    notes: '',
    active: true,
    createdAt: fields.createdAt,
    contacts: [],
    sites: [],
  };
}

export function createBlankContact(id: string, customerId: string): Contact {
  return {
    id,
    customerId,
    name: '',
    role: '',
    email: '',
    phone: '',
    isMain: false,
  };
}

export function createBlankSite(id: string, customerId: string): Site {
  return {
    id,
    customerId,
    name: '',
    address: '',
    lat: null,
    lng: null,
    accessNotes: '',
    archived: false,
    areas: [],
  };
}

export function getContactLabel(contact: Contact): string {
  return contact.name || contact.email || contact.phone;
}

/** Drops contacts with no details, and makes the first one the main contact. */
export function replaceContacts(
  customer: Customer,
  contacts: Contact[],
): Customer {
  const keptContacts = contacts
    .filter(hasContactDetails)
    .map((contact, index) => ({ ...contact, isMain: index === 0 }));
  const [mainContact] = keptContacts;
  return {
    ...customer,
    contactName: mainContact?.name ?? '',
    contactEmail: mainContact?.email ?? '',
    phone: mainContact?.phone ?? '',
    contacts: keptContacts,
  };
}

function addItem<Item extends { id: string }>(
  items: Item[],
  newItem: Item,
): Item[] {
  return items.some(item => item.id === newItem.id)
    ? items
    : [...items, newItem];
}

function updateItem<Item extends { id: string }>(
  items: Item[],
  id: string,
  fields: NoInfer<Partial<Item>>,
): Item[] {
  return items.map(item => (item.id === id ? { ...item, ...fields } : item));
}

function removeItem<Item extends { id: string }>(
  items: Item[],
  id: string,
): Item[] {
  return items.filter(item => item.id !== id);
}

/** Moves the items of `ids` to the front, in that order. */
function orderItems<Item extends { id: string }>(
  items: Item[],
  ids: string[],
): Item[] {
  const indexById = new Map(ids.map((id, index) => [id, index]));
  return items
    .map((item, index) => ({
      item,
      rank: indexById.get(item.id) ?? ids.length + index,
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}

function updateCustomer(customer: Customer, fields: UpdateCustomer): Customer {
  const updated = { ...customer, ...fields };
  // A main contact that these fields create takes the customer's id, so that
  // the server and every offline device agree on it.
  const [
    mainContact = createBlankContact(customer.id, customer.id),
    ...otherContacts
  ] = customer.contacts;
  const { contactName: name, contactEmail: email, phone } = updated;
  return replaceContacts({ ...updated, number: updated.number || null }, [
    { ...mainContact, name, email, phone },
    ...otherContacts,
  ]);
}

function mapAreas(
  customer: Customer,
  getAreas: (site: Site) => Area[],
): Customer {
  const sites = customer.sites.map(site => ({
    ...site,
    areas: getAreas(site),
  }));
  return { ...customer, sites };
}

/**
 * The server stores the result; the app shows it while the edit is unsent.
 * A repeated create, and an edit of a missing record, have no effect.
 */
export function applyCustomerEdit(
  customer: Customer,
  edit: CustomerEdit,
): Customer {
  const { contacts, sites } = customer;
  switch (edit.type) {
    case 'update_customer':
      return updateCustomer(customer, edit.fields);
    case 'create_contact':
    case 'update_contact': {
      const editedContacts =
        edit.type === 'create_contact'
          ? addItem(contacts, {
              ...createBlankContact(edit.id, customer.id),
              ...edit.fields,
            })
          : updateItem(contacts, edit.id, edit.fields);
      const mainIds = edit.fields.isMain ? [edit.id] : [];
      return replaceContacts(customer, orderItems(editedContacts, mainIds));
    }
    case 'delete_contact':
      return replaceContacts(customer, removeItem(contacts, edit.id));
    case 'create_site': {
      const site = { ...createBlankSite(edit.id, customer.id), ...edit.fields };
      return { ...customer, sites: addItem(sites, site) };
    }
    case 'update_site':
      return { ...customer, sites: updateItem(sites, edit.id, edit.fields) };
    case 'delete_site':
      return { ...customer, sites: removeItem(sites, edit.id) };
    case 'order_areas':
      return mapAreas(customer, ({ id, areas }) =>
        id === edit.id ? orderItems(areas, edit.fields.areaIds) : areas,
      );
    case 'create_area': {
      const area = {
        id: edit.id,
        defaultTasks: [],
        archived: false,
        ...edit.fields,
      };
      return mapAreas(customer, ({ id, areas }) =>
        id === area.siteId ? addItem(areas, area) : areas,
      );
    }
    case 'update_area':
      return mapAreas(customer, site =>
        updateItem(site.areas, edit.id, edit.fields),
      );
    case 'delete_area':
      return mapAreas(customer, site => removeItem(site.areas, edit.id));
  }
}
