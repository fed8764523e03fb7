import {
  ADDRESS_RADIUS_METRES,
  type Coordinates,
  type SiteProximity,
} from '@spruceline/contract';
import { groupBy } from 'es-toolkit';
import type { Transaction } from '../../db/Transaction';

/** A start, tick or irregularity with an accurate fix but no address or proximity. */
export interface IncompleteEntry extends Coordinates {
  tableName: 'jobs' | 'task_entries' | 'irregularities';
  id: string;
  accuracy: number;
  address: string | null;
  siteProximity: SiteProximity;
}

export function findIncompleteEntries(
  transaction: Transaction,
  jobId: string,
): Promise<IncompleteEntry[]> {
  return transaction.queryPrepared(
    `SELECT * FROM (
       SELECT 'task_entries' AS table_name, id, lat, lng, accuracy, address, site_proximity FROM task_entries WHERE job_id = $1
       UNION ALL SELECT 'irregularities', id, lat, lng, accuracy, address, site_proximity FROM irregularities WHERE job_id = $1
       UNION ALL SELECT 'jobs', id, start_lat, start_lng, start_accuracy, address, site_proximity FROM jobs WHERE id = $1
     ) entry WHERE lat IS NOT NULL AND accuracy < $2 AND (address IS NULL OR site_proximity IS NULL)`,
    [jobId, ADDRESS_RADIUS_METRES],
  );
}

export async function saveEntryLocations(
  transaction: Transaction,
  entries: readonly IncompleteEntry[],
): Promise<void> {
  const entriesByTable = groupBy(entries, entry => entry.tableName);
  for (const [tableName, rows] of Object.entries(entriesByTable)) {
    await transaction.query(
      `UPDATE ${tableName} target SET address = entry.address, site_proximity = entry.site_proximity
       FROM unnest($1::uuid[], $2::text[], $3::text[]) AS entry (id, address, site_proximity) WHERE target.id = entry.id`,
      [
        rows.map(row => row.id),
        rows.map(row => row.address),
        rows.map(row => row.siteProximity),
      ],
    );
  }
}
