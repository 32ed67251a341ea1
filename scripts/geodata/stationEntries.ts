import { getDistanceMeters } from '@/geo/coordinates';
import type { TileLoader } from '@/places/basemapTiles';
import { toSearchKey } from '@/places/searchText';

import { findCoastDistanceMeters } from './coastalTowns';
import type { NearbyTownFinder } from './nearbyTowns';
import { createEntry, getSharedCodes, type PlaceEntry } from './placeEntry';
import { readTideStations } from './tideDatabase';

/** Gauges on structures and inland waterways, whose names nobody looks for as a place. */
const TECHNICAL_NAME = /\d|\b(bridge|creek|river|canal|slough|bayou|platform|near|nr|icww|buoy)\b/;
const MAX_COAST_DISTANCE_METERS = 1_000;
const SAME_PLACE_DISTANCE_METERS = 30_000;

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

    const countryCode = station.country_code;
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
