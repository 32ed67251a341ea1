import { group } from 'd3-array';

import { toSearchKey } from '@/places/searchText';

import type { CoastalTown } from './coastalTowns';
import { readDivisionNames } from './geonames';
import type { NearbyTownFinder } from './nearbyTowns';
import {
  createEntry,
  getFittingZoom,
  getSharedCodes,
  type PlaceEntry,
  selectMainTown,
} from './placeEntry';

/** A county with fewer coastal towns is usually a municipality, which its town stands for. */
const MIN_TOWN_COUNT = 3;
/** The population at which a county ranks: below a well-known town of the same name. */
const RANKING_POPULATION = 9_000;
const NAMESAKE_DISTANCE_METERS = 10_000;

/** Returns GeoNames' second-level divisions, such as Cornwall, each at its main seaside town. */
export function createCountyEntries(
  towns: CoastalTown[],
  landmarks: PlaceEntry[],
  findNearbyTowns: NearbyTownFinder,
): PlaceEntry[] {
  const countyNames = readDivisionNames(2);
  const townsByCounty = group(towns, (town) =>
    [town.countryCode, town.regionCode, town.countyCode].join('.'),
  );
  return [...townsByCounty].flatMap(([countyId, countyTowns]) => {
    const name = countyNames.get(countyId);
    const mainTown = selectMainTown(countyTowns);
    if (!name || !mainTown || countyTowns.length < MIN_TOWN_COUNT) return [];
    const paddedKey = ` ${toSearchKey(name)} `;
    // Search already finds the town or island after which a county is named.
    const isNamesake = (place: Pick<PlaceEntry, 'name' | 'alternateNames'>) =>
      [place.name, ...place.alternateNames]
        .map(toSearchKey)
        .some((key) => paddedKey.includes(` ${key} `));
    const neighbors = [
      ...countyTowns,
      ...findNearbyTowns(mainTown, NAMESAKE_DISTANCE_METERS),
      ...landmarks.filter(
        (entry) => entry.kind !== 'shore' && entry.countryCode === mainTown.countryCode,
      ),
    ];
    // People do type "Orange County".
    if (!name.endsWith(' County') && neighbors.some(isNamesake)) return [];
    return createEntry(mainTown, {
      kind: 'region',
      name,
      ...getSharedCodes(countyTowns),
      population: RANKING_POPULATION,
      zoom: getFittingZoom(mainTown, countyTowns),
    });
  });
}
