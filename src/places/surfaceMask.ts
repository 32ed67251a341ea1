import type { Coordinates } from '@/geo/coordinates';
import { applyOffset, type Offset } from '@/geo/offset';

import { Surface } from './basemapTiles';

/** A square raster of `Surface` codes, north row first, whose middle cell lies on `center`. */
export interface SurfaceMask {
  center: Coordinates;
  cellMeters: number;
  radiusCells: number;
  width: number;
  cells: Uint8Array;
}

/** `position` is relative to the mask's centre and must lie within its radius. */
export function getSurface(mask: SurfaceMask, position: Offset): number | undefined {
  const column = mask.radiusCells + Math.round(position.east / mask.cellMeters);
  const row = mask.radiusCells - Math.round(position.north / mask.cellMeters);
  return mask.cells[row * mask.width + column];
}

export function isWater(mask: SurfaceMask, position: Offset): boolean {
  return getSurface(mask, position) !== Surface.land;
}

/** Returns the `directions` in which a ray from `start` meets no land within `rangeMeters`. */
export function findOpenDirections(
  mask: SurfaceMask,
  start: Offset,
  directions: readonly Offset[],
  rangeMeters: number,
): Offset[] {
  const { cells, cellMeters, radiusCells, width } = mask;
  // The half cell makes the truncation below round to the nearest cell.
  const startColumn = radiusCells + start.east / cellMeters + 0.5;
  const startRow = radiusCells - start.north / cellMeters + 0.5;
  const stepCount = rangeMeters / cellMeters;
  return directions.filter(({ east, north }) => {
    for (let step = 1; step <= stepCount; step++) {
      const index = ((startRow - north * step) | 0) * width + ((startColumn + east * step) | 0);
      if (cells[index] === Surface.land) return false;
    }
    return true;
  });
}

/** Returns the matching cell nearest to the mask's centre, or null if none is within its radius. */
export function findNearestCell(
  mask: SurfaceMask,
  isMatch: (surface: number) => boolean,
): Coordinates | null {
  const { cells, cellMeters, radiusCells, width } = mask;
  let nearest: Offset | null = null;
  let minSquaredDistance = radiusCells * radiusCells + 1;
  for (let index = 0; index < cells.length; index++) {
    if (!isMatch(cells[index] ?? Surface.sea)) continue;
    const east = (index % width) - radiusCells;
    const north = radiusCells - Math.floor(index / width);
    if (east * east + north * north < minSquaredDistance) {
      minSquaredDistance = east * east + north * north;
      nearest = { east: east * cellMeters, north: north * cellMeters };
    }
  }
  return nearest && applyOffset(mask.center, nearest);
}
