import { parsePlaceRow, type PlaceRecord, type PlaceTable } from './placeTable';

const ROWS_PER_TASK = 2_000;
const BUCKET_PREFIX_LENGTH = 3;
/** One or two letters match thousands of places, so they list only those with this many people. */
const MIN_POPULATION_FOR_ONE_LETTER = 100_000;
const MIN_POPULATION_FOR_TWO_LETTERS = 10_000;
const AREA_TOWN_COUNT = 5;

export interface NameEntry {
  key: string;
  record: PlaceRecord;
  isAlternate: boolean;
}

export interface NameIndex {
  /** Returns a superset of the entries that have a word starting with `nameKey`. */
  findCandidates(nameKey: string): readonly NameEntry[];
  /** Returns the largest towns of the region or country whose whole key is `areaKey`. */
  findAreaTowns(areaKey: string): readonly PlaceRecord[];
}

/** Indexes the table in short tasks, so that the keyboard and the sheet stay responsive. */
export async function buildNameIndex(table: PlaceTable): Promise<NameIndex> {
  const buckets = new Map<string, NameEntry[]>();
  const largestTownsByRegion = table.regions.map((): PlaceRecord[] => []);
  const rows = table.rows.concat(table.searchOnlyRows);
  for (let start = 0; start < rows.length; start += ROWS_PER_TASK) {
    for (const record of rows.slice(start, start + ROWS_PER_TASK).map(parsePlaceRow)) {
      if (record.kind !== 'shore') indexNames(buckets, record);
      if (record.kind === 'town')
        keepLargest(largestTownsByRegion[record.regionIndex] ?? [], record);
    }
    await new Promise((resolve) => setTimeout(resolve));
  }

  const largestTownsByArea = new Map<string, PlaceRecord[]>();
  table.regions.forEach(({ areaKeys }, regionIndex) => {
    for (const areaKey of areaKeys.split('|')) {
      const towns = largestTownsByArea.get(areaKey) ?? [];
      largestTownsByRegion[regionIndex]?.forEach((town) => keepLargest(towns, town));
      largestTownsByArea.set(areaKey, towns);
    }
  });

  return {
    findCandidates: (nameKey) => buckets.get(nameKey.slice(0, BUCKET_PREFIX_LENGTH)) ?? [],
    findAreaTowns: (areaKey) => largestTownsByArea.get(areaKey) ?? [],
  };
}

function indexNames(buckets: Map<string, NameEntry[]>, record: PlaceRecord): void {
  const minPrefixLength = getMinPrefixLength(record);
  for (const key of record.searchKeys.split('|')) {
    indexWords(buckets, { key, record, isAlternate: false }, minPrefixLength);
  }
  if (record.alternateKeys === '') return;
  for (const key of record.alternateKeys.split('|')) {
    indexWords(buckets, { key, record, isAlternate: true }, BUCKET_PREFIX_LENGTH);
  }
}

function getMinPrefixLength({ population }: PlaceRecord): number {
  if (population >= MIN_POPULATION_FOR_ONE_LETTER) return 1;
  return population >= MIN_POPULATION_FOR_TWO_LETTERS ? 2 : BUCKET_PREFIX_LENGTH;
}

/** Files the entry under the first letters of each word of its key. */
function indexWords(
  buckets: Map<string, NameEntry[]>,
  entry: NameEntry,
  minPrefixLength: number,
): void {
  const { key } = entry;
  let wordStart = 0;
  do {
    for (let length = minPrefixLength; length <= BUCKET_PREFIX_LENGTH; length++) {
      const prefix = key.slice(wordStart, wordStart + length);
      const bucket = buckets.get(prefix);
      if (bucket) bucket.push(entry);
      else buckets.set(prefix, [entry]);
    }
    wordStart = key.indexOf(' ', wordStart) + 1;
  } while (wordStart > 0);
}

/** Keeps `towns` sorted by population and no longer than AREA_TOWN_COUNT. */
function keepLargest(towns: PlaceRecord[], town: PlaceRecord): void {
  if (town.population <= (towns[AREA_TOWN_COUNT - 1]?.population ?? -1)) return;
  const index = towns.findIndex((other) => other.population < town.population);
  towns.splice(index < 0 ? towns.length : index, 0, town);
  if (towns.length > AREA_TOWN_COUNT) towns.pop();
}
