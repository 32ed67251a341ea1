import type { Station as PredictorStation } from '@neaps/tide-predictor';
import { sort, sum } from 'd3-array';

// The app's `npm ci` does not install this package, so tsc and ESLint must not resolve it.
const DATABASE_PACKAGE = '@neaps/tide-database';

export interface Station extends PredictorStation {
  kind: 'tide' | 'current';
  country_code: string;
  attribution: string;
  license: { commercial_use: boolean };
}

/** Below this sum of the main constituents a gauge is on a lake or river with no tide to show. */
const MIN_TIDAL_AMPLITUDE_METERS = 0.03;
const MAIN_CONSTITUENTS = ['M2', 'S2', 'K1', 'O1'];

export function getMeanLevelMeters({ datums, chart_datum: chartDatum = '' }: Station): number {
  return (datums.MSL ?? NaN) - (datums[chartDatum] ?? NaN);
}

function isUsable(station: Station): boolean {
  const tidalAmplitude = sum(station.harmonic_constituents, ({ name, amplitude }) =>
    MAIN_CONSTITUENTS.includes(name) ? amplitude : 0,
  );
  return (
    station.kind === 'tide' &&
    station.license.commercial_use &&
    Number.isFinite(getMeanLevelMeters(station)) &&
    tidalAmplitude >= MIN_TIDAL_AMPLITUDE_METERS
  );
}

/** Returns the stations that have a tide and allow commercial use, sorted by latitude. */
export async function readTideStations(): Promise<Station[]> {
  const database: { stations: Station[] } = await import(DATABASE_PACKAGE);
  return sort(database.stations.filter(isUsable), (station) => station.latitude);
}
