import type { Buoy } from '@/api/types';
import { rankByDistance, type Coordinates, type Ranked } from '@/geo/coordinates';

export const MAX_BUOY_DISTANCE_METERS = 500_000;

/** Farther away, a buoy's temperature and the model's error there say little about the spot. */
const MAX_LOCAL_DISTANCE_METERS = 100_000;

function rankWithin(buoys: readonly Buoy[], point: Coordinates, radiusMeters: number) {
  return rankByDistance(point, buoys).filter(
    ({ distanceMeters }) => distanceMeters <= radiusMeters,
  );
}

/** Returns the nearest buoy within 500 km that is not stale, else the nearest stale one. */
export function findNearestBuoy(
  buoys: readonly Buoy[],
  point: Coordinates,
): Ranked<Buoy> | undefined {
  const candidates = rankWithin(buoys, point, MAX_BUOY_DISTANCE_METERS);
  return candidates.find(({ item }) => !item.isStale) ?? candidates[0];
}

interface LocalReading {
  buoy: Buoy;
  distanceMeters: number;
  value: number;
}

/** Returns the first non-null `getValue` among the buoys within 100 km that are not stale. */
export function findLocalReading(
  buoys: readonly Buoy[],
  point: Coordinates,
  getValue: (buoy: Buoy) => number | null,
): LocalReading | null {
  for (const { item, distanceMeters } of rankWithin(buoys, point, MAX_LOCAL_DISTANCE_METERS)) {
    const value = item.isStale ? null : getValue(item);
    if (value !== null) return { buoy: item, distanceMeters, value };
  }
  return null;
}
