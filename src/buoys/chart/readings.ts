import { bisector } from 'd3-array';
import { millisecondsInHour } from 'date-fns/constants';

import type { ChartSeries, Sample } from './series';

/** The value of every line at one position of the cursor. `observed` is null in the forecast. */
export interface Reading extends Record<keyof ChartSeries, number | null> {
  time: number;
}

const timeBisector = bisector((entry: { time: number }) => entry.time);

/** Returns the hourly estimates' value at `time`, or null when a neighbouring hour is missing. */
function interpolateEstimate(estimates: readonly Sample[], time: number): number | null {
  const index = timeBisector.left(estimates, time);
  const previous = estimates[index - 1];
  const next = estimates[index];
  if (next?.time === time) return next.value;
  if (!previous || !next || next.time - previous.time > millisecondsInHour) return null;
  const fraction = (time - previous.time) / (next.time - previous.time);
  return previous.value + fraction * (next.value - previous.value);
}

/** The cursor's positions, oldest first: every observation, then the model's future hours. */
export function listReadings({ observed, gust, model }: ChartSeries, nowTime: number): Reading[] {
  const gustsByTime = new Map(gust.map(({ time, value }) => [time, value]));
  const forecastStartTime = Math.max(nowTime, observed.at(-1)?.time ?? nowTime);
  return [
    ...observed.map(({ time, value }) => ({
      time,
      observed: value,
      gust: gustsByTime.get(time) ?? null,
      model: interpolateEstimate(model, time),
    })),
    ...model
      .filter(({ time }) => time > forecastStartTime)
      .map(({ time, value }) => ({ time, observed: null, gust: null, model: value })),
  ];
}

export function findClosestReading(readings: readonly Reading[], time: number) {
  return readings[timeBisector.center(readings, time)];
}

/** Returns the first reading at least an hour from `time` in `direction`, or the last one there. */
export function findAdjacentReading(readings: readonly Reading[], time: number, direction: 1 | -1) {
  return direction === 1
    ? (readings.find((reading) => reading.time >= time + millisecondsInHour) ?? readings.at(-1))
    : (readings.findLast((reading) => reading.time <= time - millisecondsInHour) ?? readings[0]);
}
