import type { Coordinates } from '@/geo/coordinates';
import { ZERO_OFFSET } from '@/geo/offset';

import { Surface, type TileLoader } from './basemapTiles';
import { renderSurfaceMask } from './renderSurfaceMask';
import { findNearestCell, isWater } from './surfaceMask';

const FINEST_RADIUS_METERS = 500;
const CELLS_PER_RADIUS = 32;

/**
 * Returns the nearest point of the shore, from land or from water, or null if there is none within
 * `maxDistanceMeters`. It can miss an islet or creek narrower than an eighth of its distance.
 */
export async function findNearestShore(
  loadTile: TileLoader,
  point: Coordinates,
  maxDistanceMeters: number,
): Promise<Coordinates | null> {
  for (let radius = FINEST_RADIUS_METERS; ; radius *= 4) {
    const radiusMeters = Math.min(radius, maxDistanceMeters);
    const cellMeters = radiusMeters / CELLS_PER_RADIUS;
    const mask = await renderSurfaceMask(loadTile, point, radiusMeters, cellMeters);
    const startsInWater = isWater(mask, ZERO_OFFSET);
    const shore = findNearestCell(mask, (surface) => (surface === Surface.land) === startsInWater);
    if (shore && radiusMeters <= FINEST_RADIUS_METERS) return shore;
    // A coarse cell lies up to its own size beyond the shore, so search again around it.
    if (shore) return (await findNearestShore(loadTile, shore, 2 * cellMeters)) ?? shore;
    if (radiusMeters === maxDistanceMeters) return null;
  }
}
