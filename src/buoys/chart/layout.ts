import { extent, pairs, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { getWallClock, getZonedDayIndex, getZonedHour } from '@/forecast/zonedTime';
import { formatUtcDay } from '@/format/time';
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
  timeZone: string;
  width: number;
}

function getValueDomain(displayValues: number[], measure: ChartMeasure): [number, number] {
  const [minimum = 0, maximum = 0] = extent(displayValues);
  if (measure !== 'temperature') return [0, Math.max(maximum, MIN_VALUE_SPAN)];
  return [minimum - MIN_VALUE_SPAN / 2, maximum + MIN_VALUE_SPAN / 2];
}

/** Maps times and SI values to points. Ticks are round in `unit`; days are those of `timeZone`. */
export function createChartLayout({
  series,
  measure,
  unit,
  startTime,
  nowTime,
  timeZone,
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

  const dayCount = getZonedDayIndex(endTime, timeZone) - getZonedDayIndex(startTime, timeZone) + 1;
  const dayStarts = range(dayCount).map((offset) => getZonedHour(startTime, timeZone, 0, offset));
  return {
    timeZone,
    plotWidth,
    nowX: timeScale(nowTime),
    getX: (time: number) => timeScale(time),
    getY: (siValue: number) => valueScale(convertToUnit(siValue, unit)),
    getTime: (x: number) => timeScale.invert(x),
    valueTicks: valueScale
      .ticks(VALUE_TICK_COUNT)
      .map((value) => ({ y: valueScale(value), label: formatTick(value) })),
    days: pairs([...dayStarts, endTime], (time, nextTime) => ({
      label: formatUtcDay(getWallClock(time, timeZone), 'EEE'),
      startX: timeScale(time),
      endX: timeScale(nextTime),
    })),
  };
}

export type ChartLayout = ReturnType<typeof createChartLayout>;
