import {
  type Coordinates,
  getDistanceMeters,
  type Ranked,
  rankByDistance,
  snapCoordinates,
} from '@/geo/coordinates';

import type { Coastline } from './coastline';
import { type PlaceIndex, SEARCH_RADII_METERS } from './placeIndex';
import { findSpotName } from './spotName';

const WATER_COUNT = 5;
const MIN_SPACING_METERS = 5_000;
/** Towns farther inland lead to the same water as their seaside neighbours. */
const MAX_COAST_DISTANCE_METERS = 3_000;
/** About 2 km. A water's position reaches the server and Recent, so it must not give away the fix. */
const ORIGIN_STEP_DEGREES = 0.02;

/** A point in the water, with the name of its town, island or sea. */
export interface Water extends Coordinates {
  name: string;
}

/**
 * Returns 5 waters with different names that are at least 5 km apart, nearest first: the sea
 * beside `origin` when it is within 30 km, and the waters off the nearest seaside places.
 */
export async function findNearestWaters(
  placeIndex: PlaceIndex,
  coastline: Coastline,
  origin: Coordinates,
): Promise<Ranked<Water>[]> {
  const waters: Water[] = [];
  const isListed = (name: string) => waters.some((water) => water.name === name);
  const isCovered = (point: Coordinates) =>
    waters.some((water) => getDistanceMeters(water, point) < MIN_SPACING_METERS);

  async function addWater(point: Coordinates | null): Promise<void> {
    if (!point || isCovered(point)) return;
    // The open sea may lie off another town, whose name Spot Detail will show.
    const { name } = await findSpotName(placeIndex, coastline, point);
    if (!isListed(name)) waters.push({ ...point, name });
  }

  await addWater(await findLocalSea(coastline, origin));
  let visitedCount = 0;
  for (const radiusMeters of SEARCH_RADII_METERS) {
    const places = await placeIndex.findWithin(origin, radiusMeters);
    for (const { item: place } of places.slice(visitedCount)) {
      if (place.coastDistanceMeters > MAX_COAST_DISTANCE_METERS) continue;
      if (isListed(place.name) || isCovered(place)) continue;
      await addWater(await coastline.findWaterPoint(place));
      if (waters.length === WATER_COUNT) return rankByDistance(origin, waters);
    }
    visitedCount = places.length;
  }
  return rankByDistance(origin, waters);
}

async function findLocalSea(
  coastline: Coastline,
  origin: Coordinates,
): Promise<Coordinates | null> {
  const point = await coastline.findWaterPoint(snapCoordinates(origin, ORIGIN_STEP_DEGREES));
  return point && (await coastline.isSea(point)) ? point : null;
}
