import { getWindColor } from '@/forecast/windColors';

test.each([
  [10, 'success'],
  [11, 'error'],
])('an offshore wind of %d m/s has the colour %s', (speed, expected) => {
  expect(getWindColor('offshore', speed)).toBe(expected);
});
