import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { Buoy, BuoyObservation } from '@/api/types';
import { useNow } from '@/format/useNow';
import { useServices } from '@/platform/services';

import { getBuoyHistoryQuery } from '../buoyQueries';
import { appendIfNewer, findLatestObservation } from '../latestObservation';
import { updateStaleness } from '../staleness';
import { useBuoys } from './useBuoys';

function applyObservation(buoy: Buoy, observation: BuoyObservation | null, now: Date): Buoy {
  if (!observation) return buoy;
  const changes =
    observation.time === buoy.lastObsTime
      ? {}
      : { lastObsTime: observation.time, isStale: false, modelHs: null };
  return updateStaleness({ ...buoy, ...changes, latestObservation: observation }, now);
}

/**
 * A buoy and its history, by upper-case `id`. The list and the history refresh at different times,
 * so both results are derived from the same rows and cannot disagree.
 */
export function useBuoyDetail(id: string) {
  const now = useNow();
  const isFocused = useIsFocused();
  const listQuery = useBuoys();
  const listedBuoy = listQuery.data?.find((candidate) => candidate.id === id);
  // React Query itself suspends the refetch interval in the background.
  const historyQuery = useQuery({
    ...getBuoyHistoryQuery(useServices(), id),
    enabled: isFocused && listedBuoy !== undefined,
  });

  const history =
    listedBuoy &&
    historyQuery.data &&
    appendIfNewer(historyQuery.data, listedBuoy.latestObservation);
  const observation = history ? findLatestObservation(history.observations) : null;
  const buoy = listedBuoy && applyObservation(listedBuoy, observation, now);

  // The map's marker and the share card read the list.
  const isListOutdated = buoy?.lastObsTime !== listedBuoy?.lastObsTime;
  const { refetch: refetchList } = listQuery;
  useEffect(() => {
    if (isListOutdated) void refetchList();
  }, [isListOutdated, buoy?.lastObsTime, refetchList]);

  return { buoy, history, listQuery, historyQuery };
}
