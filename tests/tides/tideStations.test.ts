import { createTideStations } from '@/tides/tideStations';

import { fileAssetReader } from '../support/fileAssetReader';

const tideStations = createTideStations(fileAssetReader);

test('finds the nearest station with its distance and datum', async () => {
  expect(await tideStations.findNearest({ lat: 36.95, lon: -122.02 })).toMatchObject({
    item: { name: expect.stringContaining('Santa Cruz'), datum: 'MLLW' },
    distanceMeters: expect.closeTo(1_000, -3),
  });
});

test.each([
  ['NOAA', 36.95, -122.02],
  ['TICON-4 (CC BY 4.0)', 48.38, -4.5],
  ['Kartverket (CC BY 4.0)', 68.23, 14.56],
])('credits %s at %d, %d', async (expected, lat, lon) => {
  const nearest = await tideStations.findNearest({ lat, lon });
  expect(nearest?.item.credit).toBe(expected);
});

test('finds a station 45 km away', async () => {
  const nearest = await tideStations.findNearest({ lat: 19.695, lon: 166.618 });
  expect(nearest?.item.name).toContain('Wake Island');
});

test.each([
  ['55 km from the nearest station', 19.785, 166.618],
  ['on tideless Lake Michigan', 41.88, -87.6],
  ['in the Atlantic, where the source puts Tonga’s Neiafu', -18.65, 6.02],
])('finds nothing %s', async (_, lat, lon) => {
  expect(await tideStations.findNearest({ lat, lon })).toBeNull();
});

test('finds a station across the antimeridian', async () => {
  const nearest = await tideStations.findNearest({ lat: -18.5, lon: -179.95 });
  expect(nearest?.item.name).toBe('Moala Island');
});

test('bundles no non-commercial data', async () => {
  const text = new TextDecoder().decode(await fileAssetReader.readBytes('tideStations'));
  expect(text).not.toMatch(/BY-NC/i);
});
