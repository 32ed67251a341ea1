import lookUpTimeZone from '@photostructure/tz-lookup';
import { getTimezoneOffset } from 'date-fns-tz';

import { type Coordinates, wrapLongitude } from '@/geo/coordinates';
import { applyOffset, createDirections, moveAlong, ZERO_OFFSET } from '@/geo/offset';

const PROBE_DISTANCES_METERS = [0, 10_000, 25_000, 50_000, 75_000, 100_000];
const PROBE_DIRECTIONS = createDirections(16);
const DEGREES_PER_HOUR = 15;

/**
 * Returns the time zone of `point`. Within about 100 km of land that is the land's IANA zone, since
 * boats there keep the time of their harbour; farther out it is the nautical one, such as "-09:00".
 */
export function getTimeZone(point: Coordinates): string {
  for (const distanceMeters of PROBE_DISTANCES_METERS) {
    for (const direction of PROBE_DIRECTIONS) {
      const zone = getZoneAt(applyOffset(point, moveAlong(ZERO_OFFSET, direction, distanceMeters)));
      if (!zone.startsWith('Etc/') && isKnownToPhone(zone)) return zone;
    }
  }
  return getNauticalZone(point.lon);
}

/** Hermes uses the system's zone database, which on an old phone lacks the newest names. */
function isKnownToPhone(zone: string): boolean {
  return !Number.isNaN(getTimezoneOffset(zone));
}

/** An offset instead of a name, because some versions of Hermes on iOS reject "Etc/GMT+9". */
function getNauticalZone(lon: number): string {
  const hours = Math.round(wrapLongitude(lon) / DEGREES_PER_HOUR);
  return `${hours < 0 ? '-' : '+'}${String(Math.abs(hours)).padStart(2, '0')}:00`;
}

function getZoneAt({ lat, lon }: Coordinates): string {
  return lookUpTimeZone(Math.max(-90, Math.min(90, lat)), wrapLongitude(lon));
}
