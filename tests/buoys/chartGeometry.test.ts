import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { createChartLayout, PLOT_BOTTOM } from '@/buoys/chart/layout';
import { findAdjacentReading, listReadings } from '@/buoys/chart/readings';
import { buildSeries, splitAtGaps, type ChartSeries } from '@/buoys/chart/series';

import { NOW } from '../support/fixtures';
import { createHistory, createRow, toTimestamp } from './buoyFixtures';

function createSample(minute: number, value = 1) {
  return { time: minute * millisecondsInMinute, value };
}

function createSeries(lines: Partial<ChartSeries>): ChartSeries {
  return { observed: [], gust: [], model: [], ...lines };
}

test.each([
  ['a 10-minute buoy with uneven wave rows', [10, 20, 40, 50, 70, 80, 110], [7]],
  ['a 10-minute buoy that is silent for 70 minutes', [0, 10, 20, 90, 100], [3, 2]],
  ['an hourly buoy that misses one sample', [0, 60, 120, 240, 300], [5]],
  ['an hourly buoy that misses two samples', [0, 60, 120, 300, 360], [3, 2]],
  ['two samples a day apart', [0, 1440], [1, 1]],
])('splitAtGaps: %s', (_name, minutes, expectedLengths) => {
  const segments = splitAtGaps(minutes.map((minute) => createSample(minute)));
  expect(segments.map((segment) => segment.length)).toEqual(expectedLengths);
});

test('buildSeries omits missing values and rows before the start', () => {
  const observations = [
    createRow('10:00'),
    createRow('12:00', { wvht: null }),
    createRow('13:00', { wvht: 0 }),
  ];
  const series = buildSeries(
    createHistory({ observations }),
    'height',
    Date.parse(toTimestamp('11:00')),
  );
  expect(series.observed).toEqual([{ time: Date.parse(toTimestamp('13:00')), value: 0 }]);
});

describe('readings', () => {
  test('the model is interpolated to the time of the observation', () => {
    const series = createSeries({
      observed: [createSample(15)],
      model: [createSample(0, 2), createSample(60, 3)],
    });
    expect(listReadings(series, Infinity)[0]?.model).toBe(2.25);
  });

  test('the model is not interpolated across a missing hour', () => {
    const series = createSeries({
      observed: [createSample(15)],
      model: [createSample(0), createSample(120)],
    });
    expect(listReadings(series, Infinity)[0]?.model).toBeNull();
  });

  test('only future model hours are cursor positions', () => {
    const series = createSeries({ model: [createSample(0), createSample(60), createSample(120)] });
    const readings = listReadings(series, 90 * millisecondsInMinute);
    expect(readings.map(({ time }) => time)).toEqual([2 * millisecondsInHour]);
  });

  test.each([
    [0, 1, 60],
    [60, -1, 0],
    [60, 1, 70],
    [10, -1, 0],
  ] as const)(
    'a step from minute %d in direction %d ends at minute %d',
    (start, direction, expected) => {
      const observed = [0, 10, 50, 60, 70].map((minute) => createSample(minute));
      const readings = listReadings(createSeries({ observed }), Infinity);
      const actual = findAdjacentReading(readings, start * millisecondsInMinute, direction);
      expect(actual?.time).toBe(expected * millisecondsInMinute);
    },
  );
});

describe('layout', () => {
  const nowTime = NOW.getTime();
  const createLayout = (
    measure: 'height' | 'temperature',
    unit: 'feet' | 'celsius',
    value: number,
  ) =>
    createChartLayout({
      series: createSeries({ observed: [{ time: nowTime, value }] }),
      measure,
      unit,
      startTime: nowTime - 72 * millisecondsInHour,
      nowTime,
      timeZone: 'America/Los_Angeles',
      width: 330,
    });

  test('heights start at zero, with round ticks in the display unit', () => {
    const { valueTicks } = createLayout('height', 'feet', 2.3);
    expect(valueTicks.map(({ label }) => label)).toEqual(['0', '2', '4', '6', '8']);
  });

  test('a steady temperature is drawn inside the plot, without a zero baseline', () => {
    const layout = createLayout('temperature', 'celsius', 16);
    expect(layout.getY(16)).toBeLessThan(PLOT_BOTTOM);
    expect(layout.getY(10)).toBeGreaterThan(PLOT_BOTTOM);
  });

  test('days are bounded by the buoy’s midnight', () => {
    const { days, getTime } = createLayout('height', 'feet', 1);
    const boundaries = days.slice(1).map(({ startX }) => new Date(Math.round(getTime(startX))));
    expect(boundaries).toEqual([
      new Date('2027-02-18T08:00Z'),
      new Date('2027-02-19T08:00Z'),
      new Date('2027-02-20T08:00Z'),
    ]);
  });
});
