import { min } from 'd3-array';

import { getDistanceMeters } from '@/geo/coordinates';
import { createPlaceIndex } from '@/places/placeIndex';
import { parsePlaceRow, readPlaceTable } from '@/places/placeTable';

import { createSeededPoints } from '../geo/seededPoints';
import { fileAssetReader } from '../support/fileAssetReader';

const placeIndex = createPlaceIndex(fileAssetReader);

test.each([
  ['Santa Cruz', 'California', 'United States', 36.951, -122.026],
  ['Nazaré', 'Leiria', 'Portugal', 39.605, -9.086],
  ['Jeffreys Bay', 'Eastern Cape', 'South Africa', -34.04, 24.935],
  ['Sheboygan', 'Wisconsin', 'United States', 43.75, -87.69],
])('findNearest finds %s, %s, %s', async (name, region, country, lat, lon) => {
  const { item } = await placeIndex.findNearest({ lat, lon });
  expect(item).toMatchObject({ name, region, country });
});

test('findNearest agrees with a scan of every place', async () => {
  const places = (await readPlaceTable(fileAssetReader)).rows.map(parsePlaceRow);
  const extremePoints = [
    { lat: -16.5, lon: -179.99 },
    { lat: 90, lon: 0 },
    { lat: -90, lon: 0 },
  ];
  for (const point of [...createSeededPoints(15), ...extremePoints]) {
    const expected = min(places, (place) => getDistanceMeters(point, place));
    expect((await placeIndex.findNearest(point)).distanceMeters).toBe(expected);
  }
});

test('the place list is not read before the first lookup', () => {
  const readBytes = jest.fn(fileAssetReader.readBytes);
  createPlaceIndex({ ...fileAssetReader, readBytes });
  expect(readBytes).not.toHaveBeenCalled();
});
