import { toDegrees, toRadians, type Coordinates } from '@/geo/coordinates';
import type { Camera } from '@/map/messages';

/** A point on the unit sphere: y points to the north pole and z to 0° N, 0° E. */
export type Vector3 = [x: number, y: number, z: number];

/** CSS pixels from the top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/**
 * MapLibre's vertical-perspective camera without pitch or bearing, in a form that shaders and
 * per-particle loops can evaluate. Lengths are CSS pixels.
 */
export interface Projection {
  width: number;
  height: number;
  globeRadius: number;
  /** The distance from the camera to the surface at the centre of the screen. */
  focalLength: number;
  /** The radius of the globe's outline on screen. */
  horizonRadius: number;
  east: Vector3;
  north: Vector3;
  up: Vector3;
}

const TILE_SIZE = 512;
export const FIELD_OF_VIEW_DEGREES = 30;

export function getGlobeRadius({ lat, zoom }: Pick<Camera, 'lat' | 'zoom'>): number {
  return (TILE_SIZE * 2 ** zoom) / (2 * Math.PI * Math.cos(toRadians(lat)));
}

export function createProjection(camera: Camera, width: number, height: number): Projection {
  const globeRadius = getGlobeRadius(camera);
  const focalLength = height / 2 / Math.tan(toRadians(FIELD_OF_VIEW_DEGREES / 2));
  const altitude = focalLength / globeRadius;
  return {
    width,
    height,
    globeRadius,
    focalLength,
    horizonRadius: focalLength / Math.sqrt(altitude * (2 + altitude)),
    east: toVector({ lat: 0, lon: camera.lon + 90 }),
    north: toVector({ lat: camera.lat + 90, lon: camera.lon }),
    up: toVector(camera),
  };
}

export function toVector({ lat, lon }: Coordinates): Vector3 {
  const cosLat = Math.cos(toRadians(lat));
  return [
    cosLat * Math.sin(toRadians(lon)),
    Math.sin(toRadians(lat)),
    cosLat * Math.cos(toRadians(lon)),
  ];
}

export function toCoordinates([x, y, z]: Vector3): Coordinates {
  return {
    lat: toDegrees(Math.atan2(y, Math.sqrt(x * x + z * z))),
    lon: toDegrees(Math.atan2(x, z)),
  };
}

const dot = (a: Vector3, b: Vector3) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** Returns null for a point behind the horizon. */
export function projectVector(projection: Projection, vector: Vector3): ScreenPoint | null {
  const { width, height, globeRadius, focalLength, east, north, up } = projection;
  const elevation = dot(vector, up);
  if (elevation < globeRadius / (globeRadius + focalLength)) return null;
  const scale = (focalLength * globeRadius) / (focalLength + globeRadius * (1 - elevation));
  return { x: width / 2 + dot(vector, east) * scale, y: height / 2 - dot(vector, north) * scale };
}

/** Returns null for a point in space. */
export function unprojectPoint(projection: Projection, point: ScreenPoint): Vector3 | null {
  const { width, height, globeRadius, focalLength, horizonRadius, east, north, up } = projection;
  const right = point.x - width / 2;
  const top = height / 2 - point.y;
  const discriminant = 1 - (right * right + top * top) / (horizonRadius * horizonRadius);
  if (discriminant < 0) return null;
  const altitude = focalLength / globeRadius;
  const depth = (altitude * (2 + altitude)) / (1 + altitude + Math.sqrt(discriminant));
  const x = (right * depth) / focalLength;
  const y = (top * depth) / focalLength;
  const z = 1 + altitude - depth;
  return [
    x * east[0] + y * north[0] + z * up[0],
    x * east[1] + y * north[1] + z * up[1],
    x * east[2] + y * north[2] + z * up[2],
  ];
}

export function isOnScreen({ width, height }: Projection, { x, y }: ScreenPoint): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}
