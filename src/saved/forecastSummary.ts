import { max } from 'd3-array';
import { millisecondsInHour } from 'date-fns/constants';

import type { GridCell } from '@/api/types';
import { getPeakHeights, getStepTime, getUpcomingSteps } from '@/forecast/forecastSteps';

export const MAX_BAR_COUNT = 10;

export interface ForecastSummary {
  currentStep: GridCell;
  /** The greatest height in each equal part of the remaining forecast; null where it has none. */
  peakHeights: (number | null)[];
  /** The length of the remaining forecast. */
  hourCount: number;
}

/** Returns null when the forecast has run out, as after days offline. */
export function summarizeForecast(steps: readonly GridCell[], now: Date): ForecastSummary | null {
  const upcomingSteps = getUpcomingSteps(steps, now);
  const [currentStep] = upcomingSteps;
  if (!currentStep) return null;

  const getHourOffset = (step: GridCell) =>
    (getStepTime(step) - getStepTime(currentStep)) / millisecondsInHour;
  const hourCount = max(upcomingSteps, getHourOffset) ?? 0;
  const barCount = Math.min(MAX_BAR_COUNT, upcomingSteps.length);
  const barDurationMs = ((hourCount + 1) * millisecondsInHour) / barCount;
  const peakHeights = getPeakHeights(steps, getStepTime(currentStep), barDurationMs, barCount);
  return { currentStep, peakHeights, hourCount };
}
