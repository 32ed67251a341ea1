import { useQuery } from '@tanstack/react-query';

import type { Coordinates } from '@/geo/coordinates';
import { useServices } from '@/platform/services';

import { getPlaceNameQuery } from '../placeName';

/** Undefined while the bundled data loads. */
export function usePlaceName(cell: Coordinates | null): string | undefined {
  return useQuery(getPlaceNameQuery(useServices(), cell)).data;
}
