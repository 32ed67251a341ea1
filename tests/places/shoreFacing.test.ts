import { getAngleBetween } from '@/geo/coordinates';
import { createCoastline } from '@/places/coastline';
import { getWindRelation } from '@/places/windRelation';

import { fileAssetReader } from '../support/fileAssetReader';

const coastline = createCoastline(fileAssetReader);

/** Name, latitude, longitude and the bearing out to sea. All are model-labelled. */
const BEACHES: [string, number, number, number][] = [
  ['Saltburn', 54.588, -0.968, 15],
  ['Papamoa', -37.698, 176.3, 30],
  ['Praia do Futuro', -3.74, -38.449, 60],
  ['Manly', -33.793, 151.289, 70],
  ['North Beach, Durban', -29.847, 31.039, 75],
  ['Virginia Beach', 36.85, -75.973, 80],
  ['Surfers Paradise', -28.002, 153.433, 85],
  ['Cocoa Beach', 28.32, -80.606, 90],
  ['Kujukuri', 35.53, 140.456, 130],
  ['Copacabana', -22.972, -43.182, 135],
  ['Bondi', -33.892, 151.277, 140],
  ['Muizenberg', -34.106, 18.478, 155],
  ['Jones Beach', 40.592, -73.505, 170],
  ['Ipanema', -22.988, -43.205, 180],
  ['Brighton', 50.819, -0.145, 195],
  ['Huntington Beach', 33.654, -118.003, 220],
  ['Zuma', 34.018, -118.827, 220],
  ['Piha', -36.948, 174.461, 250],
  ['Kuta', -8.718, 115.167, 260],
  ['Ocean Beach, San Francisco', 37.76, -122.512, 265],
  ['Hossegor', 43.672, -1.444, 280],
  ['Scheveningen', 52.113, 4.277, 310],
  ['Sunset Beach, Oahu', 21.675, -158.042, 315],
  ['Varadero', 23.156, -81.25, 335],
  ['Zarautz', 43.29, -2.165, 345],
];

describe.each(BEACHES)('%s', (_, lat, lon, seaward) => {
  test(`faces within 25 degrees of ${seaward}`, async () => {
    const facing = await coastline.findShoreFacing({ lat, lon });
    expect(getAngleBetween(facing ?? NaN, seaward)).toBeLessThan(25);
  });

  test('labels the wind from the sea, the land and both sides', async () => {
    const facing = await coastline.findShoreFacing({ lat, lon });
    const actual = [0, 90, 180, 270].map((turn) => getWindRelation(facing ?? NaN, seaward + turn));
    expect(actual).toEqual(['onshore', 'cross-shore', 'offshore', 'cross-shore']);
  });
});

test('a shore that crosses the antimeridian faces out to sea', async () => {
  const facing = await coastline.findShoreFacing({ lat: -16.785, lon: 180 });
  expect(getAngleBetween(facing ?? NaN, 310)).toBeLessThan(25);
});

test.each([
  ['an islet (Tavarua)', -17.858, 177.2],
  ['a headland tip (Cape Point)', -34.358, 18.499],
  ['a channel (the Bosporus)', 41.1, 29.06],
  ['a point 20 km offshore', 43.75, -1.68],
])('%s has no facing', async (_, lat, lon) => {
  expect(await coastline.findShoreFacing({ lat, lon })).toBeNull();
});

test.each([
  [49, 'onshore'],
  [50, 'cross-shore'],
  [110, 'cross-shore'],
  [111, 'offshore'],
])('on a shore facing 350, wind from %d is %s', (windDirection, expected) => {
  expect(getWindRelation(350, windDirection)).toBe(expected);
});
