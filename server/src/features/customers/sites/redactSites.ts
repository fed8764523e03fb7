import type { Site, SiteView } from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import type { Transaction } from '../../../db/Transaction';
import { getOpenDate } from '../activity/getOpenDate';
import { omitAccessNotes } from '../redaction';

/** A cleaner reads access notes only where their job is running, on Today or ahead. */
export async function redactSites(
  transaction: Transaction,
  actor: UserActor,
  sites: Site[],
): Promise<SiteView[]> {
  if (actor.role !== 'cleaner') {
    return actor.role === 'admin' ? sites : sites.map(omitAccessNotes);
  }
  // The policy of `jobs` limits this to the cleaner's own jobs.
  const currentSites = await transaction.query<{ siteId: string }>(
    `SELECT DISTINCT site_id FROM jobs
     WHERE company_id = $1 AND site_id = ANY ($2)
       AND (status = 'in_progress' OR (status = 'scheduled' AND date >= $3))`,
    [actor.companyId, sites.map(site => site.id), getOpenDate(actor)],
  );
  const currentSiteIds = new Set(currentSites.map(site => site.siteId));
  return sites.map(site =>
    currentSiteIds.has(site.id) ? site : omitAccessNotes(site),
  );
}
