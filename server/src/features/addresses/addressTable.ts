import {
  ADDRESS_RADIUS_METRES,
  type Coordinates,
  getDistanceMetres,
} from '@spruceline/contract';
import { uniqBy } from 'es-toolkit';
import type { Connection } from '../../db/Transaction';

export interface AddressPoint extends Coordinates {
  address: string;
}

const SELECT_NEAREST_ADDRESSES = `
  SELECT lat, lng, address FROM unnest((SELECT $1::point[])) WITH ORDINALITY AS probe (position, index)
  CROSS JOIN LATERAL (SELECT * FROM addresses ORDER BY mercator_point <-> position LIMIT 1) nearest
  ORDER BY index`;

const INSERT_ADDRESSES = `
  INSERT INTO addresses (lat, lng, mercator_point, address)
  SELECT * FROM unnest($1::float8[], $2::float8[], $3::point[], $4::text[])
  ON CONFLICT (lat, lng) DO UPDATE SET address = excluded.address WHERE addresses.address <> excluded.address`;

function toMercatorPoint({ lat, lng }: Coordinates): string {
  const radiansPerDegree = Math.PI / 180;
  const y = Math.asinh(Math.tan(lat * radiansPerDegree)) / radiansPerDegree;
  return `(${lng},${y})`;
}

/** Resolves to one result for each position: null where no address is within 100 m. */
export async function findNearestAddresses(
  connection: Connection,
  positions: readonly Coordinates[],
): Promise<(string | null)[]> {
  const rows = await connection.queryPrepared<AddressPoint>(
    SELECT_NEAREST_ADDRESSES,
    [positions.map(toMercatorPoint)],
  );
  return positions.map((position, index) => {
    const row = rows[index];
    return row && getDistanceMetres(position, row) <= ADDRESS_RADIUS_METRES
      ? row.address
      : null;
  });
}

/** A position has one address: the one saved last. */
export async function saveAddresses(
  connection: Connection,
  points: readonly AddressPoint[],
): Promise<void> {
  const rows = uniqBy(points.toReversed(), ({ lat, lng }) => `${lat},${lng}`);
  await connection.queryPrepared(INSERT_ADDRESSES, [
    rows.map(row => row.lat),
    rows.map(row => row.lng),
    rows.map(toMercatorPoint),
    rows.map(row => row.address),
  ]);
}
