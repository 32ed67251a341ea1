import { unprojectPoint, type Projection } from '../globe/projection';
import type { ModelFields } from '../textures/field';
import {
  MAX_TRAIL_COUNT,
  moveVector,
  NUMBERS_PER_POINT,
  NUMBERS_PER_TRAIL,
  sampleFlow,
  writePoint,
  type Trails,
} from './trails';

const GRID_SPACING = 36;
const MIN_LENGTH = 11;
const MAX_LENGTH = 28;
/** Pixels for each m/s. */
const LENGTH_SCALE = 0.9;
const HEAD_LENGTH = 6;

const PROFILE: Trails['profile'] = {
  halfWidths: [0, 2.8, 0.7, 0.7, 0.7, 0.7, 0.7],
  opacities: [0.9, 0.9, 0.9, 0.9, 0.9, 0.9, 0.9],
};

/** Returns a staggered grid of arrows that point downwind and lengthen with the wind's speed. */
export function createArrows(fields: ModelFields, projection: Projection): Trails {
  const columnCount = Math.ceil(projection.width / GRID_SPACING);
  const count = Math.min(
    MAX_TRAIL_COUNT,
    columnCount * Math.ceil(projection.height / GRID_SPACING),
  );
  const points = new Float32Array(count * NUMBERS_PER_TRAIL);

  for (let index = 0; index < count; index++) {
    const row = Math.floor(index / columnCount);
    const center = unprojectPoint(projection, {
      x: ((index % columnCount) + (row % 2 ? 0.75 : 0.25)) * GRID_SPACING,
      y: (row + 0.5) * GRID_SPACING,
    });
    if (!center) continue;
    const { speed, direction, coverage } = sampleFlow(fields, center);
    const length = Math.min(MAX_LENGTH, MIN_LENGTH + speed * LENGTH_SCALE);
    const headAndShaftOffsets = [0, HEAD_LENGTH, HEAD_LENGTH, ...Array<number>(5).fill(length)];
    headAndShaftOffsets.forEach((pixelsFromTip, pointIndex) => {
      const position = moveVector(center, direction, length / 2 - pixelsFromTip, projection);
      const offset = index * NUMBERS_PER_TRAIL + pointIndex * NUMBERS_PER_POINT;
      writePoint(points, offset, position, coverage);
    });
  }
  return { points, globeRadius: projection.globeRadius, profile: PROFILE };
}
