import type { Coordinates } from '@/geo/coordinates';

/** Returns the same `count` points on every run, spread over all longitudes and 80 S to 80 N. */
export function createSeededPoints(count: number): Coordinates[] {
  let state = 20_261_108;
  // The Park-Miller generator.
  const getRandom = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  return Array.from({ length: count }, () => ({
    lat: getRandom() * 160 - 80,
    lon: getRandom() * 360 - 180,
  }));
}
