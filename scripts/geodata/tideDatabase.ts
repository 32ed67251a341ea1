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

/** Shore stations that the database puts in open sea, most by the sign of their longitude. */
const MISPLACED_STATION_IDS = [
  'noaa/6835001', // Djakarta
  'noaa/TPT2871', // Nandi Waters
  'noaa/TPT2891', // Niue Island
  'noaa/TPT2893', // Neiafu
  'noaa/TPT2897', // Nomuka
  'noaa/TWC0279', // San Lorenzo
  'noaa/TWC0401', // Isla Guadalupe
  'noaa/TWC2321', // Etienne Bay
  'ticon/boat_cove-rbct-nzl-ttw',
  'ticon/fishing_rock-rfrt-nzl-ttw',
  'ticon/owenga-chit-nzl-ttw',
  'ticon/tubuai-113-fra-refmar',
];

export function getMeanLevelMeters({ datums, chart_datum: chartDatum = '' }: Station): number {
  return (datums.MSL ?? NaN) - (datums[chartDatum] ?? NaN);
}

function isUsable(station: Station): boolean {
  const tidalAmplitude = sum(station.harmonic_constituents, ({ name, amplitude }) =>
    MAIN_CONSTITUENTS.includes(name) ? amplitude : 0,
  );
  return (
    station.kind === 'tide' &&
    !MISPLACED_STATION_IDS.includes(station.id) &&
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
