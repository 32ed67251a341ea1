import { sort } from 'd3-array';

import { type Coordinates, getDistanceMeters } from '@/geo/coordinates';
import { Surface, type TileLoader } from '@/places/basemapTiles';
import { renderSurfaceMask } from '@/places/renderSurfaceMask';
import { findNearestCell } from '@/places/surfaceMask';

import { readTowns, type Town } from './geonames';

const SEARCH_RADII_METERS = [3_500, 25_000];
const CELLS_PER_RADIUS = 40;

export interface CoastalTown extends Town {
  coastKm: number;
}

/** The basemap has harbours, lagoons and the Great Lakes as sea. */
export async function findCoastDistanceMeters(
  loadTile: TileLoader,
  point: Coordinates,
): Promise<number | null> {
  for (const radius of SEARCH_RADII_METERS) {
    const mask = await renderSurfaceMask(loadTile, point, radius, radius / CELLS_PER_RADIUS);
    const sea = findNearestCell(mask, (surface) => surface === Surface.sea);
    if (sea) return getDistanceMeters(point, sea);
  }
  return null;
}

/** Returns the towns within 25 km of the sea, in an order that keeps neighbours' tiles cached. */
export async function findCoastalTowns(loadTile: TileLoader): Promise<CoastalTown[]> {
  const coastalTowns: CoastalTown[] = [];
  const towns = sort(
    readTowns(),
    (town) => Math.floor(town.lat),
    (town) => town.lon,
  );
  for (const [index, town] of towns.entries()) {
    if (index % 20_000 === 0) console.log(`Measuring town ${index} of ${towns.length}`);
    const distanceMeters = await findCoastDistanceMeters(loadTile, town);
    if (distanceMeters === null) continue;
    coastalTowns.push({ ...town, coastKm: Math.round(distanceMeters / 1000) });
  }
  return coastalTowns;
}
