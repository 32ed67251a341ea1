import { type Coordinates, getDistanceMeters } from '@/geo/coordinates';
import type { AssetReader } from '@/platform/assets';

import { createTileLoader, Surface } from './basemapTiles';
import { findNearestShore } from './nearestShore';
import { findSurface, isLand } from './renderSurfaceMask';
import { createSeaNameFinder } from './seaNames';
import { findShoreFacing } from './shoreFacing';
import { findWaterPoint } from './waterPoint';

const MAX_SHORE_DISTANCE_METERS = 32_000;

/** Answers from the polygons that the map draws, so results match the picture and work offline. */
export interface Coastline {
  /** Lakes and estuaries are water. */
  isLand(point: Coordinates): Promise<boolean>;
  /** Harbours, lagoons and the Great Lakes are sea; other lakes are not. */
  isSea(point: Coordinates): Promise<boolean>;
  /** Distance to the nearest shore, from land or from water. Null beyond 32 km. */
  findShoreDistanceMeters(point: Coordinates): Promise<number | null>;
  /** A point a few hundred metres off a town, open sea preferred. Null beyond 30 km from water. */
  findWaterPoint(town: Coordinates): Promise<Coordinates | null>;
  /** The bearing out to sea. Null for islets, headland tips, channels and beyond 5 km of a shore. */
  findShoreFacing(point: Coordinates): Promise<number | null>;
  /** The English name of the ocean, sea, bay or large lake. Null inland and on unnamed water. */
  findSeaName(point: Coordinates): Promise<string | null>;
}

export function createCoastline(assets: AssetReader): Coastline {
  const loadTile = createTileLoader(assets);
  return {
    isLand: (point) => isLand(loadTile, point),
    isSea: async (point) => (await findSurface(loadTile, point)) === Surface.sea,
    async findShoreDistanceMeters(point) {
      const shore = await findNearestShore(loadTile, point, MAX_SHORE_DISTANCE_METERS);
      return shore && getDistanceMeters(point, shore);
    },
    findWaterPoint: (town) => findWaterPoint(loadTile, town),
    findShoreFacing: (point) => findShoreFacing(loadTile, point),
    findSeaName: createSeaNameFinder(assets),
  };
}
