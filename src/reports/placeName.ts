import { queryOptions, skipToken } from '@tanstack/react-query';

import { roundCoordinates, type Coordinates } from '@/geo/coordinates';
import { getGeography } from '@/places/geography';
import { findSpotName } from '@/places/spotName';
import type { Services } from '@/platform/services';

/** The town or sea at a blurred area. Rounding lets the reports from one beach share a lookup. */
export function getPlaceNameQuery(services: Services, cell: Coordinates | null) {
  const point = cell && roundCoordinates(cell, 2);
  const { placeIndex, coastline } = getGeography(services);
  return queryOptions({
    queryKey: ['reportPlaceName', point],
    queryFn: point
      ? async () => (await findSpotName(placeIndex, coastline, point)).name
      : skipToken,
    staleTime: Infinity,
  });
}
