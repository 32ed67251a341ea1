import { toQueryKeys } from './searchText';

/** Longer than any name with its region and country. */
const MAX_QUERY_LENGTH = 120;

/** One way to read a query: a town's name, optionally followed by its region or country. */
export interface PlaceQuery {
  nameKey: string;
  /** Alternatives; empty when any region will do. */
  regionKeys: string[];
  /** True when only a space hints that the name has ended, so it must match in full. */
  needsExactName: boolean;
}

/** Returns every reading of "Newport, OR" or "santa cruz california". */
export function parsePlaceQuery(query: string): PlaceQuery[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const [name = '', ...regions] = query.split(',');
  const readings = createReadings(name, regions.join(' '), false);
  const words = name.trim().split(/\s+/);
  for (let nameLength = 1; nameLength < words.length; nameLength++) {
    const region = [...words.slice(nameLength), ...regions].join(' ');
    readings.push(...createReadings(words.slice(0, nameLength).join(' '), region, true));
  }
  return readings;
}

function createReadings(name: string, region: string, needsExactName: boolean): PlaceQuery[] {
  const regionKeys = toQueryKeys(region);
  return toQueryKeys(name).map((nameKey) => ({ nameKey, regionKeys, needsExactName }));
}
