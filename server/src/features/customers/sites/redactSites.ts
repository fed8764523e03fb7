import type { Site, SiteView } from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import type { Transaction } from '../../../db/Transaction';
import { readAccessNotes } from '../../jobs/readAccessNotes';

/** Omits the access notes that `actor` may not read. */
export async function redactSites(
  transaction: Transaction,
  actor: UserActor,
  sites: Site[],
): Promise<SiteView[]> {
  const notesBySiteId = await readAccessNotes(
    transaction,
    actor,
    sites.map(site => site.id),
  );
  return sites.map(site => ({
    ...site,
    accessNotes: notesBySiteId.get(site.id),
  }));
}
