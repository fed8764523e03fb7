import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  type Coordinates,
  getDistanceMetres,
  type JobStatus,
} from '@spruceline/contract';
import { isEqual, uniqWith } from 'es-toolkit';
import { Adapters } from '../../adapters/Adapters';
import { SYSTEM_ACTOR } from '../../db/Actor';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { WorkQueue } from '../../db/WorkQueue';
import { lockJob } from '../jobs/jobGuards';
import { readJobRows } from '../jobs/jobReads';
import { JobWriter } from '../jobs/JobWriter';
import {
  findIncompleteEntries,
  type IncompleteEntry,
  saveEntryLocations,
} from './incompleteEntries';
import { locateAtSite, type SitePosition } from './siteLocation';

const GEOCODING_QUEUE = 'geocode-entries';
const SITE_QUEUE = 'backfill-site-addresses';

/** Positions this close share one request to the geocoder. */
const CLUSTER_RADIUS_METRES = 15;

interface GeocodingRequest {
  jobId: string;
  positions: Coordinates[];
}

function isSameCluster(first: Coordinates, second: Coordinates): boolean {
  return getDistanceMetres(first, second) <= CLUSTER_RADIUS_METRES;
}

/** Adds addresses to stored entries in the background. It never replaces one. */
@Injectable()
export class AddressBackfill implements OnModuleInit {
  constructor(
    private readonly adapters: Adapters,
    private readonly database: Database,
    private readonly jobWriter: JobWriter,
    private readonly workQueue: WorkQueue,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.workQueue.registerHandler<{ siteId: string }>(
      SITE_QUEUE,
      ({ siteId }) => this.backfillSite(siteId),
    );
    await this.workQueue.registerHandler<GeocodingRequest>(
      GEOCODING_QUEUE,
      request => this.geocodeEntries(request),
    );
  }

  async requestGeocoding(
    transaction: Transaction,
    jobId: string,
    positions: Coordinates[],
  ): Promise<void> {
    if (this.adapters.geocoder !== undefined && positions.length > 0) {
      await this.workQueue.enqueue(transaction, GEOCODING_QUEUE, {
        jobId,
        positions: uniqWith(positions, isSameCluster),
      });
    }
  }

  requestSiteBackfill(transaction: Transaction, siteId: string): Promise<void> {
    return this.workQueue.enqueue(transaction, SITE_QUEUE, { siteId });
  }

  private async geocodeEntries({
    jobId,
    positions,
  }: GeocodingRequest): Promise<void> {
    for (const position of positions) {
      const address = await this.adapters.geocoder?.findAddress(position);
      if (address) {
        await this.updateEntries(jobId, entry =>
          entry.address === null && isSameCluster(entry, position)
            ? { ...entry, address }
            : entry,
        );
      }
    }
  }

  private async backfillSite(siteId: string): Promise<void> {
    const rows = await this.database.readAs(SYSTEM_ACTOR, transaction =>
      transaction.query<SitePosition & { jobId: string }>(
        // A completed job keeps the address that the site had at the time.
        `SELECT jobs.id AS job_id, lat, lng, coalesce(nullif(site_address, ''), sites.address) AS address
         FROM jobs JOIN sites ON sites.id = site_id
         WHERE site_id = $1 AND last_entry_at IS NOT NULL AND lat IS NOT NULL ORDER BY date DESC`,
        [siteId],
      ),
    );
    for (const { jobId, ...site } of rows) {
      await this.updateEntries(jobId, (entry, status) => {
        if (status === 'completed' && entry.siteProximity !== null) {
          // The entry was located against the site's position at the time.
          return entry;
        }
        const { address, siteProximity } = locateAtSite(entry, site);
        return address !== null || entry.siteProximity === null
          ? { ...entry, address: entry.address ?? address, siteProximity }
          : entry;
      });
    }
  }

  private updateEntries(
    jobId: string,
    updateEntry: (entry: IncompleteEntry, status: JobStatus) => IncompleteEntry,
  ): Promise<void> {
    return this.database.runAs(SYSTEM_ACTOR, async transaction => {
      const { status } = await lockJob(transaction, jobId);
      const entries = await findIncompleteEntries(transaction, jobId);
      const changedEntries = entries
        .map(entry => updateEntry(entry, status))
        .filter((entry, index) => !isEqual(entry, entries[index]));
      if (changedEntries.length > 0) {
        await saveEntryLocations(transaction, changedEntries);
        // Read again, because the start's location is in the job's own row.
        const jobs = await readJobRows(transaction, [jobId]);
        await this.jobWriter.changeJobs(
          transaction,
          SYSTEM_ACTOR,
          jobs,
          'address',
        );
      }
    });
  }
}
