import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSnapshot } from 'valtio';

import { useIsForeground } from '@/api/connectivity';
import { mapStore, setForecastTime } from '@/map/mapStore';
import { useServices } from '@/platform/services';
import { coverageStore } from '@/ui/presentation';
import { getGridQuery } from '@/waves/gridQuery';
import type { WaveLayerState } from '@/waves/hooks/useWaveLayer';

import { getPlaybackTimes } from '../timelineSteps';

const STEP_DURATION_MS = 400;
const PREFETCH_STEP_COUNT = 3;

/** Selection and playback over `times`, whose first element is the current hour. */
export function useTimeline(times: readonly string[], { isSettled, error }: WaveLayerState) {
  const services = useServices();
  const queryClient = useQueryClient();
  const { forecastTime } = useSnapshot(mapStore);
  const isForeground = useIsForeground();
  const isCovered = useSnapshot(coverageStore).fraction > 0;
  const [isPlaying, setIsPlaying] = useState(false);

  const selectedTime = forecastTime ?? times[0] ?? '';

  const [nextTime] = getPlaybackTimes(times, selectedTime);
  if (isPlaying && (!nextTime || error || isCovered || !isForeground)) setIsPlaying(false);

  // Playback waits for each step, so a slow connection slows it and never skips an hour.
  useEffect(() => {
    if (!isPlaying || !isSettled || !nextTime) return;
    const timer = setTimeout(() => setForecastTime(nextTime), STEP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, isSettled, nextTime]);

  useEffect(() => {
    if (!isSettled) return;
    for (const time of getPlaybackTimes(times, selectedTime).slice(0, PREFETCH_STEP_COUNT)) {
      void queryClient.prefetchQuery(getGridQuery(services, time));
    }
  }, [isSettled, times, selectedTime, queryClient, services]);

  // The chosen hour can become the current one, or pass, while the app is open.
  const isSelectionPast = forecastTime !== null && times.indexOf(forecastTime) <= 0;
  useEffect(() => {
    if (isSelectionPast) setForecastTime(null);
  }, [isSelectionPast]);

  return {
    selectedTime,
    isPlaying,
    selectTime(time: string | null) {
      setIsPlaying(false);
      setForecastTime(time === times[0] ? null : time);
    },
    togglePlayback() {
      if (!nextTime) setForecastTime(null);
      setIsPlaying(!isPlaying);
    },
  };
}
