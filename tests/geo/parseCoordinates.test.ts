import { parseCoordinates } from '@/geo/parseCoordinates';

import { createSeededPoints } from './seededPoints';

function toValidResult(lat: number, lon: number) {
  return { kind: 'valid', point: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) } };
}

test.each([
  '36.95, -122.025',
  '36.95,-122.025',
  ' 36.95   -122.025 ',
  '+36.95 -122.025',
  '36.95 \u2212122.025',
  '36.95; –122.025',
  '36.95/-122.025',
  '(36.95, -122.025)',
  'geo:36.95,-122.025',
  'lat: 36.95, lon: -122.025',
  'lon: -122.025, lat: 36.95',
  'Latitude 36.95 N Longitude 122.025 W',
  '36.95N 122.025W',
  '36.95n122.025w',
  '36.95° N, 122.025° W',
  '36.95 north 122.025 west',
  'N36.95 W122.025',
  'N 36.95°, W 122.025°',
  '122.025W 36.95N',
  '36.95 122.025W',
  '36.95N -122.025W',
  '36,95 -122,025',
  '36,95, -122,025',
  '36,95,-122,025',
  '36,95; -122,025',
  '36,95° N 122,025° W',
  `36°57'00"N 122°01'30"W`,
  `36°57'00.0"N, 122°01'30.0"W`,
  '36° 57′ 0″ N, 122° 1′ 30″ W',
  '36º57’0”N 122º1’30”W',
  "36°57'0''N 122°1'30''W",
  "N 36° 57.000' W 122° 01.500'",
  "36°57,0'N 122°1,5'W",
  "36°57'N 122°1'30\"W",
  '36 57 0 N 122 1 30 W',
  '36 57 -122 1.5',
  '36:57:00N 122:01:30W',
  '36-57.0N 122-01.5W',
  '36d57m00sN 122d01m30sW',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual(toValidResult(36.95, -122.025));
});

test.each([
  ['33.89S 151.28E', -33.89, 151.28],
  ['33 30 0 S 151 15 0 E', -33.5, 151.25],
  ["-0°30' -0°15'", -0.5, -0.25],
  ['36,122', 36, 122],
  ['-90, 180', -90, 180],
])('reads %s as %d, %d', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual(toValidResult(lat, lon));
});

test('reads back any point written with hemispheres', () => {
  for (const { lat, lon } of createSeededPoints(200)) {
    const latitude = `${Math.abs(lat).toFixed(6)}°${lat < 0 ? 'S' : 'N'}`;
    const longitude = `${Math.abs(lon).toFixed(6)}°${lon < 0 ? 'W' : 'E'}`;
    expect(parseCoordinates(`${latitude} ${longitude}`)).toEqual(toValidResult(lat, lon));
  }
});

test.each([
  ['-122.03, 36.95', 'latitudeOutOfRange'],
  ['36.95, 238', 'longitudeOutOfRange'],
  ["36°60'N 122°0'W", 'minutesOrSecondsOutOfRange'],
  ['36N 122S', 'conflictingDirections'],
  ['-36N 122W', 'conflictingDirections'],
])('refuses %s with %s', (text, reason) => {
  expect(parseCoordinates(text)).toEqual({ kind: 'invalid', reason });
});

test.each([
  '',
  'Santa Cruz',
  '46042',
  '36.95',
  '36.95,',
  'Pier 39 40',
  '1.2.3 4',
  '1 '.repeat(500),
])('does not take text %# for coordinates', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
