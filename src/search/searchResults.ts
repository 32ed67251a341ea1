import type { Buoy } from '@/api/types';
import type { Coordinates } from '@/geo/coordinates';
import { parseCoordinates, type ParsedCoordinates } from '@/geo/parseCoordinates';
import type { Place } from '@/places/placeIndex';
import type { Subject } from '@/saved/subject';

const MAX_SAVED_COUNT = 5;
const MAX_BUOY_COUNT = 6;
const MAX_PLACE_COUNT = 12;
/** Fewer places are listed when buoys match too, so that the buoys below them are in reach. */
const MAX_PLACE_COUNT_ABOVE_BUOYS = 6;
/** The first keystroke mounts every row at once, and its results are the least specific. */
const MAX_GROUP_SIZE_FOR_ONE_CHARACTER = 3;

export interface SearchSources {
  findSaved: (query: string) => Subject[];
  findPlaces: (query: string) => Place[];
  findBuoys: (query: string) => Buoy[];
}

/** The groups, in the order in which they are shown. */
export interface SearchResults {
  coordinates: ParsedCoordinates | null;
  saved: Subject[];
  places: Place[];
  buoys: Buoy[];
}

/** What a row opens. */
export type Destination =
  Subject | { kind: 'place'; place: Place } | { kind: 'coordinates'; point: Coordinates };

export function findResults(sources: SearchSources, query: string): SearchResults {
  const getLimit = (maxCount: number) =>
    query.length === 1 ? MAX_GROUP_SIZE_FOR_ONE_CHARACTER : maxCount;
  const saved = sources.findSaved(query).slice(0, getLimit(MAX_SAVED_COUNT));
  const isListedAsSaved = (buoy: Buoy) =>
    saved.some((subject) => subject.kind === 'buoy' && subject.id === buoy.id);
  const buoys = sources
    .findBuoys(query)
    .filter((buoy) => !isListedAsSaved(buoy))
    .slice(0, getLimit(MAX_BUOY_COUNT));
  const placeCount = buoys.length > 0 ? MAX_PLACE_COUNT_ABOVE_BUOYS : MAX_PLACE_COUNT;
  const places = sources.findPlaces(query).slice(0, getLimit(placeCount));
  return { coordinates: parseCoordinates(query), saved, places, buoys };
}

export function toBuoyDestination({ id, name }: Buoy): Destination {
  return { kind: 'buoy', id, name };
}

/** The topmost row that can be opened, or undefined when there is none. */
export function getFirstDestination(results: SearchResults): Destination | undefined {
  const { coordinates, saved, places, buoys } = results;
  if (coordinates?.kind === 'valid') return { kind: 'coordinates', point: coordinates.point };
  if (saved[0]) return saved[0];
  if (places[0]) return { kind: 'place', place: places[0] };
  return buoys[0] && toBuoyDestination(buoys[0]);
}
