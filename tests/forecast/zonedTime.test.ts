import { runInThisContext } from 'node:vm';

import { renderHook } from '@testing-library/react-native';
import { setI18n } from 'react-i18next';

import { useZonedFormatter } from '@/forecast/hooks/useZonedFormatter';
import { getHoursAheadOfPhone, getZonedHour } from '@/forecast/zonedTime';
import { FormatterProvider } from '@/format/FormatterProvider';
import { i18n } from '@/i18n/i18n';

const NOON = Date.parse('2027-02-20T12:00Z');

test('the hour of a day is found in a nautical zone', () => {
  expect(getZonedHour(NOON, '-09:00', 7, 1)).toBe(Date.parse('2027-02-21T07:00-09:00'));
});

test('a zone can be ahead of the phone by a fraction of an hour', () => {
  expect(getHoursAheadOfPhone(NOON, 'Asia/Kolkata')).toBe(5.5);
});

describe('on a phone in Los Angeles, which skips 02:00 to 03:00 on 14 March 2027', () => {
  // A test's `process.env` is a copy, and only the original changes the time zone.
  const { env }: NodeJS.Process = runInThisContext('process');
  const originalTimeZone = env.TZ;

  beforeAll(() => {
    setI18n(i18n);
    env.TZ = 'America/Los_Angeles';
  });
  afterAll(() => {
    env.TZ = originalTimeZone;
  });

  test('02:30 in Lisbon reads as 02:30', async () => {
    const { result } = await renderHook(() => useZonedFormatter('Europe/Lisbon'), {
      wrapper: FormatterProvider,
    });

    expect(result.current.formatTime(Date.parse('2027-03-14T02:30Z'))).toBe('02:30');
  });

  test.each(['2027-03-14T02:30Z', '2027-03-14T06:00Z'])('Lisbon is 8 hours ahead at %s', (time) => {
    expect(getHoursAheadOfPhone(Date.parse(time), 'Europe/Lisbon')).toBe(8);
  });
});

test('a day whose midnight is skipped starts when the clocks change', () => {
  const actual = getZonedHour(Date.parse('2027-03-28T12:00Z'), 'Atlantic/Azores', 0);

  expect(actual).toBe(Date.parse('2027-03-28T01:00Z'));
});

test.each([
  ['2027-03-13T23:59Z', -8],
  ['2027-03-14T09:59Z', -8],
  ['2027-03-14T10:00Z', -7],
  ['2027-03-15T00:00Z', -7],
])('around a clock change, the offset of Los Angeles at %s is %i hours', (time, expectedHours) => {
  expect(getHoursAheadOfPhone(Date.parse(time), 'America/Los_Angeles')).toBe(expectedHours);
});
