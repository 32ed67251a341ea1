import { greatest, quantile } from 'd3-array';

import { type Coordinates, getDistanceMeters, toRadians } from '@/geo/coordinates';
import { COASTAL_ZOOM } from '@/map/camera';
import type { PlaceKind } from '@/places/placeTable';

import type { CoastalTown } from './coastalTowns';

/** One row of coastal-places.tsv, before it is formatted. */
export interface PlaceEntry extends Coordinates {
  kind: PlaceKind;
  name: string;
  /** Further names that rank like `name`. */
  synonyms: string[];
  /** Names that rank below `name`. */
  alternateNames: string[];
  /** Both codes are empty when unknown, or when the place spans several. */
  countryCode: string;
  regionCode: string;
  population: number;
  coastKm: number;
  zoom?: number;
}

/** A place without a town takes the country of the towns within this distance. */
export const COUNTRY_RADIUS_METERS = 150_000;

const MIN_ZOOM = 2;
/** Half the width of a 390 pt map on the equator at COASTAL_ZOOM. */
const COASTAL_VIEW_RADIUS_METERS = 60_000;
/** Leaves outlying islets out of the view. */
const VISIBLE_FRACTION = 0.9;

/** Returns an entry with no country, no population and no further names, except those in `fields`. */
export function createEntry(
  { lat, lon }: Coordinates,
  fields: Pick<PlaceEntry, 'kind' | 'name'> & Partial<PlaceEntry>,
): PlaceEntry {
  const names = { synonyms: [], alternateNames: [] };
  return {
    lat,
    lon,
    ...names,
    countryCode: '',
    regionCode: '',
    population: 0,
    coastKm: 0,
    ...fields,
  };
}

/** Returns the codes that all of `towns` have in common. */
export function getSharedCodes(towns: CoastalTown[]) {
  const getSharedCode = (key: 'countryCode' | 'regionCode') => {
    const [code = '', ...otherCodes] = new Set(towns.map((town) => town[key]).filter(Boolean));
    return otherCodes.length === 0 ? code : '';
  };
  const countryCode = getSharedCode('countryCode');
  return { countryCode, regionCode: countryCode && getSharedCode('regionCode') };
}

/** Returns the most populous town, discounted by its distance from the coast. */
export function selectMainTown(towns: CoastalTown[]): CoastalTown | undefined {
  return greatest(towns, (town) => (town.population + 1) / (town.coastKm + 1));
}

/** Returns the zoom, at most COASTAL_ZOOM, at which a map on `center` shows most of `points`. */
export function getFittingZoom(center: Coordinates, points: Coordinates[]): number {
  const radiusMeters =
    quantile(points, VISIBLE_FRACTION, (point) => getDistanceMeters(center, point)) ?? 0;
  const viewRadiusMeters = COASTAL_VIEW_RADIUS_METERS * Math.cos(toRadians(center.lat));
  const zoom = COASTAL_ZOOM - Math.log2(Math.max(1, radiusMeters / viewRadiusMeters));
  return Number(Math.max(MIN_ZOOM, zoom).toFixed(1));
}
