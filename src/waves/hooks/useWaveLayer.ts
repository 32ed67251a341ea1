import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useSnapshot } from 'valtio';

import { mapStore } from '@/map/mapStore';
import { useServices } from '@/platform/services';

import { getGridQuery } from '../gridQuery';
import { getLayerQuery, removeCachedTextures, type WaveLayer } from '../layerQuery';

/** The step on the map: the timeline's hour, else the current one. */
export function useWaveLayer() {
  const services = useServices();
  const queryClient = useQueryClient();
  const { forecastTime } = useSnapshot(mapStore);
  const currentGridQuery = useQuery(getGridQuery(services, null));

  // A fast scrub passes dozens of hours; only the newest is requested once a download has ended.
  const [requestedTime, setRequestedTime] = useState(forecastTime);
  const gridQuery = useQuery(getGridQuery(services, requestedTime));
  const canRequest = !gridQuery.isLoading || forecastTime === null;
  if (requestedTime !== forecastTime && canRequest) setRequestedTime(forecastTime);

  const grid = gridQuery.data;
  const layerQuery = useQuery(getLayerQuery(services, grid));

  // The last layer stays on the map while the next one loads or when it fails.
  const [layer, setLayer] = useState<WaveLayer | null>(null);
  if (layerQuery.data && layerQuery.data !== layer) setLayer(layerQuery.data);

  // A query without data clears its error during each new attempt, which would make the banner blink.
  const [currentGridError, setCurrentGridError] = useState<Error | null>(null);
  if (currentGridQuery.error && currentGridQuery.error !== currentGridError) {
    setCurrentGridError(currentGridQuery.error);
  }
  const gridError = requestedTime === null ? currentGridError : gridQuery.error;

  /** Downloads the textures again, after the page failed to decode the cached ones. */
  async function reloadTextures() {
    if (grid) await removeCachedTextures(services, grid);
    await layerQuery.refetch();
  }

  return {
    layer,
    currentGridQuery,
    /** Why the requested step is not on the map. */
    error: layerQuery.error ?? (grid ? null : gridError),
    isSettled: requestedTime === forecastTime && layerQuery.isSuccess,
    retry: () =>
      void queryClient.refetchQueries({
        predicate: (query) => query.state.error !== null,
        type: 'active',
      }),
    reloadTextures,
  };
}

export type WaveLayerState = ReturnType<typeof useWaveLayer>;
