import { toSearchKey } from '@/places/searchText';

import { readDivisionNames } from './geonames';
import type { PlaceEntry } from './placeEntry';

/** What people type for a country or region, beyond its name and its code. */
const ALIASES: Record<string, string[]> = {
  US: ['USA', 'America'],
  GB: ['UK', 'Great Britain'],
  AE: ['UAE'],
  NL: ['Holland'],
  TR: ['Turkey'],
  'AU.02': ['NSW'],
  'AU.03': ['NT'],
  'AU.04': ['QLD'],
  'AU.05': ['SA'],
  'AU.08': ['WA'],
  'CA.02': ['BC'],
  'CA.04': ['NB'],
  'CA.05': ['NL'],
  'CA.07': ['NS'],
  'CA.09': ['PEI'],
  'CA.10': ['QC'],
  'PT.09': ['Algarve'],
};
/** A shorter alias, such as "SA", is more likely the start of a name. */
const MIN_AREA_KEY_LENGTH = 3;

const regionNames = readDivisionNames(1);
const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export function formatRegionRow({ countryCode, regionCode }: PlaceEntry): string {
  const regionId = `${countryCode}.${regionCode}`;
  const name = regionNames.get(regionId) ?? '';
  const country = countryCode && (countryNames.of(countryCode) ?? countryCode);
  const stateCode = countryCode === 'US' ? regionCode : '';
  const keys = [name, country, ALIASES[regionId] ?? [], ALIASES[countryCode] ?? []]
    .flat()
    .map(toSearchKey)
    .filter(Boolean);
  // Codes bypass toSearchKey, which would read Portugal's PT as "point".
  const searchKey = [...keys, countryCode, stateCode].join(' ').trim().toLowerCase();
  const areaKeys = new Set(keys.filter((key) => key.length >= MIN_AREA_KEY_LENGTH));
  return [name, country, searchKey, [...areaKeys].join('|')].join('\t');
}

function getSearchKeys({ name, synonyms }: PlaceEntry): string[] {
  // An apostrophe joins a word in Hale‘iwa and ends one in L'Escala, so both forms are kept.
  const splitName = name.replace(/['‘’ʻ]/g, ' ');
  // A bilingual name such as "Donostia / San Sebastián" matches exactly in either language.
  return [...new Set([name, splitName, ...synonyms, ...name.split('/')].map(toSearchKey))];
}

export function formatPlaceRow(entry: PlaceEntry, regionIndex: number): (string | number)[] {
  const keys = getSearchKeys(entry);
  const alternateKeys = new Set(
    entry.alternateNames.map(toSearchKey).filter((key) => key !== '' && !keys.includes(key)),
  );
  const row = [
    Number(entry.lat.toFixed(3)),
    Number(entry.lon.toFixed(3)),
    entry.name,
    keys.join('|') === entry.name.toLowerCase() ? '' : keys.join('|'),
    regionIndex,
    entry.population,
    entry.coastKm,
    [...alternateKeys].join('|'),
    entry.kind === 'town' ? '' : entry.kind,
    entry.zoom ?? '',
  ];
  while (row.at(-1) === '') row.pop();
  return row;
}
