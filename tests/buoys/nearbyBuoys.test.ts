import { classifyModelDifference, getModelDifference } from '@/buoys/modelComparison';
import { findLocalReading, findNearestBuoy } from '@/buoys/nearbyBuoys';
import { METERS_PER_DEGREE } from '@/geo/coordinates';

import { createBuoy } from '../support/fixtures';

const ORIGIN = { lat: 0, lon: 0 };

function createBuoyAt(kilometers: number, overrides: Parameters<typeof createBuoy>[0] = {}) {
  const lat = (kilometers * 1000) / METERS_PER_DEGREE;
  return createBuoy({ id: `${kilometers}km`, lat, lon: 0, ...overrides });
}

describe('findNearestBuoy', () => {
  test('prefers a reporting buoy to a closer stale one', () => {
    const buoys = [createBuoyAt(5, { isStale: true }), createBuoyAt(90), createBuoyAt(40)];
    expect(findNearestBuoy(buoys, ORIGIN)?.item.id).toBe('40km');
  });

  test('returns a stale buoy when no other is within 500 km', () => {
    const buoys = [createBuoyAt(499, { isStale: true }), createBuoyAt(501)];
    expect(findNearestBuoy(buoys, ORIGIN)?.item.id).toBe('499km');
  });

  test('returns nothing beyond 500 km', () => {
    expect(findNearestBuoy([createBuoyAt(501)], ORIGIN)).toBeUndefined();
  });
});

describe('findLocalReading', () => {
  test('skips a buoy without the value', () => {
    const buoys = [createBuoyAt(5, { modelHs: null }), createBuoyAt(99)];
    expect(findLocalReading(buoys, ORIGIN, getModelDifference)?.buoy.id).toBe('99km');
  });

  test('ignores a stale buoy', () => {
    expect(
      findLocalReading([createBuoyAt(5, { isStale: true })], ORIGIN, getModelDifference),
    ).toBeNull();
  });

  test('ignores a buoy beyond 100 km', () => {
    expect(findLocalReading([createBuoyAt(101)], ORIGIN, getModelDifference)).toBeNull();
  });

  test('accepts a value of zero', () => {
    expect(findLocalReading([createBuoyAt(5)], ORIGIN, () => 0)?.value).toBe(0);
  });
});

test.each([
  [0.4, 'higher'],
  [0.14, 'agrees'],
  [-0.14, 'agrees'],
  [-0.16, 'lower'],
])('a difference of %d m from the model is "%s"', (differenceMeters, expected) => {
  expect(classifyModelDifference(differenceMeters)).toBe(expected);
});
