import {
  createProjection,
  projectVector,
  type Projection,
  type Vector3,
} from '../../map-page/globe/projection';
import { createArrows } from '../../map-page/wind/arrows';
import { Particles } from '../../map-page/wind/Particles';
import { NUMBERS_PER_POINT, NUMBERS_PER_TRAIL, type Trails } from '../../map-page/wind/trails';
import { createFields, createHeightField } from './fields';

const sea = createHeightField(() => 2);
const westerly = createFields(sea, [10, 0]);
const createView = (zoom: number, lon = 0) => createProjection({ lat: 0, lon, zoom }, 390, 844);
const view = createView(7);

/** Returns each visible trail's head and its screen offset from the point `pointIndex`. */
function readTrails({ points }: Trails, projection: Projection, pointIndex = 1) {
  const project = (offset: number) =>
    projectVector(projection, [...points.subarray(offset, offset + 3)] as Vector3)!;
  return Array.from({ length: points.length / NUMBERS_PER_TRAIL }, (_, i) => i * NUMBERS_PER_TRAIL)
    .filter((offset) => points[offset + 3]! > 0)
    .map((offset) => {
      const head = project(offset);
      const point = project(offset + pointIndex * NUMBERS_PER_POINT);
      return { head, right: head.x - point.x, up: point.y - head.y };
    });
}

const getLongestOffset = (...parameters: Parameters<typeof readTrails>) =>
  Math.max(...readTrails(...parameters).map(({ right, up }) => Math.hypot(right, up)));

function advanceSteps(particles: Particles, projection: Projection, stepCount: number): void {
  for (let step = 0; step < stepCount; step++) particles.advanceStep(westerly, projection);
}

describe('Particles', () => {
  test('move downwind', () => {
    const [trail] = readTrails(new Particles(createFields(sea, [-6, 8]), view), view);

    expect(Math.atan2(trail!.up, trail!.right)).toBeCloseTo(Math.atan2(8, -6), 1);
  });

  test('move faster in stronger wind', () => {
    const gale = new Particles(createFields(sea, [20, 0]), view);
    const breeze = new Particles(createFields(sea, [5, 0]), view);

    expect(getLongestOffset(gale, view)).toBeGreaterThan(2 * getLongestOffset(breeze, view));
  });

  test('are invisible where the wave layer has no data', () => {
    const ice = createHeightField(() => null);

    expect(readTrails(new Particles(createFields(ice, [10, 0]), view), view)).toEqual([]);
  });

  test('keep their trail length on screen through a zoom', () => {
    const particles = new Particles(westerly, view);
    const expected = getLongestOffset(particles, view, 7);

    advanceSteps(particles, createView(9), 1);

    expect(getLongestOffset(particles, createView(9), 7)).toBeCloseTo(expected, 0);
  });

  test('fill the area that a pan uncovers', () => {
    const particles = new Particles(westerly, view);
    const pannedView = createView(7, 1.07);

    advanceSteps(particles, pannedView, 2);

    const uncovered = readTrails(particles, pannedView).filter(({ head }) => head.x > 195);
    expect(uncovered.length).toBeGreaterThan(0.35 * particles.count);
  });

  test('fill the area that zooming out uncovers', () => {
    const particles = new Particles(westerly, view);

    advanceSteps(particles, createView(5), 2);

    const top = readTrails(particles, createView(5)).filter(({ head }) => head.y < 211);
    expect(top.length).toBeGreaterThan(0.15 * particles.count);
  });
});

describe('createArrows', () => {
  test('points every arrow downwind', () => {
    const arrows = readTrails(createArrows(createFields(sea, [0, -10]), view), view, 7);

    const directions = arrows.map(({ right, up }) => Math.round(Math.atan2(up, right) * 10));
    expect(new Set(directions)).toEqual(new Set([Math.round(-5 * Math.PI)]));
  });
});
