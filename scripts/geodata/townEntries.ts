import { getDistanceMeters } from '@/geo/coordinates';
import { createDirections, ZERO_OFFSET } from '@/geo/offset';
import type { TileLoader } from '@/places/basemapTiles';
import { renderSurfaceMask } from '@/places/renderSurfaceMask';
import { toSearchKey } from '@/places/searchText';
import { findOpenDirections } from '@/places/surfaceMask';
import { findWaterPoint } from '@/places/waterPoint';

import type { CoastalTown } from './coastalTowns';
import type { NearbyTownFinder } from './nearbyTowns';
import type { PlaceEntry } from './placeEntry';

/** Smaller towns rarely have an English name of their own, and would double the file. */
const MIN_POPULATION_FOR_ALTERNATE_NAMES = 5_000;
/** Leaves out GeoNames' machine transliterations (lower case) and airport codes (upper case). */
const LATIN_NAME = /^(?=.*\p{Ll})\p{Lu}[\p{Script=Latin}\p{M}'’ʻ. -]{3,}$/u;
/** The Unicode scripts behind ISO 15924's compound codes. */
const COMPOUND_SCRIPTS: Record<string, string> = {
  Hans: 'Han',
  Hant: 'Han',
  Jpan: 'Han',
  Kore: 'Hangul',
};

const PARENT_TOWN_DISTANCE_METERS = 15_000;
/** The newer extract has no feature codes, so its towns this close to a city count as sections. */
const CITY_RADIUS_METERS = 6_000;
const MIN_CITY_POPULATION = 100_000;
const SEASIDE_NAME = /\b(beach|bay|harbou?r|point|heads?|cove|island|playa|praia|plage|marina)\b/;
const INNER_CITY_NAME = /\b(chinatown|downtown|district|cent(er|re|ro|ral)|city|old town)\b/;
const MAX_BEACH_DISTANCE_METERS = 2_500;
const OPEN_SEA_RANGE_METERS = 20_000;
const OPEN_SEA_CELL_METERS = 200;
const OPEN_SEA_DIRECTIONS = createDirections(32);
const MIN_OPEN_DIRECTION_COUNT = 4;

function getSynonyms({ name, alternateNames }: CoastalTown): string[] {
  // People may know a town by the other half of its full name, as with Soorts-Hossegor.
  const fullName = alternateNames.find(
    (alternate) => alternate.startsWith(`${name}-`) || alternate.endsWith(`-${name}`),
  );
  return fullName ? [fullName] : [];
}

/** Keeps the names in the Latin script and in the script of the town's country. */
function selectAlternateNames({ alternateNames, countryCode, population }: CoastalTown): string[] {
  if (population < MIN_POPULATION_FOR_ALTERNATE_NAMES) return [];
  const { script = 'Latn' } = new Intl.Locale('und', { region: countryCode }).maximize();
  const localName = new RegExp(`^[\\p{Script=${COMPOUND_SCRIPTS[script] ?? script}} -]+$`, 'u');
  return alternateNames.filter(
    (name) =>
      !name.includes(' - ') &&
      (LATIN_NAME.test(name) || (script !== 'Latn' && localName.test(name))),
  );
}

function isSectionOfTown(town: CoastalTown, findNearbyTowns: NearbyTownFinder): boolean {
  if (town.isNeighborhood) {
    return findNearbyTowns(town, PARENT_TOWN_DISTANCE_METERS).some(
      (other) => !other.isNeighborhood && other.population > town.population,
    );
  }
  return (
    town.population === 0 &&
    findNearbyTowns(town, CITY_RADIUS_METERS).some(
      (other) => other.population >= MIN_CITY_POPULATION,
    )
  );
}

/** True for Bondi Beach, by its name, and for Waikīkī, by the open sea in front of it. */
async function isBeachDistrict(loadTile: TileLoader, town: CoastalTown): Promise<boolean> {
  const key = toSearchKey(town.name);
  if (town.coastKm * 1000 > MAX_BEACH_DISTANCE_METERS || INNER_CITY_NAME.test(key)) return false;
  if (SEASIDE_NAME.test(key)) return true;
  const water = await findWaterPoint(loadTile, town);
  if (!water || getDistanceMeters(town, water) > MAX_BEACH_DISTANCE_METERS) return false;
  const mask = await renderSurfaceMask(
    loadTile,
    water,
    OPEN_SEA_RANGE_METERS,
    OPEN_SEA_CELL_METERS,
  );
  const openDirections = findOpenDirections(
    mask,
    ZERO_OFFSET,
    OPEN_SEA_DIRECTIONS,
    OPEN_SEA_RANGE_METERS,
  );
  return openDirections.length >= MIN_OPEN_DIRECTION_COUNT;
}

export async function createTownEntries(
  loadTile: TileLoader,
  towns: CoastalTown[],
  findNearbyTowns: NearbyTownFinder,
): Promise<PlaceEntry[]> {
  const entries: PlaceEntry[] = [];
  for (const town of towns) {
    const isNeighborhood =
      isSectionOfTown(town, findNearbyTowns) && !(await isBeachDistrict(loadTile, town));
    entries.push({
      ...town,
      kind: isNeighborhood ? 'neighborhood' : 'town',
      synonyms: getSynonyms(town),
      alternateNames: selectAlternateNames(town),
    });
  }
  return entries;
}
