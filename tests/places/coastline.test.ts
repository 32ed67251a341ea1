import { getAngleBetween, getBearing, getDistanceMeters } from '@/geo/coordinates';
import { createCoastline } from '@/places/coastline';

import { createSeededPoints } from '../geo/seededPoints';
import { fileAssetReader } from '../support/fileAssetReader';

// All coordinates in this file are model-labelled.
const coastline = createCoastline(fileAssetReader);

describe('isLand', () => {
  test.each([
    ['Santa Cruz', 36.974, -122.03],
    ['the Sahara', 23, 10],
    ['Taveuni west of the antimeridian', -16.85, 179.999],
    ['Taveuni east of the antimeridian', -16.85, -179.999],
    ['Taveuni on the antimeridian', -16.85, 180],
    ['the South Pole', -90, 0],
  ])('is true for %s', async (_, lat, lon) => {
    expect(await coastline.isLand({ lat, lon })).toBe(true);
  });

  test.each([
    ['Monterey Bay', 36.95, -122.02],
    ['the open Pacific', 30, -150],
    ['Sydney Harbour', -33.858, 151.235],
    ['Lake Michigan', 43.5, -87],
    ['the North Pole', 90, 0],
  ])('is false for %s', async (_, lat, lon) => {
    expect(await coastline.isLand({ lat, lon })).toBe(false);
  });

  test('gives the same answer on every copy of the world', async () => {
    for (const { lat, lon } of createSeededPoints(100)) {
      const expected = await coastline.isLand({ lat, lon });
      expect(await coastline.isLand({ lat, lon: lon - 720 })).toBe(expected);
    }
  });

  test('reads a tile once for neighbouring points', async () => {
    const readRange = jest.fn(fileAssetReader.readRange);
    const { isLand } = createCoastline({ ...fileAssetReader, readRange });
    await isLand({ lat: 36.95, lon: -122.02 });
    readRange.mockClear();

    await isLand({ lat: 36.96, lon: -122.03 });

    expect(readRange).not.toHaveBeenCalled();
  });

  test('recovers from a failed read', async () => {
    const readRange = jest.fn(fileAssetReader.readRange).mockRejectedValueOnce(new Error('purged'));
    const { isLand } = createCoastline({ ...fileAssetReader, readRange });

    await expect(isLand({ lat: 23, lon: 10 })).rejects.toThrow('purged');
    await expect(isLand({ lat: 23, lon: 10 })).resolves.toBe(true);
  });
});

describe('findShoreDistanceMeters', () => {
  test.each([
    ['2 km behind Ocean Beach', 37.755, -122.488, 2_000],
    ['2 km off Ocean Beach', 37.755, -122.534, 2_000],
    ['20 km off Hossegor', 43.75, -1.68, 20_000],
  ])('measures %s', async (_, lat, lon, expected) => {
    const actual = await coastline.findShoreDistanceMeters({ lat, lon });
    expect(Math.abs(Number(actual) - expected)).toBeLessThan(0.1 * expected);
  });

  test.each([
    ['in the open ocean', 30, -150],
    ['inland on a tile edge', 23, 0],
    ['inland on the antimeridian', 67.2, 180],
  ])('finds no shore %s', async (_, lat, lon) => {
    expect(await coastline.findShoreDistanceMeters({ lat, lon })).toBeNull();
  });
});

describe('findWaterPoint', () => {
  const towns = [
    { name: 'Santa Cruz', lat: 36.974, lon: -122.031, seaward: 160 },
    { name: 'Cocoa Beach, on a barrier island', lat: 28.32, lon: -80.615, seaward: 90 },
    { name: 'Ocean City, by its back bay', lat: 38.34, lon: -75.086, seaward: 110 },
    { name: 'Capbreton, by its harbour channel', lat: 43.642, lon: -1.429, seaward: 290 },
    { name: 'Chicago', lat: 41.85, lon: -87.65, seaward: 80 },
    { name: 'Somosomo, across the antimeridian', lat: -16.8, lon: -179.99, seaward: 310 },
  ];

  test.each(towns)('heads for open water from $name', async (town) => {
    const point = await coastline.findWaterPoint(town);
    expect(getAngleBetween(getBearing(town, point!), town.seaward)).toBeLessThan(50);
  });

  test.each(towns)('stops in the water a few hundred metres off $name', async (town) => {
    const point = (await coastline.findWaterPoint(town))!;
    const shoreDistanceMeters = await coastline.findShoreDistanceMeters(point);

    expect(await coastline.isLand(point)).toBe(false);
    expect(shoreDistanceMeters).toBeGreaterThan(100);
    expect(shoreDistanceMeters).toBeLessThan(500);
  });

  test('rounds to 3 decimals', async () => {
    const point = await coastline.findWaterPoint({ lat: 36.97412, lon: -122.0308 });
    expect(`${point?.lat} ${point?.lon}`).toMatch(/^36\.\d{1,3} -122\.\d{1,3}$/);
  });

  test('reaches the sea from a town 20 km inland', async () => {
    const town = { lat: 43.71, lon: -1.18 };
    const point = await coastline.findWaterPoint(town);
    expect(Math.abs(getDistanceMeters(town, point!) - 20_000)).toBeLessThan(2_000);
  });

  test('finds nothing far inland', async () => {
    expect(await coastline.findWaterPoint({ lat: 23, lon: 10 })).toBeNull();
  });
});
