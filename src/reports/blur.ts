import { getRandomValues } from 'expo-crypto';

import { roundCoordinates, wrapLongitude, type Coordinates } from '@/geo/coordinates';

/** Shows a blurred area at its true size, with the coast around it. */
export const BLOB_ZOOM = 10.5;

const MAX_JITTER_DEGREES = 0.005;

function generateJitter(): number {
  const [value = 0] = getRandomValues(new Uint32Array(1));
  return (value / 2 ** 31 - 1) * MAX_JITTER_DEGREES;
}

/** Snaps `fix` to 0.01° and moves it at random, as the server does for a published report. */
export function blurFix(fix: Coordinates): Coordinates {
  const cell = roundCoordinates(fix, 2);
  const lat = Math.max(-90, Math.min(90, cell.lat + generateJitter()));
  return roundCoordinates({ lat, lon: wrapLongitude(cell.lon + generateJitter()) }, 6);
}
