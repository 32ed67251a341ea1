import type { Coordinates } from '@/geo/coordinates';
import { readSections } from '@/geo/textAsset';
import type { AssetReader } from '@/platform/assets';

/** A town within 25 km of the sea or the Great Lakes. Its coordinates are usually on land. */
export interface Place extends Coordinates {
  name: string;
  /** State or province; empty when unknown. */
  region: string;
  country: string;
  /** 0 when unknown. */
  population: number;
  /** Rounded to whole kilometres. */
  coastDistanceMeters: number;
}

export interface Region {
  name: string;
  country: string;
  /** The search key of both names and their usual abbreviations. */
  searchKey: string;
}

/** `rows` stay unparsed, since a lookup needs only a few. The asset's header has the format. */
export interface PlaceTable {
  regions: Region[];
  rows: string[];
}

export async function readPlaceTable(assets: AssetReader): Promise<PlaceTable> {
  const [regionRows = [], rows = []] = await readSections(assets, 'places');
  const regions = regionRows.map((row) => {
    const [name = '', country = '', searchKey = ''] = row.split('\t');
    return { name, country, searchKey };
  });
  return { regions, rows };
}

export function parsePlaceRow(row: string) {
  const [lat, lon, name = '', searchKeys = '', regionIndex, population, coastKm] = row.split('\t');
  return {
    lat: Number(lat),
    lon: Number(lon),
    name,
    searchKeys,
    regionIndex: Number(regionIndex),
    population: Number(population),
    coastDistanceMeters: Number(coastKm) * 1000,
  };
}

export type PlaceRecord = ReturnType<typeof parsePlaceRow>;

export function toPlace(record: PlaceRecord, regions: readonly Region[]): Place {
  const { lat, lon, name, population, coastDistanceMeters, regionIndex } = record;
  const { name: region = '', country = '' } = regions[regionIndex] ?? {};
  return { name, region, country, lat, lon, population, coastDistanceMeters };
}
