import { snapCoordinates } from '@/geo/coordinates';

import type { Camera } from './messages';

/** Shows about 100 km of coast. */
export const COASTAL_ZOOM = 8;

const GLOBE_ZOOM = 1.8;
const COARSE_STEP_DEGREES = 0.25;

/** Snaps to 0.25° and zoom 8 or less, so that a stored or shared camera cannot locate the user. */
export function coarsenCamera({ lat, lon, zoom }: Camera): Camera {
  return {
    ...snapCoordinates({ lat, lon }, COARSE_STEP_DEGREES),
    zoom: Math.min(zoom, COASTAL_ZOOM),
  };
}

/** The ocean beside the phone's time zone, which needs no location permission. */
export function getFirstLaunchCamera(utcOffsetHours: number): Camera {
  if (utcOffsetHours <= -7) return { lat: 30, lon: -145, zoom: GLOBE_ZOOM };
  if (utcOffsetHours <= -2) return { lat: 24, lon: -62, zoom: GLOBE_ZOOM };
  if (utcOffsetHours <= 2) return { lat: 36, lon: -24, zoom: GLOBE_ZOOM };
  if (utcOffsetHours <= 8) return { lat: -8, lon: 88, zoom: GLOBE_ZOOM };
  return { lat: -8, lon: 158, zoom: GLOBE_ZOOM };
}
