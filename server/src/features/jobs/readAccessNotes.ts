import type { UserActor } from '../../db/Actor';
import type { Transaction } from '../../db/Transaction';
import { getCompanyDates } from '../accounts/companyDates';

// The policy on jobs limits both subqueries to the cleaner's own jobs.
const SELECT_ACCESS_NOTES = `
  SELECT id, access_notes FROM sites WHERE id = ANY($1) AND ($2 = 'admin' OR $2 = 'cleaner' AND (
    EXISTS (SELECT FROM jobs WHERE customer_id = sites.customer_id AND site_id = sites.id AND status = 'in_progress')
    OR EXISTS (
      SELECT FROM jobs WHERE site_id = sites.id AND date >= $3
        AND (status = 'scheduled' OR (status = 'completed' AND date = $4))
    )
  ))`;

/**
 * Resolves to the access notes that `actor` may read, by site id: all for an admin,
 * and for a cleaner those of sites with a job that is running, on Today or ahead.
 */
export async function readAccessNotes(
  transaction: Transaction,
  actor: UserActor,
  siteIds: readonly string[],
): Promise<Map<string, string>> {
  const { today, earliestOpenDate } = getCompanyDates(actor.timeZone);
  const sites = await transaction.query<{ id: string; accessNotes: string }>(
    SELECT_ACCESS_NOTES,
    [siteIds, actor.role, earliestOpenDate, today],
  );
  return new Map(sites.map(site => [site.id, site.accessNotes]));
}
