export interface Coordinates {
  lat: number;
  lon: number;
}

/** Degrees. `west` is greater than `east` when the box crosses the antimeridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

const EARTH_RADIUS_METERS = 6_371_008.8;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Returns the equivalent longitude in [-180, 180). */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : wrapBearing(lon + 180) - 180;
}

/** Returns the equivalent bearing in [0, 360). */
export function wrapBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

export function roundCoordinates({ lat, lon }: Coordinates, decimalCount: number): Coordinates {
  return { lat: Number(lat.toFixed(decimalCount)), lon: Number(lon.toFixed(decimalCount)) };
}

/** Returns the nearest point of a grid whose lines are `stepDegrees` apart. */
export function snapCoordinates({ lat, lon }: Coordinates, stepDegrees: number): Coordinates {
  const snap = (degrees: number) => Math.round(degrees / stepDegrees) * stepDegrees;
  return { lat: snap(lat), lon: wrapLongitude(snap(lon)) };
}

/** Great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial great-circle bearing, in degrees clockwise from true north. */
export function getBearing(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return wrapBearing(toDegrees(Math.atan2(east, north)));
}

export interface Ranked<Item> {
  item: Item;
  distanceMeters: number;
}

/** Returns the items with their distance from `origin`, nearest first. */
export function rankByDistance<Item extends Coordinates>(
  origin: Coordinates,
  items: readonly Item[],
): Ranked<Item>[] {
  return items
    .map((item) => ({ item, distanceMeters: getDistanceMeters(origin, item) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_METERS);

/** Returns the smaller angle between two bearings, in [0, 180]. */
export function getAngleBetween(firstBearing: number, secondBearing: number): number {
  return Math.abs(wrapLongitude(firstBearing - secondBearing));
}
