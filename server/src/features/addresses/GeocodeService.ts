import { Injectable, Logger } from '@nestjs/common';
import {
  ADDRESS_RADIUS_METRES,
  type Coordinates,
  getDistanceMetres,
  type ReverseGeocodeResult,
} from '@spruceline/contract';
import { minBy } from 'es-toolkit';
import { Adapters } from '../../adapters/Adapters';
import type { Actor, UserActor } from '../../db/Actor';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { type AddressPoint, findNearestAddresses } from './addressTable';

/** At least 110 m everywhere. */
const LATITUDE_MARGIN_DEGREES = 0.001;

const logger = new Logger('Geocoder');

async function findSiteAddress(
  transaction: Transaction,
  companyId: string,
  position: Coordinates,
): Promise<string | null> {
  const sites = await transaction.query<AddressPoint>(
    `SELECT lat, lng, address FROM sites WHERE company_id = $1 AND address <> '' AND lat BETWEEN $2 AND $3`,
    [
      companyId,
      position.lat - LATITUDE_MARGIN_DEGREES,
      position.lat + LATITUDE_MARGIN_DEGREES,
    ],
  );
  const getDistance = (site: Coordinates): number =>
    getDistanceMetres(position, site);
  const nearSites = sites.filter(
    site => getDistance(site) <= ADDRESS_RADIUS_METRES,
  );
  return minBy(nearSites, getDistance)?.address ?? null;
}

@Injectable()
export class GeocodeService {
  constructor(
    private readonly adapters: Adapters,
    private readonly database: Database,
  ) {}

  async findAddress(
    actor: UserActor,
    position: Coordinates,
  ): Promise<ReverseGeocodeResult> {
    return {
      address: await this.findCompanyAddress(actor, actor.companyId, position),
    };
  }

  /** Tries the company's sites that `actor` may read, the address table and the geocoder. */
  async findCompanyAddress(
    actor: Actor,
    companyId: string,
    position: Coordinates,
  ): Promise<string | null> {
    const storedAddress = await this.database.readAs(
      actor,
      async transaction =>
        (await findSiteAddress(transaction, companyId, position)) ??
        (await findNearestAddresses(transaction, [position]))[0],
    );
    return storedAddress ?? this.queryGeocoder(position);
  }

  private async queryGeocoder(position: Coordinates): Promise<string | null> {
    try {
      return (await this.adapters.geocoder?.findAddress(position)) ?? null;
    } catch (error) {
      logger.warn(`Reverse geocoding failed: ${String(error)}`);
      return null;
    }
  }
}
