import { getDistanceMeters, roundCoordinates, wrapLongitude } from '@/geo/coordinates';
import { blurFix } from '@/reports/blur';
import { containsPoint, toRequestBox } from '@/reports/requestBox';

import { createSeededPoints } from '../geo/seededPoints';

const HALF_SPANS = [0.01, 0.4, 3, 9, 45, 179];
const views = createSeededPoints(500).flatMap((center) =>
  HALF_SPANS.map((halfSpan) => ({
    center,
    bounds: {
      west: wrapLongitude(center.lon - halfSpan),
      south: Math.max(-90, center.lat - halfSpan),
      east: wrapLongitude(center.lon + halfSpan),
      north: Math.min(90, center.lat + halfSpan),
    },
  })),
);

test('every edge is a whole degree in the valid range', () => {
  const invalidBoxes = views
    .map(({ bounds }) => toRequestBox(bounds))
    .filter(
      (box) =>
        !Object.values(box).every((edge) => Number.isInteger(edge) && Math.abs(edge) <= 180) ||
        box.south < -90 ||
        box.north > 90,
    );
  expect(invalidBoxes).toEqual([]);
});

test('the box contains the centre and the corners of the view', () => {
  const uncoveredViews = views.filter(({ center, bounds }) => {
    const southWest = { lat: bounds.south, lon: bounds.west };
    const northEast = { lat: bounds.north, lon: bounds.east };
    return ![center, southWest, northEast].every((point) =>
      containsPoint(toRequestBox(bounds), point),
    );
  });
  expect(uncoveredViews).toEqual([]);
});

test.each([
  ['a coastal view', [-122.3, 36.6, -121.8, 37.2], [-123, 36, -121, 38]],
  ['a view across the antimeridian', [179.6, -17.2, -179.7, -16.1], [179, -18, -179, -16]],
  ['a view that ends at the antimeridian', [179.2, -17.2, 179.7, -16.1], [179, -18, 180, -16]],
  ['a view whose rounded edges overlap', [10.6, -50, 10.2, 50], [-180, -60, 180, 60]],
])('rounds %s outward', (_name, [west, south, east, north], expected) => {
  expect(Object.values(toRequestBox({ west, south, east, north }))).toEqual(expected);
});

test('a box across the antimeridian excludes the other side of the globe', () => {
  expect(
    containsPoint({ west: 179, south: -18, east: -179, north: -16 }, { lat: -17, lon: 0 }),
  ).toBe(false);
});

test('a blurred fix lies within the jitter of its cell and is never the fix', () => {
  for (const fix of createSeededPoints(500)) {
    const blurred = blurFix(fix);
    expect(getDistanceMeters(blurred, roundCoordinates(fix, 2))).toBeLessThan(790);
    expect(blurred).not.toEqual(roundCoordinates(fix, 6));
  }
});
