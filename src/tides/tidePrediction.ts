import { createTidePredictor } from '@neaps/tide-predictor';
import { bisector } from 'd3-array';
import { addHours } from 'date-fns';

import type { TideStation } from './tideStations';

/** Linear interpolation between samples this close is within 2 cm on a 10 m tide. */
const CURVE_STEP_SECONDS = 900;
/** A subordinate station's time offsets can move an extreme from this far outside the period. */
const EXTREME_MARGIN_HOURS = 14;

export interface TideLevel {
  time: Date;
  /** Height above the station's datum. */
  levelMeters: number;
}

export interface TideExtreme extends TideLevel {
  kind: 'high' | 'low';
}

export interface TidePrediction {
  /** A sample on every quarter hour, covering the whole period. */
  curve: TideLevel[];
  /** The highs and lows within the period, oldest first. */
  extremes: TideExtreme[];
}

export function predictTides(station: TideStation, start: Date, end: Date): TidePrediction {
  const { constituents, meanLevelMeters, offsets } = station;
  const predictor = createTidePredictor(constituents, { offset: meanLevelMeters });
  const curve = predictor
    .getTimelinePrediction({ start, end, offsets, timeFidelity: CURVE_STEP_SECONDS })
    .map(({ time, level }) => ({ time, levelMeters: level }));
  const extremes = predictor
    .getExtremesPrediction({
      start: addHours(start, -EXTREME_MARGIN_HOURS),
      end: addHours(end, EXTREME_MARGIN_HOURS),
      offsets,
    })
    .filter(({ time }) => time >= start && time <= end)
    .map(({ time, level, high }): TideExtreme => ({
      time,
      levelMeters: level,
      kind: high ? 'high' : 'low',
    }));
  return { curve, extremes };
}

const timeBisector = bisector((level: TideLevel) => level.time);

/** Interpolates the curve, which is cheap enough for scrubbing. Null outside the predicted period. */
export function getTideLevelMeters({ curve }: TidePrediction, time: Date): number | null {
  const index = timeBisector.left(curve, time, 1);
  const before = curve[index - 1];
  const after = curve[index];
  if (!before || !after || time < before.time) return null;
  const fraction = (time.getTime() - before.time.getTime()) / (CURVE_STEP_SECONDS * 1000);
  return before.levelMeters + fraction * (after.levelMeters - before.levelMeters);
}

/** Returns the highs and lows after `time`. The tide is rising when the first one is a high. */
export function getNextExtremes({ extremes }: TidePrediction, time: Date): TideExtreme[] {
  return extremes.slice(timeBisector.right(extremes, time));
}
