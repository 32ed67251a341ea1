import { wrapLongitude, type BoundingBox } from '@/geo/coordinates';

import {
  isOnScreen,
  projectVector,
  toCoordinates,
  unprojectPoint,
  type Projection,
  type Vector3,
} from './projection';

/** Even, so that the middle of each edge, where latitude peaks, is sampled. */
const SAMPLES_PER_EDGE = 32;

/** Returns the box around everything that is visible. */
export function getVisibleBounds(projection: Projection): BoundingBox {
  const outline = getVisibleOutline(projection).map(toCoordinates);
  const latitudes = outline.map(({ lat }) => lat);
  const north = isVisible(projection, [0, 1, 0]) ? 90 : Math.max(...latitudes);
  const south = isVisible(projection, [0, -1, 0]) ? -90 : Math.min(...latitudes);
  if (north === 90 || south === -90) return { west: -180, south, east: 180, north };

  const centerLon = toCoordinates(projection.up).lon;
  const halfSpan = Math.max(...outline.map(({ lon }) => wrapLongitude(lon - centerLon)));
  return {
    west: wrapLongitude(centerLon - halfSpan),
    south,
    east: wrapLongitude(centerLon + halfSpan),
    north,
  };
}

function isVisible(projection: Projection, vector: Vector3): boolean {
  const point = projectVector(projection, vector);
  return point !== null && isOnScreen(projection, point);
}

/** Samples the edges of the screen, moving samples in space inward to the horizon. */
function getVisibleOutline(projection: Projection): Vector3[] {
  const { width, height, horizonRadius } = projection;
  const unprojectOffset = (x: number, y: number) => {
    const scale = Math.min(1, (horizonRadius * (1 - 1e-9)) / Math.hypot(x, y));
    return unprojectPoint(projection, { x: width / 2 + x * scale, y: height / 2 + y * scale })!;
  };
  return Array.from({ length: SAMPLES_PER_EDGE + 1 }).flatMap((_, index) => {
    const fraction = index / SAMPLES_PER_EDGE - 0.5;
    return [
      unprojectOffset(fraction * width, -height / 2),
      unprojectOffset(fraction * width, height / 2),
      unprojectOffset(-width / 2, fraction * height),
      unprojectOffset(width / 2, fraction * height),
    ];
  });
}
