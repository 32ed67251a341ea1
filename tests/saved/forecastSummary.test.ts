import { summarizeForecast } from '@/saved/forecastSummary';

import { createCell, getValidTime } from '../support/fixtures';

/** Hourly steps for 30 hours, whose height is their index. */
const STEPS = Array.from({ length: 31 }, (_, index) =>
  createCell({ validTime: getValidTime(index), hs: index }),
);

const summarizeAtHour = (hour: number) => summarizeForecast(STEPS, new Date(getValidTime(hour)));

test('the current step follows the clock, not the start of the forecast', () => {
  expect(summarizeAtHour(5)?.currentStep.hs).toBe(5);
});

test('each bar is the peak of a tenth of the remaining forecast', () => {
  expect(summarizeAtHour(11)?.peakHeights).toEqual([12, 14, 16, 18, 20, 22, 24, 26, 28, 30]);
});

test('fewer than ten remaining steps get one bar each', () => {
  expect(summarizeAtHour(28)?.peakHeights).toEqual([28, 29, 30]);
});

test('hourCount runs from the current step to the last', () => {
  expect(summarizeAtHour(5)?.hourCount).toBe(25);
});

test('a forecast that has run out has no summary', () => {
  expect(summarizeAtHour(32)).toBeNull();
});
