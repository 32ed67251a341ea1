import { getTimezoneOffset } from 'date-fns-tz';

import { getTimeZone } from '@/places/timeZone';

import { createSeededPoints } from '../geo/seededPoints';

test.each([
  ['just off Santa Cruz', 36.95, -122.03, 'America/Los_Angeles'],
  ['80 km off Santa Cruz', 36.6, -122.9, 'America/Los_Angeles'],
  ['80 km off Nazaré', 39.6, -10.2, 'Europe/Lisbon'],
  ['50 km off Oahu', 22.1, -158.1, 'Pacific/Honolulu'],
  ['off Bondi', -33.9, 151.5, 'Australia/Sydney'],
  ['Fiji, east of the antimeridian', -16.9, -179.7, 'Pacific/Fiji'],
  ['the open Pacific', 35, -140, '-09:00'],
  ['the open Pacific, west of the antimeridian', 35, 179, '+12:00'],
])('%s (%d, %d) keeps the time of %s', (_, lat, lon, expected) => {
  expect(getTimeZone({ lat, lon })).toBe(expected);
});

test('the zone is the same on every copy of the world', () => {
  for (const { lat, lon } of createSeededPoints(100)) {
    expect(getTimeZone({ lat, lon: lon + 360 })).toBe(getTimeZone({ lat, lon }));
  }
});

test.each([90, -90])('the pole at latitude %d has a valid zone', (lat) => {
  expect(getTimezoneOffset(getTimeZone({ lat, lon: 0 }))).not.toBeNaN();
});

test('a zone that the phone does not know is replaced by the nautical one', () => {
  const dateTimeFormat = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Invalid timezone name');
  });
  // The Azores, which no other test looks up: date-fns-tz remembers each zone that was valid once.
  const actual = getTimeZone({ lat: 37.7, lon: -25.7 });
  dateTimeFormat.mockRestore();

  expect(actual).toBe('-02:00');
});
