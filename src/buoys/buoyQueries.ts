import { queryOptions } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { getApiClient, unwrapResponse } from '@/api/client';
import { PERSISTED_QUERY_META } from '@/api/queryClient';
import type { Services } from '@/platform/services';

export const HISTORY_HOUR_COUNT = 72;

const BUOY_REFRESH_INTERVAL_MS = 10 * millisecondsInMinute;
const HISTORY_STALE_TIME_MS = millisecondsInMinute;

export function getBuoyListQuery(services: Services) {
  return queryOptions({
    queryKey: ['buoys'],
    queryFn: async () => (await unwrapResponse(getApiClient(services).GET('/buoys'))).buoys,
    meta: PERSISTED_QUERY_META,
    staleTime: BUOY_REFRESH_INTERVAL_MS,
    refetchInterval: BUOY_REFRESH_INTERVAL_MS,
  });
}

export function getBuoyHistoryQuery(services: Services, id: string) {
  const params = { path: { id }, query: { hours: HISTORY_HOUR_COUNT } };
  return queryOptions({
    queryKey: ['buoyHistory', id],
    queryFn: () => unwrapResponse(getApiClient(services).GET('/buoys/{id}/obs', { params })),
    meta: PERSISTED_QUERY_META,
    staleTime: HISTORY_STALE_TIME_MS,
    refetchInterval: BUOY_REFRESH_INTERVAL_MS,
  });
}
