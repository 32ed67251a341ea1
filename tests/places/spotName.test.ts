import { createCoastline } from '@/places/coastline';
import { createPlaceIndex } from '@/places/placeIndex';
import { findSpotName } from '@/places/spotName';

import { fileAssetReader } from '../support/fileAssetReader';

const placeIndex = createPlaceIndex(fileAssetReader);
const coastline = createCoastline(fileAssetReader);

test('a spot near a town has its name and distance', async () => {
  expect(await findSpotName(placeIndex, coastline, { lat: 36.95, lon: -122.031 })).toEqual({
    kind: 'place',
    name: 'Santa Cruz',
    distanceMeters: expect.closeTo(2_670, -2),
  });
});

test('a much larger town names a spot when it is nearly as close as the nearest place', async () => {
  const actual = await findSpotName(placeIndex, coastline, { lat: 36.945, lon: -122.02 });
  expect(actual).toMatchObject({ name: 'Santa Cruz' });
});

test('a small place names a spot when the larger town is clearly farther', async () => {
  const actual = await findSpotName(placeIndex, coastline, { lat: 36.958, lon: -121.998 });
  expect(actual).toMatchObject({ name: 'Twin Lakes' });
});

test.each([
  ['San Francisco', 37.803, -122.39],
  ['New York City', 40.705, -73.995],
  ['Honolulu', 21.308, -157.868],
])('a spot beside the Chinatown of %s has the name of the city', async (name, lat, lon) => {
  expect(await findSpotName(placeIndex, coastline, { lat, lon })).toMatchObject({ name });
});

test.each([
  ['Bondi Beach', -33.894, 151.282],
  ['Waikīkī', 21.27, -157.83],
  ['Copacabana', -22.975, -43.18],
])('the beach district %s names its spot', async (name, lat, lon) => {
  expect(await findSpotName(placeIndex, coastline, { lat, lon })).toMatchObject({ name });
});

test('an island without a town names the spots along its shore', async () => {
  const actual = await findSpotName(placeIndex, coastline, { lat: -16.78, lon: -179.99 });
  expect(actual).toMatchObject({ kind: 'place', name: 'Taveuni' });
});

test.each([
  ['North Pacific Ocean', 40, -150],
  ['South Pacific Ocean', -30, -130],
  ['North Pacific Ocean', 20, 180],
  ['North Atlantic Ocean', 45, -30],
  ['Indian Ocean', -20, 80],
  ['Southern Ocean', -63, 100],
  ['Arctic Ocean', 90, 0],
  ['Gulf of Alaska', 58.8, -146],
  ['Bering Sea', 58, 179.99],
  ['Bering Sea', 58, -179.99],
  ['Bering Sea', 58, 540],
  ['Gulf of Panama', 8.1, -79.5],
  ['Caribbean Sea', 9.7, -80.2],
  ['Gulf of California', 28, -112],
  ['North Pacific Ocean', 27, -114.6],
  ['Gulf of Thailand', 10.5, 100],
  ['Andaman Sea', 10.5, 97.8],
  ['North Sea', 56, 3],
  ['Lake Superior', 47.6, -87],
])('a spot far from any town is in the %s at %d, %d', async (name, lat, lon) => {
  expect(await findSpotName(placeIndex, coastline, { lat, lon })).toEqual({ kind: 'sea', name });
});

test('a spot on no named water falls back to a distant place', async () => {
  const actual = await findSpotName(placeIndex, coastline, { lat: 23, lon: 10 });
  expect(actual).toMatchObject({ kind: 'place', distanceMeters: expect.closeTo(1_000_000, -6) });
});
