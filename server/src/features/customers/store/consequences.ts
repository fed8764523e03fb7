import type { Customer, Site } from '@spruceline/contract';

/** A call to JobCascades that a change requires. */
export interface Cascade {
  method:
    | 'cancelCustomerJobs'
    | 'restoreCustomerJobs'
    | 'cancelSiteJobs'
    | 'restoreSiteJobs'
    | 'fillSiteAddresses';
  customerId: string;
  /** The id of the customer or site. */
  targetId: string;
}

function listSiteMethods(before: Site, after: Site): Cascade['method'][] {
  const methods: Cascade['method'][] = [];
  if (before.archived !== after.archived) {
    methods.push(after.archived ? 'cancelSiteJobs' : 'restoreSiteJobs');
  }
  const hasNewLocation =
    before.lat !== after.lat ||
    before.lng !== after.lng ||
    before.address !== after.address;
  if (after.lat !== null && hasNewLocation) {
    methods.push('fillSiteAddresses');
  }
  return methods;
}

export function listCascades(before: Customer, after: Customer): Cascade[] {
  const customerId = after.id;
  const previousSites = new Map(before.sites.map(site => [site.id, site]));
  const cascades = after.sites.flatMap(site =>
    listSiteMethods(previousSites.get(site.id) ?? site, site).map(method => ({
      method,
      customerId,
      targetId: site.id,
    })),
  );
  if (before.active !== after.active) {
    const method = after.active ? 'restoreCustomerJobs' : 'cancelCustomerJobs';
    cascades.push({ method, customerId, targetId: customerId });
  }
  return cascades;
}

/** Identifies the `users` rows of contacts that were removed or changed their address. */
export function listEndedAccounts(
  before: Customer,
  after: Customer,
): { customer_id: string; email: string }[] {
  const emailById = new Map(
    after.contacts.map(contact => [contact.id, contact.email]),
  );
  return before.contacts
    .filter(({ id, email }) => email !== '' && emailById.get(id) !== email)
    .map(({ email }) => ({ customer_id: before.id, email }));
}
