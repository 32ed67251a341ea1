import lookUpTimeZone from '@photostructure/tz-lookup';

import { type Coordinates, wrapLongitude } from '@/geo/coordinates';
import { applyOffset, createDirections, moveAlong, ZERO_OFFSET } from '@/geo/offset';

const PROBE_DISTANCES_METERS = [0, 10_000, 25_000, 50_000, 75_000, 100_000];
const PROBE_DIRECTIONS = createDirections(16);

/**
 * Returns the IANA time zone of `point`. Within about 100 km of land that is the land's zone, since
 * boats there keep the time of their harbour; farther out it is the nautical one, such as Etc/GMT+9.
 */
export function getTimeZone(point: Coordinates): string {
  for (const distanceMeters of PROBE_DISTANCES_METERS) {
    for (const direction of PROBE_DIRECTIONS) {
      const zone = getZoneAt(applyOffset(point, moveAlong(ZERO_OFFSET, direction, distanceMeters)));
      if (!zone.startsWith('Etc/')) return zone;
    }
  }
  return getZoneAt(point);
}

function getZoneAt({ lat, lon }: Coordinates): string {
  return lookUpTimeZone(Math.max(-90, Math.min(90, lat)), wrapLongitude(lon));
}
