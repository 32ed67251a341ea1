import { useQueries } from '@tanstack/react-query';
import { useSnapshot } from 'valtio';

import { getBuoyHistoryQuery } from '@/buoys/buoyQueries';
import { mapStore } from '@/map/mapStore';
import { useServices } from '@/platform/services';

import { useForecastQueries } from '../hooks/useForecastQueries';
import { useSavedSubjects } from '../savedStore';

/**
 * Keeps saved spots and buoys available offline: an observed query is refreshed on launch, foreground
 * and reconnect, and its file is never evicted. Requests wait until the map has drawn its waves.
 */
export function SavedDataRefresher() {
  const services = useServices();
  const subjects = useSavedSubjects();
  const { isStartUpComplete } = useSnapshot(mapStore);
  useForecastQueries(subjects, isStartUpComplete);
  useQueries({
    queries: subjects
      .filter((subject) => subject.kind === 'buoy')
      .map(({ id }) => ({
        ...getBuoyHistoryQuery(services, id),
        enabled: isStartUpComplete,
        refetchInterval: false as const,
      })),
  });
  return null;
}
