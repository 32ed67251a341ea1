import { type Coordinates, METERS_PER_DEGREE, toRadians, wrapLongitude } from './coordinates';

/** A displacement in metres. */
export interface Offset {
  east: number;
  north: number;
}

/** Treats the Earth as flat around `origin`, so it suits offsets of tens of kilometres at most. */
export function applyOffset(origin: Coordinates, { east, north }: Offset): Coordinates {
  return {
    lat: origin.lat + north / METERS_PER_DEGREE,
    lon: wrapLongitude(origin.lon + east / (METERS_PER_DEGREE * Math.cos(toRadians(origin.lat)))),
  };
}

export const ZERO_OFFSET: Offset = { east: 0, north: 0 };

/** Returns `count` unit vectors spread evenly around the compass. */
export function createDirections(count: number): Offset[] {
  return Array.from({ length: count }, (_, index) => {
    const bearing = toRadians((360 * index) / count);
    return { east: Math.sin(bearing), north: Math.cos(bearing) };
  });
}

export function moveAlong(start: Offset, direction: Offset, meters: number): Offset {
  return {
    east: start.east + direction.east * meters,
    north: start.north + direction.north * meters,
  };
}
