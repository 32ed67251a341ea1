import { pairs } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { millisecondsInHour } from 'date-fns/constants';

import type { GridCell } from '@/api/types';

import { getStepTime } from './forecastSteps';

const LABEL_INTERVAL_MS = 3 * millisecondsInHour;
/** Half the width of a value label, which must not cross the chart's edge. */
const LABEL_MARGIN = 12;

/** A calm forecast keeps short bars instead of filling the chart. */
const MIN_AXIS_METERS = 1.5;

export interface ChartColumn {
  step: GridCell;
  left: number;
  width: number;
  /** The position of the step's valid time. */
  x: number;
}

export interface ChartLayout {
  width: number;
  startTime: number;
  endTime: number;
  timeScale: ScaleLinear<number, number>;
  columns: ChartColumn[];
  /** The columns that carry numbers, 3 hours apart. */
  labeledColumns: ChartColumn[];
}

/** Gives each step the span of time in which it is the closest, so 3-hourly steps are wider. */
export function createChartLayout(steps: readonly GridCell[], width: number): ChartLayout {
  const gaps = pairs(steps.map(getStepTime), (time, nextTime) => nextTime - time);
  const spans = steps.map((step, index) => {
    const time = getStepTime(step);
    const gapBefore = gaps[index - 1] ?? gaps[index] ?? millisecondsInHour;
    const gapAfter = gaps[index] ?? gapBefore;
    return { step, time, start: time - gapBefore / 2, end: time + gapAfter / 2 };
  });
  const startTime = spans[0]?.start ?? 0;
  const endTime = spans.at(-1)?.end ?? 0;
  const timeScale = scaleLinear([startTime, endTime], [0, width]);

  const columns = spans.map(({ step, time, start, end }) => ({
    step,
    left: timeScale(start),
    width: timeScale(end) - timeScale(start),
    x: timeScale(time),
  }));
  const labeledColumns = selectLabeledColumns(columns, width);
  return { width, startTime, endTime, timeScale, columns, labeledColumns };
}

function selectLabeledColumns(columns: ChartColumn[], width: number): ChartColumn[] {
  const labeledColumns: ChartColumn[] = [];
  for (const column of columns) {
    const previous = labeledColumns.at(-1);
    const isInside = column.x >= LABEL_MARGIN && column.x <= width - LABEL_MARGIN;
    const isClear =
      !previous || getStepTime(column.step) - getStepTime(previous.step) >= LABEL_INTERVAL_MS;
    if (isInside && isClear) labeledColumns.push(column);
  }
  return labeledColumns;
}

/** The top of the height axis. One value serves the whole forecast, so that days compare. */
export function getAxisMaxMeters(steps: readonly GridCell[]): number {
  return Math.max(MIN_AXIS_METERS, ...steps.map((step) => step.hs));
}
