import { type Coordinates, roundCoordinates } from '@/geo/coordinates';
import { applyOffset, createDirections, moveAlong, type Offset, ZERO_OFFSET } from '@/geo/offset';

import { Surface, type TileLoader } from './basemapTiles';
import { isLand, renderSurfaceMask } from './renderSurfaceMask';
import { findOpenDirections, getSurface, isWater, type SurfaceMask } from './surfaceMask';

/** The short, fine search serves seaside towns; the long one serves the rest. */
const SEARCHES = [
  { rangeMeters: 7_000, cellMeters: 60 },
  { rangeMeters: 30_000, cellMeters: 120 },
];
const SEARCH_DIRECTIONS = createDirections(48);
const TEST_DIRECTIONS = createDirections(16);
const SHORE_OFFSET_METERS = 360;
const CLEARANCE_METERS = 200;
const EXPOSURE_RANGE_METERS = 8_000;
/** Water counts as fully open when this many of the test directions are free of land. */
const OPEN_DIRECTION_COUNT = 5;

/** How much farther away a point may be and still win over one with this drawback. */
const PENALTY_METERS = { enclosed: 5_000, narrow: 2_000, lake: 30_000 };

interface Candidate {
  point: Coordinates;
  costMeters: number;
}

/**
 * Returns the water that a town's visitors would go to, rounded to 3 decimals: a few hundred metres
 * out, on the open sea if that is not much farther. Null when there is no water within 30 km.
 */
export async function findWaterPoint(
  loadTile: TileLoader,
  town: Coordinates,
): Promise<Coordinates | null> {
  let best: Candidate | null = null;
  for (const { rangeMeters, cellMeters } of SEARCHES) {
    const radiusMeters = rangeMeters + EXPOSURE_RANGE_METERS;
    const mask = await renderSurfaceMask(loadTile, town, radiusMeters, cellMeters);
    for (const { position, distanceMeters } of findNearshorePositions(mask, rangeMeters)) {
      if (best && distanceMeters >= best.costMeters) break;
      const costMeters = distanceMeters + getPenaltyMeters(mask, position);
      if (best && costMeters >= best.costMeters) continue;
      const point = roundCoordinates(applyOffset(town, position), 3);
      if (!(await isLand(loadTile, point))) best = { point, costMeters };
    }
    if (best && best.costMeters <= rangeMeters) break;
  }
  return best?.point ?? null;
}

/** Walks rays from the mask's centre and returns a position off each shore, nearest first. */
function findNearshorePositions(mask: SurfaceMask, rangeMeters: number) {
  const offsetSteps = SHORE_OFFSET_METERS / mask.cellMeters;
  const positions: { position: Offset; distanceMeters: number }[] = [];
  for (const direction of SEARCH_DIRECTIONS) {
    let waterSteps = 0;
    for (let distanceMeters = 0; distanceMeters <= rangeMeters; distanceMeters += mask.cellMeters) {
      const position = moveAlong(ZERO_OFFSET, direction, distanceMeters);
      waterSteps = isWater(mask, position) ? waterSteps + 1 : 0;
      if (waterSteps === offsetSteps) positions.push({ position, distanceMeters });
    }
  }
  return positions.sort((first, second) => first.distanceMeters - second.distanceMeters);
}

function getPenaltyMeters(mask: SurfaceMask, position: Offset): number {
  const countOpenDirections = (rangeMeters: number) =>
    findOpenDirections(mask, position, TEST_DIRECTIONS, rangeMeters).length;
  const openness = Math.min(1, countOpenDirections(EXPOSURE_RANGE_METERS) / OPEN_DIRECTION_COUNT);
  const isNarrow = countOpenDirections(CLEARANCE_METERS) < TEST_DIRECTIONS.length;
  const isLake = getSurface(mask, position) === Surface.lake;
  return (
    (1 - openness) * PENALTY_METERS.enclosed +
    (isNarrow ? PENALTY_METERS.narrow : 0) +
    (isLake ? PENALTY_METERS.lake : 0)
  );
}
