import { range } from 'd3-array';

import type { Buoy } from '@/api/types';
import { BuoyRow } from '@/buoys/components/BuoyRow';
import { useFormatter } from '@/format/useFormatter';
import type { Coordinates } from '@/geo/coordinates';
import type { Place } from '@/places/placeIndex';
import { SubjectRow } from '@/saved/components/SubjectRow';
import { getSubjectKey, type Subject } from '@/saved/subject';
import { IconBadge } from '@/ui/IconBadge';
import { preventBreaksInPhrases } from '@/ui/lineBreaks';
import { ListRow } from '@/ui/ListRow';

import type { SearchIndex } from '../hooks/useSearchIndex';
import {
  MAX_ROW_COUNT,
  MAX_SAVED_COUNT,
  toBuoyDestination,
  type Destination,
  type SearchResults,
} from '../searchResults';
import { PlaceRow } from './PlaceRow';
import { ResultSection, type ResultRowProps, type Slot } from './ResultSection';

const BLANK_PLACE: Place = {
  kind: 'town',
  name: ' ',
  region: '',
  country: ' ',
  lat: 0,
  lon: 0,
  population: 0,
  coastDistanceMeters: 0,
  zoom: undefined,
};

function CoordinatesRow({ item: point, onOpen }: ResultRowProps<Coordinates>) {
  const { t, formatCoordinates } = useFormatter();
  const { text, spoken } = formatCoordinates(point);
  return (
    <ListRow
      leading={<IconBadge icon="compass" />}
      title={preventBreaksInPhrases(text)}
      label={`${spoken}, ${t('search.openCoordinates')}`}
      subtitle={t('search.openCoordinates')}
      trailing={null}
      onPress={() => onOpen({ kind: 'coordinates', point })}
    />
  );
}

function BuoyResultRow({ item: buoy, onOpen }: ResultRowProps<Buoy>) {
  const { t } = useFormatter();
  const station = t('buoys.station', { id: buoy.id });
  return (
    <BuoyRow
      buoy={buoy}
      detail={{ text: station, spoken: station }}
      onPress={() => onOpen(toBuoyDestination(buoy))}
    />
  );
}

function SavedRow({ item, onOpen }: ResultRowProps<Subject>) {
  return <SubjectRow subject={item} isSaved onOpen={onOpen} />;
}

/** Keyed by position, so that a keystroke updates the mounted rows. */
function createSlots<Item>(items: Item[], slotCount: number, placeholder?: Item): Slot<Item>[] {
  return range(slotCount).map((index) => ({ key: index, item: items[index], placeholder }));
}

/** Keyed by subject, since each of these rows has its own forecast. */
function createSavedSlots(matches: Subject[], allSaved: readonly Subject[]): Slot<Subject>[] {
  return [...new Set([...matches, ...allSaved])].map((subject) => ({
    key: getSubjectKey(subject),
    item: matches.includes(subject) ? subject : undefined,
    placeholder: allSaved.indexOf(subject) < MAX_SAVED_COUNT ? subject : undefined,
  }));
}

interface ResultGroupsProps {
  index: SearchIndex;
  results: SearchResults;
  onOpen: (destination: Destination) => void;
}

export function ResultGroups({ index, results, onOpen }: ResultGroupsProps) {
  const { t } = useFormatter();
  const { coordinates, saved, places, buoys } = results;
  const points = coordinates?.kind === 'valid' ? [coordinates.point] : [];

  return (
    <>
      <ResultSection
        title={t('search.groups.coordinates')}
        slots={createSlots(points, 1, BLANK_PLACE)}
        Row={CoordinatesRow}
        onOpen={onOpen}
      />
      <ResultSection
        title={t('saved.heading')}
        slots={createSavedSlots(saved, index.saved)}
        Row={SavedRow}
        onOpen={onOpen}
      />
      <ResultSection
        title={t('search.groups.places')}
        slots={createSlots(places, MAX_ROW_COUNT, BLANK_PLACE)}
        Row={PlaceRow}
        onOpen={onOpen}
      />
      <ResultSection
        title={t('search.groups.buoys')}
        slots={createSlots(buoys, MAX_ROW_COUNT, index.buoys?.[0])}
        Row={BuoyResultRow}
        onOpen={onOpen}
      />
    </>
  );
}
