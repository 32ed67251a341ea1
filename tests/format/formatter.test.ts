import { createFormatter } from '@/format/formatter';
import { convertToUnit, getDisplayUnits, type Unit } from '@/format/units';
import { i18n } from '@/i18n/i18n';

import { createSeededPoints } from '../geo/seededPoints';

const metric = createFormatter(i18n.t, getDisplayUnits('metric', 'knots'), true);
const imperial = createFormatter(i18n.t, getDisplayUnits('imperial', 'milesPerHour'), false);

test.each([
  [metric.formatHeight(1.84), '1.8 m', '1.8 meters'],
  [imperial.formatHeight(1.84), '6.0 ft', '6.0 feet'],
  [metric.formatDistance(1940), '1.9 km', '1.9 kilometers'],
  [metric.formatDistance(9970), '10 km', '10 kilometers'],
  [metric.formatDistance(12_150_000), '12,150 km', '12,150 kilometers'],
  [imperial.formatDistance(31_000), '19 mi', '19 miles'],
  [metric.formatWindSpeed(10), '19 kn', '19 knots'],
  [imperial.formatWindSpeed(10), '22 mph', '22 miles per hour'],
  [imperial.formatTemperature(0), '32.0 °F', '32.0 degrees Fahrenheit'],
  [metric.formatTemperature(-0.04), '0.0 °C', '0.0 degrees Celsius'],
  [metric.formatDirection(298), 'WNW 298°', 'west-northwest, 298 degrees'],
  [metric.formatDirection(359.7), 'N 0°', 'north, 0 degrees'],
])('a value has a written and a spoken form: %#', (phrase, text, spoken) => {
  expect(phrase).toMatchObject({ text, spoken });
});

test('a missing value is a dash in both unit systems', () => {
  expect([metric.formatTemperature(null).text, imperial.formatTemperature(null).text]).toEqual([
    '–',
    '–',
  ]);
});

test('coordinates have 2 decimals and hemisphere letters', () => {
  expect(metric.formatCoordinates({ lat: -17.8861, lon: 177.1849 }).text).toBe(
    '17.89° S, 177.18° E',
  );
});

test.each([
  ['2027-02-20T06:00Z', '6 AM'],
  ['2027-02-20T19:30Z', '7:30 PM'],
])('the hour %s on a 12-hour clock is %s', (time, expected) => {
  expect(imperial.formatHour(new Date(time))).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [14, '14 min ago'],
  [5 * 60 + 59, '5 h ago'],
  [72 * 60, '3 days ago'],
])('an age of %d minutes reads "%s"', (minuteCount, expected) => {
  expect(metric.formatAge(new Date(-minuteCount * 60_000), new Date(0)).text).toBe(expected);
});

test.each([
  [1, '1 minute ago'],
  [5 * 60, '5 hours ago'],
])('an age of %d minutes is spoken as "%s"', (minuteCount, expected) => {
  expect(metric.formatAge(new Date(-minuteCount * 60_000), new Date(0)).spoken).toBe(expected);
});

test.each<[Unit, (value: number) => number]>([
  ['feet', (feet) => (feet * 12 * 2.54) / 100],
  ['miles', (miles) => miles * 5280 * 0.3048],
  ['fahrenheit', (degrees) => ((degrees - 32) * 5) / 9],
  ['knots', (knots) => (knots * 463) / 900],
  ['milesPerHour', (speed) => speed * 0.44704],
  ['kilometersPerHour', (speed) => speed / 3.6],
])('converting to %s is undone by the definition of the unit', (unit, convertToSi) => {
  for (const { lat: value } of createSeededPoints(200)) {
    expect(convertToSi(convertToUnit(value, unit))).toBeCloseTo(value, 9);
  }
});
