import { addHours, differenceInMinutes } from 'date-fns';
import { getPosition } from 'suncalc';

import { getNightIntervals, getSunTimes } from '@/places/sunTimes';

import { createSeededPoints } from '../geo/seededPoints';

const LONDON = { lat: 51.507, lon: -0.128 };
const TROMSO = { lat: 69.65, lon: 18.96 };
const JUNE = new Date('2026-06-21T12:00Z');
const DECEMBER = new Date('2026-12-21T12:00Z');

describe('getSunTimes', () => {
  test.each([
    ['firstLight', '2026-06-21T03:55+01:00'],
    ['sunrise', '2026-06-21T04:43+01:00'],
    ['sunset', '2026-06-21T21:21+01:00'],
  ] as const)('gives %s in London at midsummer', (event, expected) => {
    const actual = getSunTimes(LONDON, JUNE, 'Europe/London')[event];
    expect(Math.abs(differenceInMinutes(actual ?? NaN, expected))).toBeLessThanOrEqual(1);
  });

  test.each([
    ['Europe/Madrid', 42.24, -8.72, '2026-06-21T00:10+02:00'],
    ['Europe/Madrid', 42.24, -8.72, '2026-06-21T23:50+02:00'],
    ['Pacific/Kiritimati', 1.87, -157.4, '2026-06-21T00:10+14:00'],
    ['Pacific/Fiji', -16.8, -179.99, '2026-06-21T23:50+12:00'],
  ])('uses the calendar day in %s at %d, %d, %s', (timeZone, lat, lon, time) => {
    const { sunrise } = getSunTimes({ lat, lon }, new Date(time), timeZone);
    expect(sunrise?.toLocaleDateString('en-CA', { timeZone })).toBe('2026-06-21');
  });

  test('has no events in a polar day', () => {
    const expected = { firstLight: null, sunrise: null, sunset: null, polar: 'day' };
    expect(getSunTimes(TROMSO, JUNE, 'Europe/Oslo')).toEqual(expected);
  });

  test('keeps the twilight of a polar night', () => {
    const expected = { firstLight: expect.any(Date), sunrise: null, sunset: null, polar: 'night' };
    expect(getSunTimes(TROMSO, DECEMBER, 'Europe/Oslo')).toEqual(expected);
  });
});

describe('getNightIntervals', () => {
  test('runs from sunset to the next sunrise', () => {
    const end = addHours(JUNE, 24);
    expect(getNightIntervals(LONDON, JUNE, end)).toEqual([
      {
        start: getSunTimes(LONDON, JUNE, 'Europe/London').sunset,
        end: getSunTimes(LONDON, end, 'Europe/London').sunrise,
      },
    ]);
  });

  test('is empty in a polar day', () => {
    expect(getNightIntervals(TROMSO, JUNE, addHours(JUNE, 120))).toEqual([]);
  });

  test('covers the whole period in a polar night', () => {
    const end = addHours(DECEMBER, 120);
    expect(getNightIntervals(TROMSO, DECEMBER, end)).toEqual([{ start: DECEMBER, end }]);
  });

  test('holds the hours when the sun is below the horizon, at any place and season', () => {
    createSeededPoints(120).forEach((point, index) => {
      const start = addHours(JUNE, index * 73);
      const nights = getNightIntervals(point, start, addHours(start, 120));
      for (let hour = 0; hour < 120; hour++) {
        const time = addHours(start, hour);
        const { altitude } = getPosition(time, point.lat, point.lon);
        const isNight = nights.some((night) => night.start <= time && time < night.end);
        if (Math.abs(altitude) > 1.5) expect(isNight).toBe(altitude < 0);
      }
    });
  });
});
