import { type Coordinates, getDistanceMeters, METERS_PER_DEGREE } from '@/geo/coordinates';

import { parsePlaceQuery, type PlaceQuery } from './placeQuery';
import {
  parsePlaceRow,
  type Place,
  type PlaceRecord,
  type PlaceTable,
  type Region,
  toPlace,
} from './placeTable';
import { getMatchQuality, matchesEveryWord, MatchQuality, toSearchKey } from './searchText';

const RESULT_COUNT = 20;
const ROWS_PER_TASK = 2_000;
const BUCKET_PREFIX_LENGTH = 3;
/** One or two letters match thousands of towns, so they list only those with this many people. */
const MIN_POPULATION_BY_PREFIX_LENGTH = [Infinity, 100_000, 10_000, 0];
/** Stands in for smaller and unknown populations. */
const MIN_POPULATION = 500;

// One point of score is worth a tenfold population.
const SCORE_BY_MATCH_QUALITY = [-Infinity, 0, 1, 2.5];
/** A region or country, such as "Bali", ranks its towns above names that only start with the query. */
const AREA_MATCH_SCORE = 1.5;
const AREA_RESULT_COUNT = 5;
const MAX_PROXIMITY_SCORE = 3;
const PROXIMITY_RANGE_METERS = 600_000;

interface Entry {
  key: string;
  record: PlaceRecord;
  populationScore: number;
}

/** Returns the 20 best matches, best first. Places around `near` rank higher. */
export type PlaceSearch = (query: string, near?: Coordinates) => Place[];

/** Indexes the table in short tasks, so that the keyboard and the sheet stay responsive. */
export async function buildPlaceSearch({ regions, rows }: PlaceTable): Promise<PlaceSearch> {
  const buckets = new Map<string, Entry[]>();
  const largestTownsByArea = new Map<string, Result[]>();
  const areaKeys = regions.map(({ name, country }) => [name, country].map(toSearchKey));
  for (let start = 0; start < rows.length; start += ROWS_PER_TASK) {
    for (const record of rows.slice(start, start + ROWS_PER_TASK).map(parsePlaceRow)) {
      indexNames(buckets, record);
      indexAreas(largestTownsByArea, areaKeys[record.regionIndex] ?? [], record);
    }
    await new Promise((resolve) => setTimeout(resolve));
  }

  return (query, near) => {
    const results: Result[] = [];
    for (const reading of parsePlaceQuery(query)) {
      const isInRegion = createRegionFilter(reading, regions);
      const { nameKey, needsExactName } = reading;
      const getProximity = (place: Coordinates) => (near ? getProximityScore(place, near) : 0);
      const bucket = buckets.get(nameKey.slice(0, BUCKET_PREFIX_LENGTH)) ?? [];
      for (const { key, record, populationScore } of bucket) {
        if (needsExactName && key !== nameKey) continue;
        const quality = getMatchQuality(key, nameKey);
        if (quality === MatchQuality.none || !isInRegion(record.regionIndex)) continue;
        // In "santa c", the "c" more likely continues a name than starts a region.
        const matchScore = needsExactName ? 0 : (SCORE_BY_MATCH_QUALITY[quality] ?? 0);
        addResult(results, record, matchScore + populationScore + getProximity(record));
      }
      const areaTowns = needsExactName ? [] : (largestTownsByArea.get(nameKey) ?? []);
      for (const { record, score } of areaTowns) {
        if (!isInRegion(record.regionIndex)) continue;
        addResult(results, record, AREA_MATCH_SCORE + score + getProximity(record));
      }
    }
    return results.map(({ record }) => toPlace(record, regions));
  };
}

/** Files the place under the first letters of each word of each of its keys. */
function indexNames(buckets: Map<string, Entry[]>, record: PlaceRecord): void {
  const populationScore = getPopulationScore(record);
  for (const key of record.searchKeys.split('|')) {
    const entry = { key, record, populationScore };
    let wordStart = 0;
    do {
      for (let length = BUCKET_PREFIX_LENGTH; length > 0; length--) {
        if (record.population < (MIN_POPULATION_BY_PREFIX_LENGTH[length] ?? 0)) break;
        const prefix = key.slice(wordStart, wordStart + length);
        const bucket = buckets.get(prefix);
        if (bucket) bucket.push(entry);
        else buckets.set(prefix, [entry]);
      }
      wordStart = key.indexOf(' ', wordStart) + 1;
    } while (wordStart > 0);
  }
}

/** Keeps the largest towns of each region and country. */
function indexAreas(areas: Map<string, Result[]>, areaKeys: string[], record: PlaceRecord): void {
  for (const areaKey of areaKeys.filter(Boolean)) {
    const towns = areas.get(areaKey) ?? [];
    addResult(towns, record, getPopulationScore(record), AREA_RESULT_COUNT);
    areas.set(areaKey, towns);
  }
}

function getPopulationScore({ population }: PlaceRecord): number {
  return Math.log10(Math.max(population, MIN_POPULATION));
}

function createRegionFilter({ regionKeys }: PlaceQuery, regions: readonly Region[]) {
  const matches: boolean[] = [];
  return (regionIndex: number): boolean =>
    regionKeys.length === 0 ||
    (matches[regionIndex] ??= regionKeys.some((regionKey) =>
      matchesEveryWord(regions[regionIndex]?.searchKey ?? '', regionKey),
    ));
}

function getProximityScore(place: Coordinates, near: Coordinates): number {
  // The latitudes alone rule out most places, without trigonometry.
  if (Math.abs(place.lat - near.lat) * METERS_PER_DEGREE > PROXIMITY_RANGE_METERS) return 0;
  const closeness = 1 - getDistanceMeters(place, near) / PROXIMITY_RANGE_METERS;
  return MAX_PROXIMITY_SCORE * Math.max(0, closeness);
}

interface Result {
  record: PlaceRecord;
  score: number;
}

/** Keeps `results` sorted, free of repeats and no longer than `maxCount`. */
function addResult(
  results: Result[],
  record: PlaceRecord,
  score: number,
  maxCount = RESULT_COUNT,
): void {
  if (score <= (results[maxCount - 1]?.score ?? -Infinity)) return;
  const repeat = results.find((result) => result.record === record);
  if (repeat) repeat.score = Math.max(repeat.score, score);
  else results.push({ record, score });
  results.sort((first, second) => second.score - first.score).splice(maxCount);
}
