import {
  type Coordinates,
  getDistanceMeters,
  type Ranked,
  rankByDistance,
} from '@/geo/coordinates';

import type { Coastline } from './coastline';
import { type Place, type PlaceIndex, SEARCH_RADII_METERS } from './placeIndex';

const WATER_COUNT = 5;
const MIN_SPACING_METERS = 5_000;
/** Towns farther inland lead to the same water as their seaside neighbours. */
const MAX_COAST_DISTANCE_METERS = 3_000;

/** The water off a coastal place. The coordinates are in the water. */
export interface Water extends Coordinates {
  place: Place;
}

/** Returns the waters off the 5 nearest seaside places that are at least 5 km apart, nearest first. */
export async function findNearestWaters(
  placeIndex: PlaceIndex,
  coastline: Coastline,
  origin: Coordinates,
): Promise<Ranked<Water>[]> {
  const waters: Water[] = [];
  let visitedCount = 0;
  for (const radiusMeters of SEARCH_RADII_METERS) {
    const places = await placeIndex.findWithin(origin, radiusMeters);
    for (const { item: town } of places.slice(visitedCount)) {
      if (town.coastDistanceMeters > MAX_COAST_DISTANCE_METERS) continue;
      if (waters.some((water) => areTooClose(water.place, town))) continue;
      const point = await coastline.findWaterPoint(town);
      if (!point || waters.some((water) => areTooClose(water, point))) continue;
      // The open sea may lie off another town, whose name Spot Detail will show.
      const { item: place } = await placeIndex.findNearest(point);
      if (waters.some((water) => areTooClose(water.place, place))) continue;
      waters.push({ ...point, place });
      if (waters.length === WATER_COUNT) return rankByDistance(origin, waters);
    }
    visitedCount = places.length;
  }
  return rankByDistance(origin, waters);
}

function areTooClose(first: Coordinates, second: Coordinates): boolean {
  return getDistanceMeters(first, second) < MIN_SPACING_METERS;
}
