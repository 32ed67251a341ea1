import { type Coordinates, getDistanceMeters } from '@/geo/coordinates';
import type { TileLoader } from '@/places/basemapTiles';
import { findNearestShore } from '@/places/nearestShore';
import { toSearchKey } from '@/places/searchText';

import { findCoastDistanceMeters } from './coastalTowns';
import type { NearbyTownFinder } from './nearbyTowns';
import { COUNTRY_RADIUS_METERS, createEntry, getSharedCodes, type PlaceEntry } from './placeEntry';
import { readTideStations } from './tideDatabase';

/** Gauges on structures and inland waterways, whose names nobody looks for as a place. */
const TECHNICAL_NAME = /\d|\b(bridge|creek|river|canal|slough|bayou|platform|near|nr|icww|buoy)\b/;
const MAX_COAST_DISTANCE_METERS = 1_000;
const SAME_PLACE_DISTANCE_METERS = 30_000;
/** A station farther out is on a reef or a platform. */
const MAX_SHORE_DISTANCE_METERS = 30_000;
/** A station keeps its listed country when that has a town within this distance. */
const LISTED_COUNTRY_RADIUS_METERS = 500_000;

/** The database gives some stations their operator's country, such as the US for those in Fiji. */
function findCountryCode(
  point: Coordinates,
  listedCode: string,
  findNearbyTowns: NearbyTownFinder,
): string {
  const isConfirmed = findNearbyTowns(point, LISTED_COUNTRY_RADIUS_METERS).some(
    (town) => town.countryCode === listedCode,
  );
  if (isConfirmed) return listedCode;
  return getSharedCodes(findNearbyTowns(point, COUNTRY_RADIUS_METERS)).countryCode;
}

/** Returns the tide stations whose names add to `knownEntries`, such as Point Reyes. */
export async function createStationEntries(
  loadTile: TileLoader,
  knownEntries: PlaceEntry[],
  findNearbyTowns: NearbyTownFinder,
): Promise<PlaceEntry[]> {
  const entries: PlaceEntry[] = [];
  for (const station of await readTideStations()) {
    const point = { lat: station.latitude, lon: station.longitude };
    const key = toSearchKey(station.name);
    if (TECHNICAL_NAME.test(key)) continue;
    const isNamesake = (entry: PlaceEntry) =>
      Math.abs(entry.lat - point.lat) < 1 &&
      getDistanceMeters(entry, point) < SAME_PLACE_DISTANCE_METERS &&
      [entry.name, ...entry.alternateNames]
        .map(toSearchKey)
        .some(
          (entryKey) => entryKey.includes(key) || entryKey === key.replace(/ (harbou?r|port)$/, ''),
        );
    if (knownEntries.some(isNamesake) || entries.some(isNamesake)) continue;
    const coastMeters = (await findCoastDistanceMeters(loadTile, point)) ?? Infinity;
    if (coastMeters > MAX_COAST_DISTANCE_METERS) continue;
    if (!(await findNearestShore(loadTile, point, MAX_SHORE_DISTANCE_METERS))) continue;

    const countryCode = findCountryCode(point, station.country_code, findNearbyTowns);
    const { regionCode } = getSharedCodes(
      findNearbyTowns(point, SAME_PLACE_DISTANCE_METERS).filter(
        (town) => town.countryCode === countryCode,
      ),
    );
    entries.push(
      createEntry(point, { kind: 'station', name: station.name, countryCode, regionCode }),
    );
  }
  return entries;
}
