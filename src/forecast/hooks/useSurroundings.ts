import { useQuery } from '@tanstack/react-query';

import type { Coordinates } from '@/geo/coordinates';
import { getGeography } from '@/places/geography';
import { getTimeZone } from '@/places/timeZone';
import { useServices } from '@/platform/services';
import { useTides, type Tides } from '@/tides/hooks/useTides';

/** What the phone knows about a point on the water without the server. */
export interface Surroundings {
  point: Coordinates;
  timeZone: string;
  /** The bearing out to sea; null far from a shore and where it is ambiguous. */
  shoreFacing: number | null;
  tides: Tides | null;
  isLoading: boolean;
}

export function useSurroundings(point: Coordinates, isWater: boolean): Surroundings {
  const { coastline } = getGeography(useServices());
  const { data: tides = null, isPending: areTidesPending } = useTides(point, isWater);
  const { data: shoreFacing = null, isPending: isFacingPending } = useQuery({
    queryKey: ['shoreFacing', point.lat, point.lon],
    queryFn: () => coastline.findShoreFacing(point),
    staleTime: Infinity,
    enabled: isWater,
  });

  return {
    point,
    timeZone: getTimeZone(point),
    shoreFacing,
    tides,
    isLoading: areTidesPending || isFacingPending,
  };
}
