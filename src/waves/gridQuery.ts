import { queryOptions, type QueryState } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { getApiClient, unwrapResponse } from '@/api/client';
import { PERSISTED_QUERY_META } from '@/api/queryClient';
import type { Grid } from '@/api/types';
import type { Services } from '@/platform/services';

import { getLayerQuery } from './layerQuery';
import { getStepLifetimeMs } from './modelTime';

const RETRY_INTERVAL_MS = millisecondsInMinute / 4;

/** The step at `time`, or the current one when `time` is null. */
export function getGridQuery(services: Services, time: string | null) {
  return queryOptions({
    queryKey: ['grid', time ?? 'current'],
    queryFn: async ({ client }) => {
      const grid = await unwrapResponse(
        getApiClient(services).GET('/grid', { params: { query: { time: time ?? undefined } } }),
      );
      // A grid replaces the cached one only once its textures are on the phone too.
      await client.fetchQuery(getLayerQuery(services, grid));
      return grid;
    },
    meta: PERSISTED_QUERY_META,
    staleTime: ({ state }) => (time === null ? getLifetimeMs(state) : millisecondsInHour),
    refetchInterval: ({ state }) => time === null && getRefetchDelayMs(state),
  });
}

function getLifetimeMs({ data, dataUpdatedAt }: QueryState<Grid>): number {
  return data ? getStepLifetimeMs(data.validTime, dataUpdatedAt) : 0;
}

function getRefetchDelayMs(state: QueryState<Grid>): number {
  return Math.max(RETRY_INTERVAL_MS, state.dataUpdatedAt + getLifetimeMs(state) - Date.now());
}
