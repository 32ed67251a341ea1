import type { Coordinates } from '@/geo/coordinates';
import { readSections } from '@/geo/textAsset';
import type { AssetReader } from '@/platform/assets';

/**
 * A 'shore' is a point on an island or cape far from any town. Towns and shores name spots, and
 * search finds every kind but shores.
 */
export type PlaceKind =
  'town' | 'shore' | 'neighborhood' | 'island' | 'islands' | 'cape' | 'region' | 'sea' | 'station';

/** A named point within 25 km of the sea or the Great Lakes. Its coordinates are usually on land. */
export interface Place extends Coordinates {
  kind: PlaceKind;
  name: string;
  /** State or province; empty when unknown. */
  region: string;
  /** Empty for a sea, and for an area in several countries. */
  country: string;
  /** 0 when unknown. */
  population: number;
  /** Rounded to whole kilometres. */
  coastDistanceMeters: number;
  /** The map zoom that shows most of an island, region or sea. */
  zoom: number | undefined;
}

export interface Region {
  name: string;
  country: string;
  /** The search key of both names and their usual abbreviations. */
  searchKey: string;
  /** The search keys that stand for the whole region or its country, separated by "|". */
  areaKeys: string;
}

/** The rows stay unparsed, since a lookup needs only a few. The asset's header has the format. */
export interface PlaceTable {
  regions: Region[];
  /** The places that name spots, sorted by latitude. */
  rows: string[];
  searchOnlyRows: string[];
}

export async function readPlaceTable(assets: AssetReader): Promise<PlaceTable> {
  const [regionRows = [], rows = [], searchOnlyRows = []] = await readSections(assets, 'places');
  const regions = regionRows.map((row) => {
    const [name = '', country = '', searchKey = '', areaKeys = ''] = row.split('\t');
    return { name, country, searchKey, areaKeys };
  });
  return { regions, rows, searchOnlyRows };
}

/** Reads columns by index, because destructuring an array is slow without a JIT. */
export function parsePlaceRow(row: string) {
  const columns = row.split('\t');
  const name = columns[2] ?? '';
  return {
    lat: Number(columns[0]),
    lon: Number(columns[1]),
    name,
    searchKeys: columns[3] || name.toLowerCase(),
    regionIndex: Number(columns[4]),
    population: Number(columns[5]),
    coastDistanceMeters: Number(columns[6]) * 1000,
    alternateKeys: columns[7] ?? '',
    kind: (columns[8] ?? 'town') as PlaceKind,
    zoom: columns[9] ? Number(columns[9]) : undefined,
  };
}

export type PlaceRecord = ReturnType<typeof parsePlaceRow>;

export function toPlace(record: PlaceRecord, regions: readonly Region[]): Place {
  const { kind, lat, lon, name, population, coastDistanceMeters, zoom, regionIndex } = record;
  const { name: region = '', country = '' } = regions[regionIndex] ?? {};
  return { kind, name, region, country, lat, lon, population, coastDistanceMeters, zoom };
}
