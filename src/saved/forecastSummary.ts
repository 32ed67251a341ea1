import { max, range } from 'd3-array';
import { millisecondsInHour } from 'date-fns/constants';

import type { GridCell } from '@/api/types';
import { getStepTime, getUpcomingSteps } from '@/forecast/forecastSteps';

const BAR_COUNT = 10;
const BAR_DURATION_MS = 12 * millisecondsInHour;

export interface ForecastSummary {
  currentStep: GridCell;
  /** The greatest height of each half day from the current step on; null past the last step. */
  peakHeights: (number | null)[];
}

/** Returns null when the forecast has run out, as after days offline. */
export function summarizeForecast(steps: readonly GridCell[], now: Date): ForecastSummary | null {
  const [currentStep] = getUpcomingSteps(steps, now);
  if (!currentStep) return null;

  const getBarIndex = (step: GridCell) =>
    Math.floor((getStepTime(step) - getStepTime(currentStep)) / BAR_DURATION_MS);
  const peakHeights = range(BAR_COUNT).map(
    (index) => max(steps, (step) => (getBarIndex(step) === index ? step.hs : null)) ?? null,
  );
  return { currentStep, peakHeights };
}
