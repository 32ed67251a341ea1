import { useQuery } from '@tanstack/react-query';

import type { GridCell } from '@/api/types';
import { useUpcomingSteps } from '@/forecast/hooks/useUpcomingSteps';
import { useCachedDataMessage } from '@/format/useCachedDataMessage';
import type { Coordinates } from '@/geo/coordinates';
import { getGeography } from '@/places/geography';
import { useServices } from '@/platform/services';
import { getForecastQuery } from '@/waves/pointQueries';

export interface SpotForecast {
  /** 'unavailable': the request failed with nothing cached, or every step is in the past. */
  status: 'loading' | 'land' | 'noCoverage' | 'unavailable' | 'ready';
  isWater: boolean;
  /** From the current step on. */
  steps: GridCell[];
  cachedDataMessage: string | null;
  retry(): void;
}

const RETRY_INTERVAL_MS = 30_000;
const REFRESH_INTERVAL_MS = 30 * 60_000;

/** Decides land on the phone, and requests the forecast only for water. */
export function useSpotForecast(point: Coordinates, now: Date): SpotForecast {
  const services = useServices();
  const { data: isLand, isPending: isLandPending } = useQuery({
    queryKey: ['isLand', point.lat, point.lon],
    queryFn: () => getGeography(services).coastline.isLand(point),
    staleTime: Infinity,
  });
  const isWater = !isLandPending && !isLand;

  const { data, isPending, isFetching, dataUpdatedAt, errorUpdatedAt, refetch } = useQuery({
    ...getForecastQuery(services, point),
    enabled: isWater,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS),
  });
  const cachedDataMessage = useCachedDataMessage({ dataUpdatedAt, errorUpdatedAt });
  const steps = useUpcomingSteps(isWater ? data : null, now);

  function getStatus(): SpotForecast['status'] {
    if (isLand) return 'land';
    if (!isWater) return 'loading';
    if (steps.length > 0) return 'ready';
    if (data === null) return 'noCoverage';
    // After a failure, what the sheet shows instead stays in place while the request is repeated.
    const isFirstAttempt = (isPending || isFetching) && errorUpdatedAt === 0;
    return isFirstAttempt ? 'loading' : 'unavailable';
  }

  return { status: getStatus(), isWater, steps, cachedDataMessage, retry: () => void refetch() };
}
