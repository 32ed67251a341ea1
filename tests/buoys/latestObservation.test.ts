import { findLatestObservation } from '@/buoys/latestObservation';

import { createRow, toTimestamp } from './buoyFixtures';

test('takes the time from the newest wave sample and each field from its newest value', () => {
  const rows = [
    createRow('13:20', { wvht: 2, wspd: 4 }),
    createRow('13:30', { wvht: null, wspd: 7 }),
  ];
  expect(findLatestObservation(rows)).toMatchObject({
    time: toTimestamp('13:20'),
    wvht: 2,
    wspd: 7,
  });
});

test.each([
  ['10:00', 15],
  ['09:50', null],
])('a temperature from %s with waves from 13:00 is %p', (time, expected) => {
  const rows = [createRow(time, { wtmp: 15 }), createRow('13:00', { wtmp: null })];
  expect(findLatestObservation(rows)?.wtmp).toBe(expected);
});

test('takes all split fields from one row', () => {
  const rows = [
    createRow('12:00', { swh: 1, swp: 14 }),
    createRow('12:30', { swh: 0, swp: null }),
    createRow('13:00', { swh: null, swp: null, wwh: null }),
  ];
  expect(findLatestObservation(rows)).toMatchObject({ swh: 0, swp: null });
});

test('returns null without a wave sample', () => {
  expect(findLatestObservation([createRow('13:00', { wvht: null })])).toBeNull();
});
