import haversineDistance from 'haversine-distance';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A fix must be more accurate than this, and an address at most this far. */
export const ADDRESS_RADIUS_METRES = 100;

/** Customers see an entry's address only within this distance of the site. */
export const SITE_RADIUS_METRES = 250;

export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  return haversineDistance(from, to);
}

export function toCoordinates(
  lat: number | null | undefined,
  lng: number | null | undefined,
): Coordinates | null {
  return typeof lat === 'number' && typeof lng === 'number'
    ? { lat, lng }
    : null;
}

/** Six decimals resolve about 0.1 m. */
export function formatPosition({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
