import { min } from 'd3-array';

import { getDistanceMeters, type Ranked } from '@/geo/coordinates';
import { createCoastline } from '@/places/coastline';
import { findNearestWaters, type Water } from '@/places/nearestWaters';
import { createPlaceIndex } from '@/places/placeIndex';

import { fileAssetReader } from '../support/fileAssetReader';

const placeIndex = createPlaceIndex(fileAssetReader);
const coastline = createCoastline(fileAssetReader);

describe.each([
  { name: 'Santa Cruz', lat: 36.97, lon: -122.03, nearestKm: [0, 3] },
  { name: 'Sydney', lat: -33.87, lon: 151.21, nearestKm: [0, 8] },
  { name: 'Taveuni, on the antimeridian', lat: -16.8, lon: -179.99, nearestKm: [0, 3] },
  { name: 'a shore of Big Sur without a town', lat: 36.02, lon: -121.56, nearestKm: [0, 3] },
  { name: 'Pipeline', lat: 21.664, lon: -158.053, nearestKm: [0, 3] },
  { name: 'Nazaré', lat: 39.6, lon: -9.075, nearestKm: [0, 3] },
  { name: 'Uluwatu', lat: -8.816, lon: 115.088, nearestKm: [0, 3] },
  { name: 'a boat in mid-ocean', lat: 30, lon: -140, nearestKm: [0, 3] },
  { name: 'Lake Tahoe, which has no wave data', lat: 39.1, lon: -120.1, nearestKm: [150, 250] },
  { name: 'Denver', lat: 39.74, lon: -104.99, nearestKm: [1_100, 1_350] },
])('from $name', (origin) => {
  let waters: Ranked<Water>[];

  beforeAll(async () => {
    waters = await findNearestWaters(placeIndex, coastline, origin);
  });

  test('lists five points in the water', async () => {
    const landFlags = await Promise.all(waters.map(({ item }) => coastline.isLand(item)));
    expect(landFlags).toEqual([false, false, false, false, false]);
  });

  test('sorts by the distance to the water', () => {
    const expected = waters.map(({ item }) => getDistanceMeters(origin, item));
    expected.sort((first, second) => first - second);
    expect(waters.map((water) => water.distanceMeters)).toEqual(expected);
  });

  test('keeps the waters at least 5 km apart', () => {
    const distances = waters.flatMap(({ item }, index) =>
      waters.slice(index + 1).map((other) => getDistanceMeters(item, other.item)),
    );
    expect(min(distances)).toBeGreaterThanOrEqual(5_000);
  });

  test('lists each name once', () => {
    expect(new Set(waters.map(({ item }) => item.name)).size).toBe(5);
  });

  test('starts at the nearest coast', () => {
    const [minKm = 0, maxKm = 0] = origin.nearestKm;
    expect(waters[0]?.distanceMeters).toBeGreaterThan(minKm * 1000);
    expect(waters[0]?.distanceMeters).toBeLessThan(maxKm * 1000);
  });
});

test('names the water after the town beside it', async () => {
  const [nearest] = await findNearestWaters(placeIndex, coastline, { lat: 36.97, lon: -122.03 });
  expect(nearest?.item.name).toBe('Santa Cruz');
});

test('two fixes 1 km apart on a remote shore give the same water', async () => {
  const [first] = await findNearestWaters(placeIndex, coastline, { lat: 36.016, lon: -121.556 });
  const [second] = await findNearestWaters(placeIndex, coastline, { lat: 36.023, lon: -121.563 });
  expect(first?.item).toEqual(second?.item);
});
