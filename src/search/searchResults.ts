import type { Buoy } from '@/api/types';
import type { Coordinates } from '@/geo/coordinates';
import { parseCoordinates, type ParsedCoordinates } from '@/geo/parseCoordinates';
import type { Place } from '@/places/placeIndex';
import type { Subject } from '@/saved/subject';

/** A keyboard leaves room for about five rows, so further ones would be rendered and never read. */
export const MAX_ROW_COUNT = 8;
/** One character says little about what is meant. */
const MAX_ROW_COUNT_FOR_ONE_CHARACTER = 4;
export const MAX_SAVED_COUNT = MAX_ROW_COUNT / 2;

/** One array for every empty group, whose section then skips rendering. */
const NO_ITEMS: never[] = [];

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

function takeFirst<Item>(items: Item[], count: number): Item[] {
  return items.length === 0 || count === 0 ? NO_ITEMS : items.slice(0, count);
}

/** Saved rows take up to half of the list. Buoys get a third of the rest, and what places leave. */
export function findResults(sources: SearchSources, query: string): SearchResults {
  const isOneCharacter = query.length === 1;
  const rowCount = isOneCharacter ? MAX_ROW_COUNT_FOR_ONE_CHARACTER : MAX_ROW_COUNT;
  const saved = takeFirst(sources.findSaved(query), rowCount / 2);
  const isListedAsSaved = (buoy: Buoy) =>
    saved.some((subject) => subject.kind === 'buoy' && subject.id === buoy.id);
  const allPlaces = sources.findPlaces(query);
  const allBuoys = sources.findBuoys(query).filter((buoy) => !isListedAsSaved(buoy));

  const freeRowCount = rowCount - saved.length;
  const reservedBuoyCount = isOneCharacter ? 0 : Math.ceil(freeRowCount / 3);
  const buoys = takeFirst(allBuoys, Math.max(reservedBuoyCount, freeRowCount - allPlaces.length));
  const places = takeFirst(allPlaces, freeRowCount - buoys.length);
  return { coordinates: parseCoordinates(query), saved, places, buoys };
}

export function countResults({ coordinates, saved, places, buoys }: SearchResults): number {
  return (coordinates?.kind === 'valid' ? 1 : 0) + saved.length + places.length + buoys.length;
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
