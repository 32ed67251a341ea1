export type UnitSystem = 'metric' | 'imperial';
export type WindUnit = 'knots' | 'milesPerHour' | 'kilometersPerHour' | 'metersPerSecond';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const METERS_PER_NAUTICAL_MILE = 1852;
const SECONDS_PER_HOUR = 3600;

/** Converts from the SI value (°C for temperatures) to each display unit. */
const CONVERSIONS = {
  meters: (meters: number) => meters,
  feet: (meters: number) => meters / METERS_PER_FOOT,
  kilometers: (meters: number) => meters / 1000,
  miles: (meters: number) => meters / METERS_PER_MILE,
  seconds: (seconds: number) => seconds,
  celsius: (celsius: number) => celsius,
  fahrenheit: (celsius: number) => celsius * 1.8 + 32,
  metersPerSecond: (speed: number) => speed,
  knots: (speed: number) => (speed * SECONDS_PER_HOUR) / METERS_PER_NAUTICAL_MILE,
  milesPerHour: (speed: number) => (speed * SECONDS_PER_HOUR) / METERS_PER_MILE,
  kilometersPerHour: (speed: number) => (speed * SECONDS_PER_HOUR) / 1000,
};

export type Unit = keyof typeof CONVERSIONS;

export function convertToUnit(siValue: number, unit: Unit): number {
  return CONVERSIONS[unit](siValue);
}

export type Measure = 'height' | 'distance' | 'period' | 'temperature' | 'windSpeed';

export function getDisplayUnits(units: UnitSystem, windUnit: WindUnit): Record<Measure, Unit> {
  const isMetric = units === 'metric';
  return {
    height: isMetric ? 'meters' : 'feet',
    distance: isMetric ? 'kilometers' : 'miles',
    period: 'seconds',
    temperature: isMetric ? 'celsius' : 'fahrenheit',
    windSpeed: windUnit,
  };
}
