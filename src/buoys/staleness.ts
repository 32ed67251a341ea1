import { millisecondsInHour } from 'date-fns/constants';

import type { Buoy } from '@/api/types';

export const STALE_AFTER_MS = 3 * millisecondsInHour;

/** The server's `isStale` is as old as its response, so the phone's clock is checked too. */
export function updateStaleness(buoy: Buoy, now: Date): Buoy {
  const isTooOld = now.getTime() - Date.parse(buoy.lastObsTime) > STALE_AFTER_MS;
  return isTooOld ? { ...buoy, isStale: true } : buoy;
}
