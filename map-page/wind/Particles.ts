import {
  isOnScreen,
  projectVector,
  unprojectPoint,
  type Projection,
  type ScreenPoint,
  type Vector3,
} from '../globe/projection';
import type { ModelFields } from '../textures/field';
import {
  MAX_TRAIL_COUNT,
  moveVector,
  NUMBERS_PER_POINT,
  NUMBERS_PER_TRAIL,
  POINTS_PER_TRAIL,
  sampleFlow,
  writePoint,
  type Trails,
} from './trails';

/** The simulation runs in fixed steps, and the renderer interpolates between them. */
export const STEP_DURATION_MS = 125;

const SQUARE_PIXELS_PER_PARTICLE = 178;
const MIN_LIFETIME_STEPS = 18;
const MAX_LIFETIME_STEPS = 36;
const FADE_STEPS = 4;
/** Pixels per second for each m/s. */
const SPEED_SCALE = 2.5;
/** Keeps light air visible as a short, slow trail. In pixels per second. */
const BASE_SPEED = 11;
/** On a small globe a storm spans few pixels, and trails at full length would blur its shape. */
const FULL_SPEED_GLOBE_RADIUS = 900;

const PROFILE: Trails['profile'] = {
  halfWidths: [0.6, 0.7, 0.62, 0.54, 0.45, 0.35, 0.25],
  opacities: [0.85, 0.76, 0.6, 0.44, 0.29, 0.14, 0],
};

export function getParticleCount({ width, height }: Projection): number {
  return Math.min(MAX_TRAIL_COUNT, Math.round((width * height) / SQUARE_PIXELS_PER_PARTICLE));
}

/** Particles that drift with the wind. Positions are geographic, so trails move with the map. */
export class Particles implements Trails {
  readonly profile = PROFILE;
  readonly count: number;
  readonly points: Float32Array;
  globeRadius: number;
  private readonly ages: Uint8Array;
  private readonly lifetimes: Uint8Array;

  /** Starts with trails at full length and with mixed ages. */
  constructor(fields: ModelFields, projection: Projection) {
    this.count = getParticleCount(projection);
    this.points = new Float32Array(this.count * NUMBERS_PER_TRAIL);
    this.ages = new Uint8Array(this.count);
    this.lifetimes = new Uint8Array(this.count);
    this.globeRadius = projection.globeRadius;
    for (let index = 0; index < this.count; index++) {
      this.spawnParticle(index, projection, getRandomPoint(projection));
      this.lifetimes[index] = POINTS_PER_TRAIL + Math.random() * MAX_LIFETIME_STEPS;
    }
    for (let step = 0; step < POINTS_PER_TRAIL; step++) this.advanceStep(fields, projection);
  }

  advanceStep(fields: ModelFields, projection: Projection): void {
    const { points, ages, lifetimes } = this;
    const zoomRatio = projection.globeRadius / this.globeRadius;
    if (zoomRatio !== 1) this.scaleTrails(1 / zoomRatio);
    this.globeRadius = projection.globeRadius;
    const sizeFactor = Math.min(1, (projection.globeRadius / FULL_SPEED_GLOBE_RADIUS) ** 0.4);
    const stepSeconds = (sizeFactor * STEP_DURATION_MS) / 1000;

    // Every point moves back one slot. Each head receives the previous tail and is rewritten below.
    points.copyWithin(NUMBERS_PER_POINT, 0);
    for (let index = 0; index < this.count; index++) {
      const offset = index * NUMBERS_PER_TRAIL;
      const previous = offset + NUMBERS_PER_POINT;
      const position: Vector3 = [points[previous]!, points[previous + 1]!, points[previous + 2]!];
      const screenPoint = projectVector(projection, position);
      const age = ++ages[index]!;
      // Zooming out packs the particles together, so the surplus is spread over the screen again.
      const isSurplus = zoomRatio < 1 && Math.random() > zoomRatio * zoomRatio;

      if (age > lifetimes[index]! || isSurplus) {
        this.spawnParticle(index, projection, getRandomPoint(projection));
      } else if (!screenPoint) {
        writePoint(points, offset, position, 0);
      } else if (!isOnScreen(projection, screenPoint)) {
        // Re-entering at the opposite edge fills the area that a pan uncovers.
        this.spawnParticle(index, projection, wrapPoint(projection, screenPoint));
      } else {
        const { speed, direction, coverage } = sampleFlow(fields, position);
        const pixels = (BASE_SPEED + speed * SPEED_SCALE) * stepSeconds;
        const fade = Math.min(1, age / FADE_STEPS, (lifetimes[index]! - age) / FADE_STEPS);
        const opacity = fade * coverage * Math.min(1, 0.65 + speed / 30);
        writePoint(points, offset, moveVector(position, direction, pixels, projection), opacity);
      }
    }
  }

  /** A particle in space waits behind the globe, which keeps the density on the globe constant. */
  private spawnParticle(index: number, projection: Projection, point: ScreenPoint): void {
    const { up } = projection;
    const position = unprojectPoint(projection, point) ?? [-up[0], -up[1], -up[2]];
    for (let offset = 0; offset < NUMBERS_PER_TRAIL; offset += NUMBERS_PER_POINT) {
      writePoint(this.points, index * NUMBERS_PER_TRAIL + offset, position, 0);
    }
    this.ages[index] = 0;
    this.lifetimes[index] =
      MIN_LIFETIME_STEPS + Math.random() * (MAX_LIFETIME_STEPS - MIN_LIFETIME_STEPS);
  }

  /** Scales each trail about its head, which keeps its length on screen through a zoom. */
  private scaleTrails(scale: number): void {
    const { points } = this;
    for (let head = 0; head < points.length; head += NUMBERS_PER_TRAIL) {
      for (let offset = head; offset < head + NUMBERS_PER_TRAIL; offset += NUMBERS_PER_POINT) {
        for (let axis = 0; axis < 3; axis++) {
          const origin = points[head + axis]!;
          points[offset + axis] = origin + (points[offset + axis]! - origin) * scale;
        }
      }
    }
  }
}

function getRandomPoint({ width, height }: Projection): ScreenPoint {
  return { x: Math.random() * width, y: Math.random() * height };
}

function wrapPoint({ width, height }: Projection, { x, y }: ScreenPoint): ScreenPoint {
  return { x: x - Math.floor(x / width) * width, y: y - Math.floor(y / height) * height };
}
