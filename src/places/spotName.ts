import type { Coordinates, Ranked } from '@/geo/coordinates';

import type { Coastline } from './coastline';
import type { Place, PlaceIndex } from './placeIndex';

export const MAX_PLACE_DISTANCE_METERS = 25_000;

type SpotName =
  { kind: 'place'; name: string; distanceMeters: number } | { kind: 'sea'; name: string };

/**
 * Names a point after a place within 25 km, else after its sea. Inland and on unnamed lakes, it
 * uses the nearest place at any distance.
 */
export async function findSpotName(
  placeIndex: PlaceIndex,
  coastline: Coastline,
  point: Coordinates,
): Promise<SpotName> {
  const [nearbyPlace] = await placeIndex.findWithin(point, MAX_PLACE_DISTANCE_METERS);
  if (nearbyPlace) return toPlaceName(nearbyPlace);
  const seaName = await coastline.findSeaName(point);
  if (seaName) return { kind: 'sea', name: seaName };
  return toPlaceName(await placeIndex.findNearest(point));
}

function toPlaceName({ item, distanceMeters }: Ranked<Place>): SpotName {
  return { kind: 'place', name: item.name, distanceMeters };
}
