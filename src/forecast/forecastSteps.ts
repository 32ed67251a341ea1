import { groups, max, range } from 'd3-array';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { GridCell } from '@/api/types';
import { findClosestStep, isStepOutdated } from '@/waves/modelTime';

import { getZonedDayIndex, getZonedHour } from './zonedTime';

/** The hour that picking a day selects: most people plan for the early morning. */
const MORNING_HOUR = 7;

export function getStepTime(step: GridCell): number {
  return Date.parse(step.validTime);
}

/** Drops the steps before the current one. Empty when the whole forecast is in the past. */
export function getUpcomingSteps(steps: readonly GridCell[], now: Date): GridCell[] {
  const currentStep = findClosestStep(steps, now.getTime());
  if (!currentStep || isStepOutdated(currentStep.validTime, now)) return [];
  return steps.slice(steps.indexOf(currentStep));
}

/** The greatest height in each of `count` intervals from `startTime` on; null where one has no step. */
export function getPeakHeights(
  steps: readonly GridCell[],
  startTime: number,
  intervalMs: number,
  count: number,
): (number | null)[] {
  const getIntervalIndex = (step: GridCell) =>
    Math.floor((getStepTime(step) - startTime) / intervalMs);
  return range(count).map(
    (index) => max(steps, (step) => (getIntervalIndex(step) === index ? step.hs : null)) ?? null,
  );
}

export interface ForecastDay {
  startTime: number;
  endTime: number;
  morningTime: number;
  steps: GridCell[];
}

/** Groups steps by calendar day in `timeZone`, without a last day that ends before its morning. */
export function groupStepsByDay(steps: readonly GridCell[], timeZone: string): ForecastDay[] {
  const lastTime = Math.max(...steps.map(getStepTime));
  return groups(steps, (step) => getZonedDayIndex(getStepTime(step), timeZone))
    .map(([, daySteps]) => {
      const time = Math.max(...daySteps.map(getStepTime));
      return {
        startTime: getZonedHour(time, timeZone, 0),
        endTime: getZonedHour(time, timeZone, 0, 1),
        morningTime: getZonedHour(time, timeZone, MORNING_HOUR),
        steps: daySteps,
      };
    })
    .filter((day, index) => index === 0 || day.morningTime <= lastTime);
}

/**
 * Returns the steps that the chart shows: the calendar day of `anchorTime`, or the first or last
 * 24 hours of the forecast where it covers only a part of that day.
 */
export function getChartSteps(
  steps: readonly GridCell[],
  anchorTime: number,
  timeZone: string,
): GridCell[] {
  const times = steps.map(getStepTime);
  const dayStartTime = getZonedHour(anchorTime, timeZone, 0);
  const latestStartTime = Math.max(...times) + millisecondsInHour - millisecondsInDay;
  const startTime = Math.max(Math.min(...times), Math.min(dayStartTime, latestStartTime));
  const endTime =
    startTime === dayStartTime
      ? getZonedHour(anchorTime, timeZone, 0, 1)
      : startTime + millisecondsInDay;
  return steps.filter((step) => getStepTime(step) >= startTime && getStepTime(step) < endTime);
}
