import { Injectable } from '@nestjs/common';
import type { EntryLocation } from '@spruceline/contract';
import type { Transaction } from '../../db/Transaction';
import { requireFound } from '../../http/ProblemError';
import { SiteEntity } from '../customers/entities';
import type { JobEntity } from '../jobs/entities';
import { AddressBackfill } from './AddressBackfill';
import { findNearestAddresses } from './addressTable';
import {
  type Fix,
  locateAtSite,
  type SitePosition,
  toAccuratePosition,
} from './siteLocation';

/** Tries the job's site, then the address table, and leaves the rest to the geocoder. */
@Injectable()
export class EntryLocator {
  constructor(private readonly addressBackfill: AddressBackfill) {}

  async locateStamp(
    transaction: Transaction,
    job: JobEntity,
    stamp: Fix,
  ): Promise<EntryLocation> {
    const site = await transaction.manager.findOneBy(SiteEntity, {
      id: job.siteId,
    });
    const [entry] = await this.locateStamps(
      transaction,
      job.id,
      requireFound(site),
      [stamp],
    );
    return requireFound(entry).location;
  }

  async locateStamps<Stamp extends Fix>(
    transaction: Transaction,
    jobId: string,
    site: SitePosition,
    stamps: readonly Stamp[],
  ): Promise<{ stamp: Stamp; location: EntryLocation }[]> {
    const entries = stamps.map(stamp => ({
      stamp,
      location: locateAtSite(stamp, site),
    }));
    const lookups = entries.flatMap(({ stamp, location }) => {
      const position = toAccuratePosition(stamp);
      return position && location.address === null
        ? { position, location }
        : [];
    });
    if (lookups.length === 0) {
      return entries;
    }
    const positions = lookups.map(lookup => lookup.position);
    const addresses = await findNearestAddresses(transaction, positions);
    lookups.forEach(({ location }, index) => {
      location.address = addresses[index] ?? null;
    });
    await this.addressBackfill.requestGeocoding(
      transaction,
      jobId,
      positions.filter((_position, index) => addresses[index] === null),
    );
    return entries;
  }
}
