import { execFileSync } from 'node:child_process';

import { getHoursAheadOfPhone, getZonedHour } from '@/forecast/zonedTime';

const NOON = Date.parse('2027-02-20T12:00Z');

test('the hour of a day is found in a nautical zone', () => {
  expect(getZonedHour(NOON, '-09:00', 7, 1)).toBe(Date.parse('2027-02-21T07:00-09:00'));
});

test('a zone can be ahead of the phone by a fraction of an hour', () => {
  expect(getHoursAheadOfPhone(NOON, 'Asia/Kolkata')).toBe(5.5);
});

test("the difference holds in the hours before the phone's own clock change", () => {
  // Jest's time zone is fixed, so the phone in California is a process of its own.
  const script = `require('./src/forecast/zonedTime.ts').getHoursAheadOfPhone(Date.parse('2027-03-14T06:00Z'), 'Europe/Lisbon')`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: { ...process.env, TZ: 'America/Los_Angeles', FORCE_COLOR: '0' },
    encoding: 'utf8',
  });

  expect(Number(output)).toBe(8);
});
