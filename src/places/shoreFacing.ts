import { mean } from 'd3-array';

import { type Coordinates, toDegrees, wrapBearing } from '@/geo/coordinates';
import { createDirections, moveAlong, type Offset, ZERO_OFFSET } from '@/geo/offset';

import type { TileLoader } from './basemapTiles';
import { findNearestShore } from './nearestShore';
import { renderSurfaceMask } from './renderSurfaceMask';
import { findOpenDirections, isWater } from './surfaceMask';

const MAX_SHORE_DISTANCE_METERS = 5_000;
const VIEWPOINT_DISTANCE_METERS = 120;
const VIEW_RANGE_METERS = 2_500;
const CELL_METERS = 25;
const DIRECTIONS = createDirections(72);

/** A straight shore is open over half the compass; a creek over less, a headland or islet over more. */
const MIN_OPEN_FRACTION = 0.14;
const MAX_OPEN_FRACTION = 0.66;
/** Length of the mean open direction: 0.64 on a straight shore, near 0 in a channel. */
const MIN_MEAN_LENGTH = 0.42;

/**
 * Returns the bearing from the shore nearest to `point` out to sea: the mean of the directions in
 * which open water is visible from just off that shore. Null when there is no single such bearing.
 */
export async function findShoreFacing(
  loadTile: TileLoader,
  point: Coordinates,
): Promise<number | null> {
  const shore = await findNearestShore(loadTile, point, MAX_SHORE_DISTANCE_METERS);
  if (!shore) return null;
  const radiusMeters = VIEWPOINT_DISTANCE_METERS + VIEW_RANGE_METERS;
  const mask = await renderSurfaceMask(loadTile, shore, radiusMeters, CELL_METERS);

  const seaward = getMeanVector(
    DIRECTIONS.filter((direction) =>
      isWater(mask, moveAlong(ZERO_OFFSET, direction, VIEWPOINT_DISTANCE_METERS)),
    ),
  );
  if (getLength(seaward) === 0) return null;
  const viewpoint = moveAlong(ZERO_OFFSET, seaward, VIEWPOINT_DISTANCE_METERS / getLength(seaward));

  const openDirections = findOpenDirections(mask, viewpoint, DIRECTIONS, VIEW_RANGE_METERS);
  const openFraction = openDirections.length / DIRECTIONS.length;
  const facing = getMeanVector(openDirections);
  const isAmbiguous =
    openFraction < MIN_OPEN_FRACTION ||
    openFraction > MAX_OPEN_FRACTION ||
    getLength(facing) < MIN_MEAN_LENGTH;
  return isAmbiguous ? null : wrapBearing(toDegrees(Math.atan2(facing.east, facing.north)));
}

function getMeanVector(vectors: readonly Offset[]): Offset {
  return {
    east: mean(vectors, (vector) => vector.east) ?? 0,
    north: mean(vectors, (vector) => vector.north) ?? 0,
  };
}

function getLength({ east, north }: Offset): number {
  return Math.hypot(east, north);
}
