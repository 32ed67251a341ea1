import type { Coordinates, Ranked } from '@/geo/coordinates';
import { findRowsWithin } from '@/geo/latitudeTable';
import { loadOnce } from '@/geo/textAsset';
import type { AssetReader } from '@/platform/assets';

import { buildPlaceSearch, type PlaceSearch } from './placeSearch';
import { parsePlaceRow, type Place, readPlaceTable, toPlace } from './placeTable';

export type { Place };

/** Growing search radii. No point on Earth is farther from a coastal place than the last one. */
export const SEARCH_RADII_METERS = [25_000, 100_000, 400_000, 1_200_000, 2_500_000, 5_000_000];

export interface PlaceIndex {
  findNearest(point: Coordinates): Promise<Ranked<Place>>;
  /** Nearest first. */
  findWithin(point: Coordinates, radiusMeters: number): Promise<Ranked<Place>[]>;
  /** Builds the search index on the first call. The search itself is synchronous. */
  loadSearch(): Promise<PlaceSearch>;
}

/** Reads the bundled place list on first use. */
export function createPlaceIndex(assets: AssetReader): PlaceIndex {
  const loadTable = loadOnce(() => readPlaceTable(assets));

  async function findWithin(point: Coordinates, radiusMeters: number): Promise<Ranked<Place>[]> {
    const { regions, rows } = await loadTable();
    return findRowsWithin(rows, point, radiusMeters).map(({ item, distanceMeters }) => ({
      item: toPlace(parsePlaceRow(item), regions),
      distanceMeters,
    }));
  }

  async function findNearest(point: Coordinates): Promise<Ranked<Place>> {
    for (const radiusMeters of SEARCH_RADII_METERS) {
      const [nearest] = await findWithin(point, radiusMeters);
      if (nearest) return nearest;
    }
    throw new RangeError('findNearest: point must have a finite latitude and longitude');
  }

  const loadSearch = loadOnce(async () => buildPlaceSearch(await loadTable()));

  return { findNearest, findWithin, loadSearch };
}
