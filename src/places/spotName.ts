import { greatest } from 'd3-array';

import type { Coordinates, Ranked } from '@/geo/coordinates';

import type { Coastline } from './coastline';
import type { Place, PlaceIndex } from './placeIndex';

export const MAX_PLACE_DISTANCE_METERS = 25_000;

/** A town replaces the nearest place when it is at most this much farther and this much larger. */
const MAX_DISTANCE_RATIO = 1.3;
const MIN_POPULATION_RATIO = 5;

type SpotName =
  { kind: 'place'; name: string; distanceMeters: number } | { kind: 'sea'; name: string };

/**
 * Names a point after a town, small island or cape within 25 km, else after its sea. Inland and on
 * unnamed lakes, it uses the nearest place at any distance.
 */
export async function findSpotName(
  placeIndex: PlaceIndex,
  coastline: Coastline,
  point: Coordinates,
): Promise<SpotName> {
  const nearbyPlace = selectBestKnownPlace(
    await placeIndex.findWithin(point, MAX_PLACE_DISTANCE_METERS),
  );
  if (nearbyPlace) return toPlaceName(nearbyPlace);
  const seaName = await coastline.findSeaName(point);
  if (seaName) return { kind: 'sea', name: seaName };
  return toPlaceName(await placeIndex.findNearest(point));
}

/** `places` is sorted by distance. People know a spot by its town, not by a suburb beside it. */
function selectBestKnownPlace(places: Ranked<Place>[]): Ranked<Place> | undefined {
  const [nearest] = places;
  if (!nearest) return undefined;
  const largerTowns = places.filter(
    ({ item, distanceMeters }) =>
      distanceMeters <= MAX_DISTANCE_RATIO * nearest.distanceMeters &&
      item.population > MIN_POPULATION_RATIO * nearest.item.population,
  );
  return greatest(largerTowns, ({ item }) => item.population) ?? nearest;
}

function toPlaceName({ item, distanceMeters }: Ranked<Place>): SpotName {
  return { kind: 'place', name: item.name, distanceMeters };
}
