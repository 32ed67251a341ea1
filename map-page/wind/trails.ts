import { toCoordinates, type Projection, type Vector3 } from '../globe/projection';
import { COVERAGE_FADE, sampleField, type ModelFields } from '../textures/field';

export const POINTS_PER_TRAIL = 8;
/** A position on the unit sphere and an opacity. */
export const NUMBERS_PER_POINT = 4;
export const NUMBERS_PER_TRAIL = POINTS_PER_TRAIL * NUMBERS_PER_POINT;
/** One texture row holds one trail. */
export const MAX_TRAIL_COUNT = 4096;

/** Lines on the globe for `TrailRenderer` to draw, each with its head first. */
export interface Trails {
  points: Float32Array;
  /** The globe radius, in pixels, at which the trails have their intended length. */
  globeRadius: number;
  /** Half the line width, in pixels, and the opacity at each point but the last. */
  profile: { halfWidths: number[]; opacities: number[] };
}

export interface Flow {
  /** m/s. */
  speed: number;
  /** The unit tangent along which the air moves; zero in a calm. */
  direction: Vector3;
  /** 1 where the wave layer is opaque, 0 where it has no data. */
  coverage: number;
}

// Reused, since sampleFlow runs for every particle in every step.
const windSample = new Float64Array(3);
const heightSample = new Float64Array(2);

export function sampleFlow({ wind, height }: ModelFields, position: Vector3): Flow {
  const point = toCoordinates(position);
  sampleField(wind, point, windSample);
  sampleField(height, point, heightSample);
  const eastward = windSample[0]!;
  const northward = windSample[1]!;
  const speed = Math.sqrt(eastward * eastward + northward * northward);

  const [x, y, z] = position;
  const cosLatSquared = x * x + z * z;
  const scale = 1 / (speed * Math.sqrt(cosLatSquared) || 1);
  const { startGap, endGap } = COVERAGE_FADE;
  const coverage = (endGap - heightSample[1]!) / (endGap - startGap);
  return {
    speed,
    direction: [
      (eastward * z - northward * y * x) * scale,
      northward * cosLatSquared * scale,
      (-eastward * x - northward * y * z) * scale,
    ],
    coverage: Math.max(0, Math.min(1, coverage)),
  };
}

/** Moves along the surface by `pixels`, as measured at the centre of the screen. */
export function moveVector(
  position: Vector3,
  direction: Vector3,
  pixels: number,
  { globeRadius }: Projection,
): Vector3 {
  const angle = pixels / globeRadius;
  const x = position[0] + direction[0] * angle;
  const y = position[1] + direction[1] * angle;
  const z = position[2] + direction[2] * angle;
  const length = Math.sqrt(x * x + y * y + z * z);
  return [x / length, y / length, z / length];
}

export function writePoint(
  points: Float32Array,
  offset: number,
  position: Vector3,
  opacity: number,
): void {
  points[offset] = position[0];
  points[offset + 1] = position[1];
  points[offset + 2] = position[2];
  points[offset + 3] = opacity;
}
