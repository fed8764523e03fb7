import {
  ADDRESS_RADIUS_METRES,
  type Coordinates,
  getDistanceMetres,
} from '@spruceline/contract';
import * as z from 'zod';
import { formatAddress } from '../features/addresses/formatAddress';
import type { Settings } from '../settings';
import type { Geocoder } from './Adapters';

const REQUEST_TIMEOUT_MS = 4000;

const placeSchema = z.object({
  lat: z.coerce.number(),
  lon: z.coerce.number(),
  address: z.record(z.string(), z.string()),
});

// Nominatim reports "nothing found" with status 200.
const responseSchema = z.union([placeSchema, z.object({ error: z.string() })]);

/** The nearest place can be several hundred metres away, or a whole district. */
function toStreetAddress(
  { lat, lon, address }: z.infer<typeof placeSchema>,
  position: Coordinates,
): string | null {
  const distance = getDistanceMetres(position, { lat, lng: lon });
  if (address.road === undefined || distance > ADDRESS_RADIUS_METRES) {
    return null;
  }
  const parts = {
    street: address.road,
    number: address.house_number,
    postcode: address.postcode,
    city: address.city ?? address.town ?? address.village,
  };
  return formatAddress(parts, address.country_code ?? '');
}

/** Returns undefined when the settings name no Nominatim server. */
export function createNominatimGeocoder({
  nominatimUrl,
}: Pick<Settings, 'nominatimUrl'>): Geocoder | undefined {
  if (nominatimUrl === undefined) {
    return undefined;
  }
  const endpoint = `${nominatimUrl.replace(/\/$/, '')}/reverse`;
  return {
    async findAddress(position) {
      const query = new URLSearchParams({
        lat: String(position.lat),
        lon: String(position.lng),
        format: 'jsonv2',
        layer: 'address',
      });
      const response = await fetch(`${endpoint}?${query}`, {
        headers: { 'user-agent': 'Spruceline' },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) {
        throw new Error(`Nominatim answered with status ${response.status}`);
      }
      const result = responseSchema.parse(await response.json());
      return 'error' in result ? null : toStreetAddress(result, position);
    },
  };
}
