import { bisector } from 'd3-array';

import { type Coordinates, getDistanceMeters, METERS_PER_DEGREE, type Ranked } from './coordinates';

const latitudeBisector = bisector((row: string) => parseFloat(row));

/**
 * Returns the rows within `radiusMeters` of `origin`, nearest first. `rows` are tab-separated, start
 * with latitude and longitude, and are sorted by latitude, so only one band of them is parsed.
 */
export function findRowsWithin(
  rows: readonly string[],
  origin: Coordinates,
  radiusMeters: number,
): Ranked<string>[] {
  const radiusDegrees = radiusMeters / METERS_PER_DEGREE;
  const band = rows.slice(
    latitudeBisector.left(rows, origin.lat - radiusDegrees),
    latitudeBisector.right(rows, origin.lat + radiusDegrees),
  );
  const matches: Ranked<string>[] = [];
  for (const row of band) {
    const [lat, lon] = row.split('\t', 2);
    const distanceMeters = getDistanceMeters(origin, { lat: Number(lat), lon: Number(lon) });
    if (distanceMeters <= radiusMeters) matches.push({ item: row, distanceMeters });
  }
  return matches.sort((first, second) => first.distanceMeters - second.distanceMeters);
}
