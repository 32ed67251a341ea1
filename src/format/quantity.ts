import type { TFunction } from 'i18next';

import { wrapBearing } from '@/geo/coordinates';

import { convertToUnit, type Measure, type Unit } from './units';

/** Display text with the words that a screen reader says for it. */
export interface Phrase {
  text: string;
  spoken: string;
}

export interface Quantity extends Phrase {
  /** The number alone, or "–". */
  value: string;
  /** The unit's symbol; empty when the value is missing. */
  unit: string;
}

const MISSING_VALUE = '–';

// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

function getDecimalCount(measure: Measure, displayValue: number): number {
  if (measure === 'height' || measure === 'temperature') return 1;
  return measure === 'distance' && displayValue < 9.95 ? 1 : 0;
}

function formatNumber(value: number, decimalCount: number): string {
  // Rounding first keeps -0.04 from printing as "-0.0".
  const digits = Number(value.toFixed(decimalCount)).toFixed(decimalCount);
  return digits.replace('-', '−').replace(/\B(?=(\d{3})+$)/g, ',');
}

function formatMissing(t: TFunction): Quantity {
  return { value: MISSING_VALUE, unit: '', text: MISSING_VALUE, spoken: t('format.missing') };
}

export function formatQuantity(
  t: TFunction,
  measure: Measure,
  unit: Unit,
  siValue: number | null,
): Quantity {
  if (siValue === null) return formatMissing(t);
  const displayValue = convertToUnit(siValue, unit);
  const value = formatNumber(displayValue, getDecimalCount(measure, displayValue));
  const symbol = t(`format.unitSymbols.${unit}`);
  return {
    value,
    unit: symbol,
    text: `${value} ${symbol}`,
    spoken: t(`format.unitNames.${unit}`, { value }),
  };
}

/** "WNW", spoken as "west-northwest". */
export function formatCompassPoint(t: TFunction, degrees: number | null): Phrase {
  if (degrees === null) return formatMissing(t);
  const point = COMPASS_POINTS[Math.round(wrapBearing(degrees) / 22.5)] ?? 'N';
  return { text: t(`format.compassSymbols.${point}`), spoken: t(`format.compassNames.${point}`) };
}

/** "WNW 298°", spoken as "west-northwest, 298 degrees". */
export function formatDirection(t: TFunction, degrees: number | null): Phrase {
  if (degrees === null) return formatMissing(t);
  const point = formatCompassPoint(t, degrees);
  const wholeDegrees = wrapBearing(Math.round(degrees));
  return {
    text: `${point.text} ${wholeDegrees}°`,
    spoken: t('format.spokenDirection', { point: point.spoken, degrees: wholeDegrees }),
  };
}
