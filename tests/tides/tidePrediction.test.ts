import { readFileSync } from 'node:fs';
import path from 'node:path';

import { max } from 'd3-array';
import { addDays, addMinutes } from 'date-fns';

import type { Coordinates } from '@/geo/coordinates';
import { getNextExtremes, getTideLevelMeters, predictTides } from '@/tides/tidePrediction';
import { createTideStations } from '@/tides/tideStations';

import { fileAssetReader } from '../support/fileAssetReader';

const START = new Date('2026-11-08T00:00Z');
const END = addDays(START, 7);
const THE_BATTERY = { id: '8518750', name: 'The Battery', lat: 40.7006, lon: -74.0142 };
const TARRYTOWN = { id: '8518919', name: 'subordinate Tarrytown', lat: 41.0783, lon: -73.87 };
const PENSACOLA = { id: '8729840', name: 'diurnal Pensacola', lat: 30.4044, lon: -87.2112 };

const tideStations = createTideStations(fileAssetReader);

async function predictWeek(point: Coordinates, start = START) {
  return predictTides((await tideStations.findNearest(point))!.item, start, END);
}

describe.each([THE_BATTERY, TARRYTOWN, PENSACOLA])('at $name', (station) => {
  test('the curve passes through every high and low', async () => {
    const prediction = await predictWeek(station);
    const errors = prediction.extremes.map(({ time, levelMeters }) =>
      Math.abs((getTideLevelMeters(prediction, time) ?? Infinity) - levelMeters),
    );
    expect(max(errors)).toBeLessThan(0.01);
  });

  test('a period that starts just before an extreme includes it', async () => {
    const { time, kind } = (await predictWeek(station)).extremes[2]!;
    const { extremes } = await predictWeek(station, addMinutes(time, -5));
    expect(extremes[0]?.kind).toBe(kind);
  });
});

test.each([
  ['before', addMinutes(START, -1)],
  ['after', addMinutes(END, 1)],
])('there is no level %s the period', async (_, time) => {
  expect(getTideLevelMeters(await predictWeek(THE_BATTERY), time)).toBeNull();
});

test('the level at each end of the period is that end of the curve', async () => {
  const prediction = await predictWeek(THE_BATTERY);
  expect(getTideLevelMeters(prediction, START)).toBe(prediction.curve[0]?.levelMeters);
  expect(getTideLevelMeters(prediction, END)).toBeCloseTo(prediction.curve.at(-1)!.levelMeters, 9);
});

test('the next extremes leave out those up to the given time', async () => {
  const prediction = await predictWeek(THE_BATTERY);
  const actual = getNextExtremes(prediction, prediction.extremes[1]!.time);
  expect(actual).toEqual(prediction.extremes.slice(2));
});

const fixturesDirectory = process.env.NOAA_FIXTURES_DIRECTORY;
const describeWithFixtures = fixturesDirectory ? describe : describe.skip;

describeWithFixtures.each([
  { ...THE_BATTERY, toleranceMinutes: 10 },
  { ...TARRYTOWN, toleranceMinutes: 10 },
  { ...PENSACOLA, toleranceMinutes: 10 },
])("NOAA's published predictions for $name", (station) => {
  async function compareWithPublished() {
    const filePath = path.join(fixturesDirectory!, 'tides', `${station.id}-hilo-2026-11-08.json`);
    const published: { t: string; v: string; type: 'H' | 'L' }[] = JSON.parse(
      readFileSync(filePath, 'utf8'),
    ).predictions;
    const { extremes } = await predictWeek(station);
    expect(extremes.map(({ kind }) => (kind === 'high' ? 'H' : 'L'))).toEqual(
      published.map(({ type }) => type),
    );
    return published.map(({ t, v }, index) => ({
      minutes: Math.abs(extremes[index]!.time.getTime() - Date.parse(`${t}Z`)) / 60_000,
      meters: Math.abs(extremes[index]!.levelMeters - Number(v)),
    }));
  }

  test(`agree within ${station.toleranceMinutes} minutes`, async () => {
    const errors = await compareWithPublished();
    expect(max(errors, (error) => error.minutes)).toBeLessThanOrEqual(station.toleranceMinutes);
  });

  test('agree within 0.1 m', async () => {
    const errors = await compareWithPublished();
    expect(max(errors, (error) => error.meters)).toBeLessThanOrEqual(0.1);
  });
});
