import { least } from 'd3-array';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/** A step is the closest to now until half past its hour. */
const STEP_REACH_MS = 30 * millisecondsInMinute;

/** A step further than this from now no longer describes the present. */
const OUTDATED_AFTER_MS = 90 * millisecondsInMinute;

/**
 * How long the current step stays fresh after a fetch: until the hour turns and at most 60 minutes.
 * When the server has only an old step, it is asked again every minute.
 */
export function getStepLifetimeMs(validTime: string, fetchedAt: number): number {
  const untilNextStepMs = Date.parse(validTime) + STEP_REACH_MS - fetchedAt;
  return Math.min(millisecondsInHour, Math.max(millisecondsInMinute, untilNextStepMs));
}

export function isStepOutdated(validTime: string, now: Date): boolean {
  return now.getTime() - Date.parse(validTime) > OUTDATED_AFTER_MS;
}

/** Returns the step whose valid time is closest to `time`, or undefined when there is none. */
export function findClosestStep<Step extends { validTime: string }>(
  steps: readonly Step[],
  time: number,
): Step | undefined {
  return least(steps, (step) => Math.abs(Date.parse(step.validTime) - time));
}
