import { median, pairs } from 'd3-array';
import { millisecondsInHour } from 'date-fns/constants';

import type { BuoyHistory, ModelEstimate } from '@/api/types';

import type { ObservationField } from '../latestObservation';

export const CHART_MEASURES = ['height', 'period', 'temperature', 'windSpeed'] as const;
export type ChartMeasure = (typeof CHART_MEASURES)[number];

/** `time` is in milliseconds since the epoch and `value` is SI. */
export interface Sample {
  time: number;
  value: number;
}

/** The lines of one chart, each oldest first. */
export type ChartSeries = Record<'observed' | 'gust' | 'model', Sample[]>;

interface SeriesFields {
  observed: ObservationField;
  gust?: ObservationField;
  model?: Exclude<keyof ModelEstimate, 'time'>;
}

const FIELDS: Record<ChartMeasure, SeriesFields> = {
  height: { observed: 'wvht', model: 'hs' },
  period: { observed: 'dpd', model: 'tp' },
  temperature: { observed: 'wtmp' },
  windSpeed: { observed: 'wspd', gust: 'gst', model: 'windSpeed' },
};

/** A line continues across one missed sample, and breaks at two. */
const GAP_INTERVAL_COUNT = 2.5;
/** NDBC's 10-minute buoys report waves at uneven intervals within each hour. */
const MIN_GAP_MS = millisecondsInHour;
/** Keeps a few scattered samples from being taken for a slow cadence. */
const MAX_GAP_MS = 3 * millisecondsInHour;

function extractSamples<Field extends string>(
  rows: readonly ({ time: string } & Record<NoInfer<Field>, number | null>)[],
  field: Field | undefined,
  startTime: number,
): Sample[] {
  if (!field) return [];
  return rows.flatMap((row) => {
    const time = Date.parse(row.time);
    const value: number | null = row[field];
    return value === null || time < startTime ? [] : [{ time, value }];
  });
}

export function buildSeries(
  history: BuoyHistory,
  measure: ChartMeasure,
  startTime: number,
): ChartSeries {
  const fields = FIELDS[measure];
  return {
    observed: extractSamples(history.observations, fields.observed, startTime),
    gust: extractSamples(history.observations, fields.gust, startTime),
    model: extractSamples(history.modelEstimates, fields.model, startTime),
  };
}

/** Splits samples into continuous segments. What counts as a gap follows their median interval. */
export function splitAtGaps(samples: readonly Sample[]): Sample[][] {
  const intervalMs = median(pairs(samples, (first, second) => second.time - first.time)) ?? 0;
  const gapMs = Math.min(MAX_GAP_MS, Math.max(MIN_GAP_MS, GAP_INTERVAL_COUNT * intervalMs));
  const segments: Sample[][] = [];
  for (const sample of samples) {
    const segment = segments.at(-1);
    const previous = segment?.at(-1);
    if (segment && previous && sample.time - previous.time <= gapMs) segment.push(sample);
    else segments.push([sample]);
  }
  return segments;
}
