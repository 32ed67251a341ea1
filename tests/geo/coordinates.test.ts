import {
  getAngleBetween,
  getBearing,
  getDistanceMeters,
  rankByDistance,
  roundCoordinates,
  wrapBearing,
  wrapLongitude,
} from '@/geo/coordinates';
import { applyOffset } from '@/geo/offset';

import { createSeededPoints } from './seededPoints';

const points = createSeededPoints(300);

describe('wrapLongitude', () => {
  test.each([
    [-122.03, -122.03],
    [180, -180],
    [-180, -180],
    [190, -170],
    [-190, 170],
    [720, 0],
  ])('maps %d to %d', (lon, expected) => {
    expect(wrapLongitude(lon)).toBe(expected);
  });

  test.each([-3, -1, 1, 2])('undoes %d whole turns', (turnCount) => {
    for (const { lon } of points) expect(wrapLongitude(lon + 360 * turnCount)).toBeCloseTo(lon, 9);
  });
});

test.each([
  [-90, 270],
  [360, 0],
  [725, 5],
])('wrapBearing maps %d to %d', (bearing, expected) => {
  expect(wrapBearing(bearing)).toBe(expected);
});

test.each([
  [350, 10, 20],
  [10, 350, 20],
  [90, 270, 180],
])('the angle between bearings %d and %d is %d', (first, second, expected) => {
  expect(getAngleBetween(first, second)).toBe(expected);
});

test('roundCoordinates rounds both axes', () => {
  expect(roundCoordinates({ lat: 36.9567, lon: -122.0249 }, 2)).toEqual({
    lat: 36.96,
    lon: -122.02,
  });
});

describe('getDistanceMeters', () => {
  test('measures 344 km from London to Paris', () => {
    const actual = getDistanceMeters({ lat: 51.5074, lon: -0.1278 }, { lat: 48.8566, lon: 2.3522 });
    expect(actual / 1000).toBeCloseTo(343.6, 0);
  });

  test('measures half the circumference between antipodes', () => {
    for (const { lat, lon } of points) {
      const actual = getDistanceMeters({ lat, lon }, { lat: -lat, lon: lon + 180 });
      expect(actual / 1000).toBeCloseTo(20_015.1, 0);
    }
  });

  test('is the same across the antimeridian as across Greenwich', () => {
    for (const { lat } of points) {
      const expected = getDistanceMeters({ lat, lon: -0.5 }, { lat, lon: 0.5 });
      expect(getDistanceMeters({ lat, lon: 179.5 }, { lat, lon: -179.5 })).toBeCloseTo(expected, 3);
    }
  });
});

test.each([
  ['north', { lat: 1, lon: 179.5 }, 0],
  ['east across the antimeridian', { lat: 0, lon: -179.5 }, 90],
  ['south', { lat: -1, lon: 179.5 }, 180],
  ['west', { lat: 0, lon: 178 }, 270],
])('getBearing points %s', (_, target, expected) => {
  expect(getBearing({ lat: 0, lon: 179.5 }, target)).toBeCloseTo(expected);
});

test('rankByDistance puts a neighbour across the antimeridian first', () => {
  const items = [
    { lat: 0, lon: 178 },
    { lat: 0, lon: -179.9 },
  ];
  const ranked = rankByDistance({ lat: 0, lon: 179.9 }, items);
  expect(ranked.map(({ item }) => item.lon)).toEqual([-179.9, 178]);
});

describe('applyOffset', () => {
  test('moves a point by the length of the offset', () => {
    for (const point of points) {
      const moved = applyOffset(point, { east: 3_000, north: -4_000 });
      expect(getDistanceMeters(point, moved) / 5_000).toBeCloseTo(1, 2);
    }
  });

  test('wraps across the antimeridian', () => {
    const moved = applyOffset({ lat: 0, lon: 179.99 }, { east: 2_224, north: 0 });
    expect(moved.lon).toBeCloseTo(-179.99, 4);
  });
});
