import { roundCoordinates, type Coordinates } from '@/geo/coordinates';

/** About 10 m: enough to keep a tap beside the shore in the water. */
const SPOT_DECIMAL_COUNT = 4;

/**
 * Pass a tapped or named point, never the user's fix. `name` is a town's or saved spot's own title.
 * Its key is always present, so that `setParams` clears the previous spot's name.
 */
export function getSpotHref(point: Coordinates, name?: string) {
  const { lat, lon } = roundCoordinates(point, SPOT_DECIMAL_COUNT);
  return { pathname: '/spot', params: { lat: String(lat), lon: String(lon), name } } as const;
}

export function getBuoyHref(id: string) {
  return { pathname: '/buoy/[id]', params: { id } } as const;
}

export function getReportHref(id: string) {
  return { pathname: '/report/[id]', params: { id } } as const;
}

export type DetailHref = ReturnType<typeof getSpotHref | typeof getBuoyHref | typeof getReportHref>;
