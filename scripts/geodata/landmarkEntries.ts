import { least, max } from 'd3-array';

import { type Coordinates, getDistanceMeters } from '@/geo/coordinates';
import { MAX_PLACE_DISTANCE_METERS } from '@/places/spotName';

import type { CoastalTown } from './coastalTowns';
import { containsPoint, type Landmark } from './landmarks';
import type { NearbyTownFinder } from './nearbyTowns';
import {
  COUNTRY_RADIUS_METERS,
  createEntry,
  getFittingZoom,
  getSharedCodes,
  type PlaceEntry,
  selectMainTown,
} from './placeEntry';

/** A landmark ranks like its largest town, within these populations. */
const MIN_RANKING_POPULATION = 10_000;
const MAX_RANKING_POPULATION = 300_000;
/** Natural Earth marks small islands and capes with a point. */
const POINT_RADIUS_METERS = 20_000;
/** Natural Earth has some features in two parts, or as both a polygon and a point. */
const SAME_LANDMARK_DISTANCE_METERS = 1_500_000;
/** The name of a larger island says little about where on it a spot is. */
const MAX_NAMING_RADIUS_METERS = 120_000;
const SHORE_POINT_SPACING_METERS = 10_000;

/** What people call a landmark, where Natural Earth lacks it. */
const COMMON_NAMES: Record<string, string[]> = { Hawaii: ['Big Island', 'Hawaii Island'] };

function getRadiusMeters({ center, rings }: Landmark): number {
  return max(rings.flat(), (vertex) => getDistanceMeters(center, vertex)) ?? POINT_RADIUS_METERS;
}

function findTownsOn(landmark: Landmark, findNearbyTowns: NearbyTownFinder): CoastalTown[] {
  if (landmark.kind === 'sea') return [];
  return findNearbyTowns(landmark.center, getRadiusMeters(landmark)).filter(
    (town) => landmark.rings.length === 0 || containsPoint(landmark, town),
  );
}

/** A sea opens in its middle, and land at its main town, else on the shore nearest its middle. */
function selectPoint({ kind, center, rings }: Landmark, towns: CoastalTown[]): Coordinates {
  if (kind === 'sea' || rings.length === 0) return center;
  const shore = least(rings.flat(), (vertex) => getDistanceMeters(center, vertex));
  return selectMainTown(towns) ?? shore ?? center;
}

function createLandmarkEntry(landmark: Landmark, findNearbyTowns: NearbyTownFinder): PlaceEntry {
  const { kind, name, localName, translations, rings } = landmark;
  const towns = findTownsOn(landmark, findNearbyTowns);
  const point = selectPoint(landmark, towns);
  const neighbors = kind === 'sea' ? [] : findNearbyTowns(point, COUNTRY_RADIUS_METERS);
  const population = max(towns, (town) => town.population) ?? 0;
  return createEntry(point, {
    kind,
    name,
    synonyms: [localName, ...(COMMON_NAMES[name] ?? [])],
    alternateNames: translations,
    ...(towns.length > 0
      ? getSharedCodes(towns)
      : { countryCode: getSharedCodes(neighbors).countryCode }),
    population: Math.min(MAX_RANKING_POPULATION, Math.max(MIN_RANKING_POPULATION, population)),
    zoom: getFittingZoom(point, rings.flat()),
  });
}

/** Returns points along a small island or on a cape, which name the spots that no town names. */
function createShoreEntries(
  landmark: Landmark,
  { name, countryCode, regionCode }: PlaceEntry,
  findNearbyTowns: NearbyTownFinder,
): PlaceEntry[] {
  const { kind, center, rings } = landmark;
  if (kind !== 'island' && kind !== 'cape') return [];
  if (getRadiusMeters(landmark) > MAX_NAMING_RADIUS_METERS) return [];
  const entries: PlaceEntry[] = [];
  for (const point of rings.length > 0 ? rings.flat() : [center]) {
    const isNamed =
      entries.some((entry) => getDistanceMeters(entry, point) < SHORE_POINT_SPACING_METERS) ||
      findNearbyTowns(point, MAX_PLACE_DISTANCE_METERS).length > 0;
    if (!isNamed)
      entries.push(createEntry(point, { kind: 'shore', name, countryCode, regionCode }));
  }
  return entries;
}

export function createLandmarkEntries(
  landmarks: Landmark[],
  findNearbyTowns: NearbyTownFinder,
): PlaceEntry[] {
  const isRepeat = (landmark: Landmark, index: number) =>
    landmarks
      .slice(0, index)
      .some(
        ({ name, center }) =>
          name === landmark.name &&
          getDistanceMeters(center, landmark.center) < SAME_LANDMARK_DISTANCE_METERS,
      );
  return landmarks.flatMap((landmark, index) => {
    if (isRepeat(landmark, index)) return [];
    const entry = createLandmarkEntry(landmark, findNearbyTowns);
    return [entry, ...createShoreEntries(landmark, entry, findNearbyTowns)];
  });
}
