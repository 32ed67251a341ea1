import { extent, greatest, pairs } from 'd3-array';

import type { Coordinates } from '@/geo/coordinates';
import type { PlaceKind } from '@/places/placeTable';

import { queryFeatures, SEA_NAME_SQL } from './naturalEarth';

/** A named feature of Natural Earth. */
export interface Landmark {
  kind: PlaceKind;
  name: string;
  /** The name on Natural Earth's own maps, which is often the local one. */
  localName: string;
  translations: string[];
  /** A point inside the largest polygon, or the feature's only point. */
  center: Coordinates;
  /** The outer ring of each polygon; empty for a point. */
  rings: Coordinates[][];
}

interface Properties {
  category: string;
  label: string;
  local_name: string;
  translations: string;
}

const KINDS_BY_CATEGORY: Record<string, PlaceKind> = {
  island: 'island',
  'island group': 'island',
  cape: 'cape',
  'pen/cape': 'region',
  peninsula: 'region',
  coast: 'region',
  sea: 'sea',
};

/** By `name`, where `name_en` is misspelled, outdated or names another place. */
const NAME_CORRECTIONS: Record<string, string> = {
  'Aru Islands': 'Aru Islands',
  'Bear Is.': 'Medvezhyi Islands',
  Belitung: 'Belitung',
  'Cape St. Lucia': 'Cape St. Lucia',
  'Cheju I.': 'Jeju Island',
  'Datu Pen.': 'Datu Peninsula',
  Dominica: 'Dominica',
  Funafuti: 'Funafuti',
  'Lyakhov Islands': 'Lyakhov Islands',
  'Península de Taitao': 'Taitao Peninsula',
  TASMANIA: 'Tasmania',
  Utupua: 'Utupua',
  'Whitsunday Group': 'Whitsunday Islands',
  'Zanzibar I.': 'Zanzibar',
};

/** The wave model has little data further south. */
const MIN_LATITUDE = -60;
/** In square degrees. Larger peninsulas, such as Arabia, are not one coast. */
const MAX_PENINSULA_AREA = 30;
const TRANSLATIONS_SQL = ['de', 'es', 'fr', 'id', 'it', 'nl', 'pt']
  .map((language) => `coalesce(name_${language}, '')`)
  .join(` || '|' || `);
const NAME_COLUMNS_SQL = `name AS local_name, ${TRANSLATIONS_SQL} AS translations`;

const QUERIES = [
  `SELECT geometry, lower(featurecla) AS category, name_en AS label, ${NAME_COLUMNS_SQL}
   FROM ne_10m_geography_regions_polys
   WHERE featurecla LIKE 'Island%' OR ST_Area(geometry) < ${MAX_PENINSULA_AREA}`,
  `SELECT geometry, featurecla AS category, name_en AS label, ${NAME_COLUMNS_SQL}
   FROM ne_10m_geography_regions_points`,
  `SELECT geometry, 'sea' AS category, ${SEA_NAME_SQL} AS label, ${NAME_COLUMNS_SQL}
   FROM ne_10m_geography_marine_polys WHERE name <> '' AND featurecla <> 'river'`,
];

type Geometry = GeoJSON.Point | GeoJSON.Polygon | GeoJSON.MultiPolygon;

const toCoordinates = ([lon = 0, lat = 0]: GeoJSON.Position): Coordinates => ({ lat, lon });

function getOuterRings(geometry: Geometry): Coordinates[][] {
  if (geometry.type === 'Point') return [];
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map(([outerRing = []]) => outerRing.map(toCoordinates));
}

/** Returns the longitudes at which `ring` crosses the parallel `lat`, from west to east. */
function findCrossings(ring: Coordinates[], lat: number): number[] {
  return ring
    .flatMap((start, index) => {
      const end = ring[index + 1];
      if (!end || start.lat > lat === end.lat > lat) return [];
      return start.lon + ((lat - start.lat) / (end.lat - start.lat)) * (end.lon - start.lon);
    })
    .sort((first, second) => first - second);
}

export function containsPoint({ rings }: Landmark, { lat, lon }: Coordinates): boolean {
  return rings.some(
    (ring) => findCrossings(ring, lat).filter((crossing) => crossing < lon).length % 2 === 1,
  );
}

/** Returns the middle of the widest span across the rings, each cut halfway between its ends. */
function findInteriorPoint(rings: Coordinates[][]): Coordinates | undefined {
  const spans = rings.flatMap((ring) => {
    const [south = 0, north = 0] = extent(ring, (vertex) => vertex.lat);
    const lat = (south + north) / 2;
    return pairs(findCrossings(ring, lat))
      .filter((_, index) => index % 2 === 0)
      .map(([west, east]) => ({ lat, lon: (west + east) / 2, width: east - west }));
  });
  return greatest(spans, (span) => span.width);
}

/** Natural Earth files Maui and Tahiti as groups too. A real group's name is plural or in capitals. */
function isIslandGroup(name: string, { category, local_name: localName }: Properties): boolean {
  if (category !== 'island group') return name.endsWith(' Islands');
  return /Archipelago|Islands|Group|s$/.test(name) || localName === localName.toUpperCase();
}

/** Reads the islands, capes, peninsulas, coasts and seas of Natural Earth's 1:10m shapefiles. */
export function readLandmarks(sourceDirectory: string): Landmark[] {
  return QUERIES.flatMap(
    (query) => queryFeatures<Geometry, Properties>(sourceDirectory, query).features,
  ).flatMap(({ geometry, properties }) => {
    const kind = KINDS_BY_CATEGORY[properties.category];
    const rings = getOuterRings(geometry);
    const center =
      geometry.type === 'Point' ? toCoordinates(geometry.coordinates) : findInteriorPoint(rings);
    if (!kind || !center || center.lat < MIN_LATITUDE) return [];

    const correctedName = NAME_CORRECTIONS[properties.local_name];
    const name = correctedName ?? (properties.label || properties.local_name);
    return {
      kind: isIslandGroup(name, properties) ? 'islands' : kind,
      name: name.charAt(0).toUpperCase() + name.slice(1),
      localName: properties.local_name.replace(/\b(I|Is|Pen|Arch)\. ?/g, ''),
      // The translations come from the same source as the wrong name.
      translations: correctedName ? [] : properties.translations.split('|').filter(Boolean),
      center,
      rings,
    };
  });
}
