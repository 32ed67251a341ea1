import { wrapBearing, wrapLongitude, type BoundingBox, type Coordinates } from '@/geo/coordinates';

/** Each divides 180, so that the grid continues across the antimeridian. */
const GRID_STEPS_DEGREES = [1, 2, 5, 10];
const MAX_GRID_STEP_DEGREES = 30;

function getWidthDegrees({ west, east }: BoundingBox): number {
  return west <= east ? east - west : east - west + 360;
}

/**
 * Rounds `bounds` outward to whole degrees, so that a request does not locate the user. The grid
 * grows with the box, so that most small pans give the same result at any zoom.
 */
export function toRequestBox(bounds: BoundingBox): BoundingBox {
  const widthDegrees = getWidthDegrees(bounds);
  const step =
    GRID_STEPS_DEGREES.find((degrees) => degrees >= widthDegrees / 2) ?? MAX_GRID_STEP_DEGREES;
  const roundDown = (degrees: number) => Math.floor(degrees / step) * step;
  const roundUp = (degrees: number) => Math.ceil(degrees / step) * step;

  const south = Math.max(-90, roundDown(bounds.south));
  const north = Math.min(90, roundUp(bounds.north));
  const west = roundDown(bounds.west);
  const east = roundUp(bounds.west + widthDegrees);
  if (east - west >= 360) return { west: -180, south, east: 180, north };
  return { west: wrapLongitude(west), south, east: east > 180 ? east - 360 : east, north };
}

export function containsPoint(box: BoundingBox, { lat, lon }: Coordinates): boolean {
  return (
    lat >= box.south && lat <= box.north && wrapBearing(lon - box.west) <= getWidthDegrees(box)
  );
}
