import { bisector, sort } from 'd3-array';

import { type Coordinates, getDistanceMeters, METERS_PER_DEGREE } from '@/geo/coordinates';

import type { CoastalTown } from './coastalTowns';

export type NearbyTownFinder = (point: Coordinates, radiusMeters: number) => CoastalTown[];

const latitudeBisector = bisector((town: CoastalTown) => town.lat);

export function createNearbyTownFinder(towns: CoastalTown[]): NearbyTownFinder {
  const sortedTowns = sort(towns, (town) => town.lat);
  return (point, radiusMeters) =>
    sortedTowns
      .slice(
        latitudeBisector.left(sortedTowns, point.lat - radiusMeters / METERS_PER_DEGREE),
        latitudeBisector.right(sortedTowns, point.lat + radiusMeters / METERS_PER_DEGREE),
      )
      .filter((town) => getDistanceMeters(point, town) <= radiusMeters);
}
