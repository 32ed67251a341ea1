import { queryOptions } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { getApiClient, unwrapResponse } from '@/api/client';
import { PERSISTED_QUERY_META } from '@/api/queryClient';
import type { Services } from '@/platform/services';

export const BUOY_REFRESH_INTERVAL_MS = 10 * millisecondsInMinute;

export function getBuoyListQuery(services: Services) {
  return queryOptions({
    queryKey: ['buoys'],
    queryFn: async () => (await unwrapResponse(getApiClient(services).GET('/buoys'))).buoys,
    meta: PERSISTED_QUERY_META,
    staleTime: BUOY_REFRESH_INTERVAL_MS,
    refetchInterval: BUOY_REFRESH_INTERVAL_MS,
  });
}
