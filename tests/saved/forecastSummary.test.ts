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

test('each bar is the peak of 12 hours from the current step', () => {
  expect(summarizeAtHour(5)?.peakHeights.slice(0, 3)).toEqual([16, 28, 30]);
});

test('bars past the last step are null', () => {
  expect(summarizeAtHour(5)?.peakHeights.slice(3)).toEqual(Array(7).fill(null));
});

test('a forecast that has run out has no summary', () => {
  expect(summarizeAtHour(32)).toBeNull();
});
