import type { Coordinates } from '@/geo/coordinates';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const MAX_NAME_LENGTH = 80;

export interface SpotParams {
  point: Coordinates;
  name?: string;
}

function parseDegrees(value: unknown, maxDegrees: number): number | null {
  if (typeof value !== 'string' || !DECIMAL_PATTERN.test(value.trim())) return null;
  return Math.abs(Number(value)) <= maxDegrees ? Number(value) : null;
}

/** Validates route parameters, which a deep link can supply. Null when `lat` or `lon` is invalid. */
export function parseSpotParams(params: Record<string, unknown>): SpotParams | null {
  const lat = parseDegrees(params.lat, 90);
  const lon = parseDegrees(params.lon, 180);
  if (lat === null || lon === null) return null;
  const name = typeof params.name === 'string' ? params.name.trim().slice(0, MAX_NAME_LENGTH) : '';
  return { point: { lat, lon }, name: name || undefined };
}
