import { convertToUnit, type Unit } from '@/format/units';

import { MAX_SCALE_METERS } from './heightScale';

const INNER_TICKS_METERS = [0.5, 1, 2, 4, 6];
const INNER_TICKS_FEET = [1, 3, 6, 12, 20];

/** The axis is a square root, which gives everyday heights most of the width. */
export function getAxisFraction(height: number, maximum = MAX_SCALE_METERS): number {
  return Math.sqrt(Math.min(1, height / maximum));
}

/** The labelled values after 0, in `unit`. */
export function getLegendLabels(unit: Unit) {
  const maximum = convertToUnit(MAX_SCALE_METERS, unit);
  const values = unit === 'feet' ? INNER_TICKS_FEET : INNER_TICKS_METERS;
  return {
    innerTicks: values.map((value) => ({ value, fraction: getAxisFraction(value, maximum) })),
    maximumLabel: `${Math.round(maximum)}+`,
  };
}
