import {
  ADDRESS_RADIUS_METRES,
  type Coordinates,
  type EntryLocation,
  getDistanceMetres,
  SITE_RADIUS_METRES,
  type Stamp,
  toCoordinates,
} from '@spruceline/contract';

export interface SitePosition {
  lat: number | null;
  lng: number | null;
  address: string;
}

export type Fix = Omit<Stamp, 'at'>;

/** Returns null unless `fix` is known to be accurate enough for an address. */
export function toAccuratePosition({
  lat,
  lng,
  accuracy,
}: Fix): Coordinates | null {
  return (accuracy ?? Infinity) < ADDRESS_RADIUS_METRES
    ? toCoordinates(lat, lng)
    : null;
}

/** The address is the site's own within 100 m of it, and null otherwise. */
export function locateAtSite(fix: Fix, site: SitePosition): EntryLocation {
  const { lat = null, lng = null } = toCoordinates(fix.lat, fix.lng) ?? {};
  const position = toAccuratePosition(fix);
  const sitePosition = toCoordinates(site.lat, site.lng);
  if (position === null || sitePosition === null) {
    return { lat, lng, address: null, siteProximity: null };
  }
  const distance = getDistanceMetres(position, sitePosition);
  const hasSiteAddress =
    distance <= ADDRESS_RADIUS_METRES && site.address !== '';
  return {
    lat,
    lng,
    address: hasSiteAddress ? site.address : null,
    siteProximity: distance <= SITE_RADIUS_METRES ? 'at_site' : 'away',
  };
}
