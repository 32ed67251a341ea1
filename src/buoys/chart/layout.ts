import { extent, pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { eachDayOfInterval } from 'date-fns';

import { convertToUnit, type Unit } from '@/format/units';

import type { ChartMeasure, ChartSeries } from './series';

export const PLOT_TOP = 16;
export const PLOT_BOTTOM = 150;
export const CHART_HEIGHT = 174;
export const VALUE_AXIS_WIDTH = 30;

const VALUE_TICK_COUNT = 4;
/** In display units. It keeps a flat sea or a steady temperature from filling the chart with noise. */
const MIN_VALUE_SPAN = 1;

interface LayoutInput {
  series: ChartSeries;
  measure: ChartMeasure;
  unit: Unit;
  startTime: number;
  nowTime: number;
  width: number;
}

function getValueDomain(displayValues: number[], measure: ChartMeasure): [number, number] {
  const [minimum = 0, maximum = 0] = extent(displayValues);
  if (measure !== 'temperature') return [0, Math.max(maximum, MIN_VALUE_SPAN)];
  return [minimum - MIN_VALUE_SPAN / 2, maximum + MIN_VALUE_SPAN / 2];
}

/** Maps times and SI values to points. Ticks are round in `unit`; days are the phone's. */
export function createChartLayout({
  series,
  measure,
  unit,
  startTime,
  nowTime,
  width,
}: LayoutInput) {
  const samples = Object.values(series).flat();
  const plotWidth = Math.max(0, width - VALUE_AXIS_WIDTH);
  const endTime = Math.max(nowTime, ...samples.map(({ time }) => time));
  const timeScale = scaleLinear([startTime, endTime], [0, plotWidth]).clamp(true);

  const displayValues = samples.map(({ value }) => convertToUnit(value, unit));
  const valueDomain = getValueDomain(displayValues, measure);
  const valueScale = scaleLinear(valueDomain, [PLOT_BOTTOM, PLOT_TOP]).nice(VALUE_TICK_COUNT);
  const formatTick = valueScale.tickFormat(VALUE_TICK_COUNT, '~f');

  const dayStarts = eachDayOfInterval({ start: startTime, end: endTime });
  return {
    plotWidth,
    nowX: timeScale(nowTime),
    getX: (time: number) => timeScale(time),
    getY: (siValue: number) => valueScale(convertToUnit(siValue, unit)),
    getTime: (x: number) => timeScale.invert(x),
    valueTicks: valueScale
      .ticks(VALUE_TICK_COUNT)
      .map((value) => ({ y: valueScale(value), label: formatTick(value) })),
    days: pairs([...dayStarts, new Date(endTime)], (date, nextDate) => ({
      date,
      startX: timeScale(date),
      endX: timeScale(nextDate),
    })),
  };
}

export type ChartLayout = ReturnType<typeof createChartLayout>;
