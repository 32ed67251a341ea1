import type { TFunction } from 'i18next';

import type { Coordinates } from '@/geo/coordinates';

import { formatCompassPoint, formatDirection, formatQuantity, type Phrase } from './quantity';
import { formatAge, formatHour, formatTime, formatTimestamp } from './time';
import type { Measure, Unit } from './units';

/** "36.89° N, 122.07° W". */
function formatCoordinates(t: TFunction, { lat, lon }: Coordinates): Phrase {
  const formatPair = (names: 'compassSymbols' | 'compassNames') => {
    const latitudePoint = t(`format.${names}.${lat < 0 ? 'S' : 'N'}`);
    const longitudePoint = t(`format.${names}.${lon < 0 ? 'W' : 'E'}`);
    return `${Math.abs(lat).toFixed(2)}° ${latitudePoint}, ${Math.abs(lon).toFixed(2)}° ${longitudePoint}`;
  };
  return { text: formatPair('compassSymbols'), spoken: formatPair('compassNames') };
}

/** Binds the formatting functions to the user's language, units and clock. Inputs are SI. */
export function createFormatter(
  t: TFunction,
  displayUnits: Record<Measure, Unit>,
  uses24HourClock: boolean,
) {
  const bindMeasure = (measure: Measure) => (siValue: number | null) =>
    formatQuantity(t, measure, displayUnits[measure], siValue);

  return {
    /** Cheaper than `useTranslation`, for components that render on every step of a drag. */
    t,
    displayUnits,
    formatHeight: bindMeasure('height'),
    formatDistance: bindMeasure('distance'),
    formatPeriod: bindMeasure('period'),
    formatTemperature: bindMeasure('temperature'),
    formatWindSpeed: bindMeasure('windSpeed'),
    formatCompassPoint: (degrees: number | null) => formatCompassPoint(t, degrees),
    formatDirection: (degrees: number | null) => formatDirection(t, degrees),
    formatCoordinates: (point: Coordinates) => formatCoordinates(t, point),
    formatTime: (date: Date) => formatTime(date, uses24HourClock),
    formatHour: (date: Date) => formatHour(date, uses24HourClock),
    formatTimestamp: (date: Date, now: Date) => formatTimestamp(date, now, uses24HourClock),
    formatAge: (date: Date, now: Date) => formatAge(t, date, now),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
