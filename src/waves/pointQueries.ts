import { queryOptions } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { getApiClient, toQueryCoordinates, unwrapResponse } from '@/api/client';
import { hasProblemCode } from '@/api/errors';
import { PERSISTED_QUERY_META } from '@/api/queryClient';
import type { GridCell } from '@/api/types';
import type { Coordinates } from '@/geo/coordinates';
import type { Services } from '@/platform/services';

import { getStepLifetimeMs } from './modelTime';

function convertNoCoverageToNull(error: unknown): null {
  if (hasProblemCode(error, 'no_coverage')) return null;
  throw error;
}

/**
 * The model's current values at a point, or null where it has no coverage.
 * Not persisted, because callers ask for points near the user.
 */
export function getCellQuery(services: Services, point: Coordinates) {
  const query = toQueryCoordinates(point);
  return queryOptions({
    queryKey: ['cell', query.lat, query.lon],
    queryFn: (): Promise<GridCell | null> =>
      unwrapResponse(getApiClient(services).GET('/cell', { params: { query } })).catch(
        convertNoCoverageToNull,
      ),
    staleTime: ({ state }) =>
      state.data
        ? getStepLifetimeMs(state.data.validTime, state.dataUpdatedAt)
        : millisecondsInHour,
  });
}

/** The model's steps at a point from the current hour on, or null where it has no coverage. */
export function getForecastQuery(services: Services, point: Coordinates) {
  const query = toQueryCoordinates(point);
  return queryOptions({
    queryKey: ['forecast', query.lat, query.lon],
    queryFn: (): Promise<GridCell[] | null> =>
      unwrapResponse(getApiClient(services).GET('/forecast', { params: { query } })).then(
        (forecast) => forecast.steps,
        convertNoCoverageToNull,
      ),
    meta: PERSISTED_QUERY_META,
    staleTime: millisecondsInHour / 2,
  });
}
