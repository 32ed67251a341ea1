import { useQueries } from '@tanstack/react-query';
import { useSnapshot } from 'valtio';

import { getBuoyHistoryQuery } from '@/buoys/buoyQueries';
import { mapStore } from '@/map/mapStore';
import { useServices } from '@/platform/services';

import { useForecastQueries } from '../hooks/useForecastQueries';
import { useSavedSubjects } from '../savedStore';

/** An observed query is refreshed on launch, foreground and reconnect, and written to its file. */
function SavedDataObserver() {
  const services = useServices();
  const subjects = useSavedSubjects();
  useForecastQueries(subjects);
  useQueries({
    queries: subjects
      .filter((subject) => subject.kind === 'buoy')
      .map(({ id }) => ({ ...getBuoyHistoryQuery(services, id), refetchInterval: false as const })),
  });
  return null;
}

/** Keeps saved spots and buoys available offline. It starts after the map has drawn its waves. */
export function SavedDataRefresher() {
  return useSnapshot(mapStore).hasDrawnWaves && <SavedDataObserver />;
}
