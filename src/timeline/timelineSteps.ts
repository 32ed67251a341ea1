import { millisecondsInHour } from 'date-fns/constants';

import type { Grid } from '@/api/types';

/** The forecast turns 3-hourly after two days; playing at that pace throughout keeps one speed. */
const PLAYBACK_STEP_MS = 3 * millisecondsInHour;

/** The valid times on the timeline: the current step first, then the forecast. */
export function getTimelineTimes({ availableTimes, validTime }: Grid): string[] {
  return availableTimes.filter((time) => Date.parse(time) >= Date.parse(validTime));
}

/** The times that playback shows after `time`, in order. */
export function getPlaybackTimes(times: readonly string[], time: string): string[] {
  return times.filter(
    (candidate) =>
      Date.parse(candidate) > Date.parse(time) && Date.parse(candidate) % PLAYBACK_STEP_MS === 0,
  );
}
