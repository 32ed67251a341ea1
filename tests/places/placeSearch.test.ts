import { createPlaceIndex } from '@/places/placeIndex';
import type { PlaceSearch } from '@/places/placeSearch';
import { parsePlaceRow, readPlaceTable } from '@/places/placeTable';
import { toSearchKey } from '@/places/searchText';

import { fileAssetReader } from '../support/fileAssetReader';

let searchPlaces: PlaceSearch;

beforeAll(async () => {
  searchPlaces = await createPlaceIndex(fileAssetReader).loadSearch();
});

test.each([
  ['nazare', 'Nazaré'],
  ['NAZARÉ', 'Nazaré'],
  ['tromso', 'Tromsø'],
  ['haleiwa', 'Hale‘iwa'],
  ['Haleʻiwa', 'Hale‘iwa'],
  ["hale'iwa", 'Hale‘iwa'],
  ['st. jean de luz', 'Saint-Jean-de-Luz'],
  ['st austell', 'St Austell'],
  ['saint austell', 'St Austell'],
  ['ft lauderdale', 'Fort Lauderdale'],
  ['sables d olonne', "Les Sables-d'Olonne"],
  ["jeffrey's bay", 'Jeffreys Bay'],
  ['  half   moon bay ', 'Half Moon Bay'],
  ['hossegor', 'Soorts'],
  ['san sebastian', 'Donostia / San Sebastián'],
  ['biarr', 'Biarritz'],
  ['sy', 'Sydney'],
])('"%s" lists %s first', (query, expected) => {
  expect(searchPlaces(query)[0]?.name).toBe(expected);
});

test.each([
  ['Lisboa', 'Lisbon'],
  ['Napoli', 'Naples'],
  ['genova', 'Genoa'],
  ['København', 'Copenhagen'],
  ['Αθήνα', 'Athens'],
  ['東京', 'Tokyo'],
  ['Sardegna', 'Sardinia'],
  ['siargao', 'Dapa'],
  ['napoli, italy', 'Naples'],
])('the local name "%s" lists %s first', (query, expected) => {
  expect(searchPlaces(query)[0]?.name).toBe(expected);
});

test('an alternate name ranks below a smaller place whose real name matches as well', () => {
  // Cabral, which is also called Rincón, has more people than Rincón in Puerto Rico.
  const names = searchPlaces('rincon').map((place) => place.name);
  expect(names.indexOf('Cabral')).toBeGreaterThan(names.lastIndexOf('Rincón'));
});

test.each([
  ['big island', { kind: 'island', name: 'Hawaii' }],
  ['san diego county', { kind: 'region', name: 'San Diego County' }],
  ['maui', { kind: 'island', name: 'Maui', region: 'Hawaii' }],
  ['O‘ahu', { kind: 'island', name: 'Oahu', region: 'Hawaii' }],
  ['bali', { kind: 'island', name: 'Bali', country: 'Indonesia' }],
  ['taveuni fiji', { kind: 'island', name: 'Taveuni', country: 'Fiji' }],
  ['fuerteventura', { kind: 'island', name: 'Fuerteventura', country: 'Spain' }],
  ['canary', { kind: 'islands', name: 'Canary Islands', country: 'Spain' }],
  ['mentawai', { kind: 'region', country: 'Indonesia' }],
  ['monterey bay', { kind: 'sea', name: 'Monterey Bay', country: '' }],
  ['cape hatteras', { kind: 'cape', name: 'Cape Hatteras' }],
  ['botany bay', { kind: 'station', name: 'Botany Bay' }],
  ['matuku island', { kind: 'station', country: 'Fiji' }],
  ['chinatown', { kind: 'neighborhood', name: 'Chinatown' }],
])('"%s" lists %o first', (query, expected) => {
  expect(searchPlaces(query)[0]).toMatchObject(expected);
});

test('a partly typed alternate name lists a city, and not a small town', () => {
  const names = ['napol', 'ocean b']
    .flatMap((query) => searchPlaces(query))
    .map(({ name }) => name);
  expect(names).toContain('Naples');
  // Belmar was once called Ocean Beach.
  expect(names).not.toContain('Belmar');
});

test('a tide station whose position is far out at sea is not listed', () => {
  expect(searchPlaces('neiafu').map(({ kind }) => kind)).not.toContain('station');
});

test('an island is listed once, without the shore points that carry its name', () => {
  expect(searchPlaces('taveuni')).toHaveLength(1);
});

test.each([
  ['bali', 'Denpasar'],
  ['algarve', 'Faro'],
  ['Fiji', 'Suva'],
  ['hawaii', 'Honolulu'],
])('the region or country "%s" lists its large town %s near the top', (query, expected) => {
  const actual = searchPlaces(query).map((place) => place.name);
  expect(actual.slice(0, 3)).toContain(expected);
});

test.each([
  ['Newport, Oregon', 'Oregon'],
  ['newport, or', 'Oregon'],
  ['newport ri', 'Rhode Island'],
  ['newport, uk', 'Wales'],
  ['santa cruz california', 'California'],
  ['Santa Cruz, CA, USA', 'California'],
  ['nazare, portugal', 'Leiria'],
  ['nazare pt', 'Leiria'],
  ['newcastle nsw', 'New South Wales'],
])('"%s" lists a place in %s first', (query, expected) => {
  expect(searchPlaces(query)[0]?.region).toBe(expected);
});

test('Santa Cruz in California is among the first three without a hint', () => {
  const regions = searchPlaces('Santa Cruz').map((place) => place.region);
  expect(regions.slice(0, 3)).toContain('California');
});

test.each([
  ['California', 37.5, -122.5],
  ['Madeira', 32.7, -17],
])('Santa Cruz in %s is first when the reference point is near it', (region, lat, lon) => {
  expect(searchPlaces('Santa Cruz', { lat, lon })[0]?.region).toBe(region);
});

test('a final "st" matches both Saint and words that start with it', () => {
  const names = searchPlaces('st').map((place) => place.name);
  expect(names).toEqual(expect.arrayContaining(['Saint Petersburg', 'Stockholm']));
});

test('a short query lists 20 different places', () => {
  const positions = searchPlaces('san').map(({ lat, lon }) => `${lat} ${lon}`);
  expect(new Set(positions).size).toBe(20);
});

test.each(['', ' , ', '.*', 'zzzzzz', 'constructor', 'santa cruz, norway', 'a '.repeat(5_000)])(
  'query %# lists nothing',
  (query) => {
    expect(searchPlaces(query)).toEqual([]);
  },
);

test('the bundled search keys follow the current normalisation', async () => {
  const { rows, searchOnlyRows } = await readPlaceTable(fileAssetReader);
  const records = [...rows, ...searchOnlyRows].map(parsePlaceRow);
  const outdated = records.filter(
    ({ name, searchKeys }) => !searchKeys.split('|').includes(toSearchKey(name)),
  );
  expect(outdated).toEqual([]);
});
