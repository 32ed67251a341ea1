import { type Coordinates, getDistanceMeters, METERS_PER_DEGREE } from '@/geo/coordinates';

import { buildNameIndex, type NameIndex } from './nameIndex';
import { parsePlaceQuery, type PlaceQuery } from './placeQuery';
import { type Place, type PlaceRecord, type PlaceTable, type Region, toPlace } from './placeTable';
import { getMatchQuality, matchesEveryWord, MatchQuality } from './searchText';

const RESULT_COUNT = 20;
/** Stands in for smaller and unknown populations. */
const MIN_POPULATION = 500;
/** A row shows the real name, so a partly typed alternate name of a smaller place looks wrong. */
const MIN_WELL_KNOWN_POPULATION = 100_000;

// One point of score is worth a tenfold population.
const SCORE_BY_MATCH_QUALITY = [-Infinity, 0, 1, 2.5];
const ALTERNATE_NAME_PENALTY = 1;
const NEIGHBORHOOD_PENALTY = 1;
/** A region or country, such as "Bali", ranks its towns above names that only start with the query. */
const AREA_MATCH_SCORE = 1.5;
const MAX_PROXIMITY_SCORE = 3;
const PROXIMITY_RANGE_METERS = 600_000;

interface Match {
  record: PlaceRecord;
  quality: number;
  score: number;
}

/** Returns the 20 best matches, best first. Places around `near` rank higher. */
export type PlaceSearch = (query: string, near?: Coordinates) => Place[];

export async function buildPlaceSearch(table: PlaceTable): Promise<PlaceSearch> {
  const index = await buildNameIndex(table);
  // A place keeps its identity between queries, so that its row need not render again.
  const places = new Map<PlaceRecord, Place>();
  function getPlace({ record }: Match): Place {
    const place = places.get(record) ?? toPlace(record, table.regions);
    places.set(record, place);
    return place;
  }
  return (query, near) => findMatches(index, table.regions, query, near).map(getPlace);
}

function findMatches(
  index: NameIndex,
  regions: Region[],
  query: string,
  near?: Coordinates,
): Match[] {
  const matches: Match[] = [];
  const alternateMatches: Match[] = [];
  const getPlaceScore = (record: PlaceRecord) =>
    Math.log10(Math.max(record.population, MIN_POPULATION)) -
    (record.kind === 'neighborhood' ? NEIGHBORHOOD_PENALTY : 0) +
    (near ? getProximityScore(record, near) : 0);

  for (const reading of parsePlaceQuery(query)) {
    const isInRegion = createRegionFilter(reading, regions);
    const { nameKey, needsExactName } = reading;
    for (const { key, record, isAlternate } of index.findCandidates(nameKey)) {
      if (needsExactName && key !== nameKey) continue;
      const nameQuality = getMatchQuality(key, nameKey);
      if (nameQuality === MatchQuality.none || !isInRegion(record.regionIndex)) continue;
      // In "santa c", the "c" more likely continues a name than starts a region.
      const quality = needsExactName ? MatchQuality.laterWord : nameQuality;
      const score = (SCORE_BY_MATCH_QUALITY[quality] ?? 0) + getPlaceScore(record);
      addMatch(isAlternate ? alternateMatches : matches, { record, quality, score });
    }
    for (const record of needsExactName ? [] : index.findAreaTowns(nameKey)) {
      if (!isInRegion(record.regionIndex)) continue;
      const score = AREA_MATCH_SCORE + getPlaceScore(record);
      addMatch(matches, { record, quality: MatchQuality.none, score });
    }
  }
  return mergeAlternateMatches(matches, alternateMatches);
}

/**
 * An alternate name ranks below every real name that matches as well. So "roma" lists the towns
 * called Roma before Rome, and "napoli" lists Naples before Marano di Napoli.
 */
function mergeAlternateMatches(realMatches: Match[], alternateMatches: Match[]): Match[] {
  const matches = [...realMatches];
  for (const match of alternateMatches) {
    const isWeakMatch =
      match.quality !== MatchQuality.exact && match.record.population < MIN_WELL_KNOWN_POPULATION;
    if (isWeakMatch && realMatches.length > 0) continue;
    const lastRealMatch = realMatches.findLast(({ quality }) => quality >= match.quality);
    const score = Math.min(match.score - ALTERNATE_NAME_PENALTY, lastRealMatch?.score ?? Infinity);
    addMatch(matches, { ...match, score });
  }
  return matches;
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

/** Keeps `matches` sorted, free of repeats and at most RESULT_COUNT long. A tie ranks `match` last. */
function addMatch(matches: Match[], match: Match): void {
  if (match.score <= (matches[RESULT_COUNT - 1]?.score ?? -Infinity)) return;
  const repeatIndex = matches.findIndex(({ record }) => record === match.record);
  if (repeatIndex >= 0) {
    if (match.score <= (matches[repeatIndex]?.score ?? 0)) return;
    matches.splice(repeatIndex, 1);
  }
  const index = matches.findIndex(({ score }) => score < match.score);
  matches.splice(index < 0 ? matches.length : index, 0, match);
  if (matches.length > RESULT_COUNT) matches.pop();
}
