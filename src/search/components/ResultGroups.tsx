import { useTranslation } from 'react-i18next';

import { BuoyRow } from '@/buoys/components/BuoyRow';
import { useFormatter } from '@/format/useFormatter';
import type { Place } from '@/places/placeIndex';
import { SubjectList } from '@/saved/components/SubjectList';
import { IconBadge } from '@/ui/IconBadge';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

import { toBuoyDestination, type Destination, type SearchResults } from '../searchResults';

interface ResultGroupsProps {
  results: SearchResults;
  onOpen: (destination: Destination) => void;
}

function formatRegion({ region, country }: Place): string {
  return region === '' || region === country ? country : `${region}, ${country}`;
}

/** Rows are keyed by position, so that a keystroke updates them instead of remounting them. */
export function ResultGroups({ results, onOpen }: ResultGroupsProps) {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatter();
  const { coordinates, saved, places, buoys } = results;

  return (
    <>
      {coordinates?.kind === 'valid' && (
        <Section title={t('search.groups.coordinates')}>
          <ListGroup>
            <ListRow
              leading={<IconBadge icon="compass" />}
              title={formatCoordinates(coordinates.point)}
              subtitle={t('search.openCoordinates')}
              onPress={() => onOpen({ kind: 'coordinates', point: coordinates.point })}
            />
          </ListGroup>
        </Section>
      )}
      {saved.length > 0 && (
        <Section title={t('saved.heading')}>
          <SubjectList subjects={saved} isSaved onOpen={onOpen} />
        </Section>
      )}
      {places.length > 0 && (
        <Section title={t('search.groups.places')}>
          <ListGroup>
            {places.map((place, index) => (
              <ListRow
                key={index}
                leading={<IconBadge icon="place" />}
                title={place.name}
                subtitle={formatRegion(place)}
                onPress={() => onOpen({ kind: 'place', place })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {buoys.length > 0 && (
        <Section title={t('search.groups.buoys')}>
          <ListGroup>
            {buoys.map((buoy, index) => {
              const station = t('buoys.station', { id: buoy.id });
              return (
                <BuoyRow
                  key={index}
                  buoy={buoy}
                  detail={{ text: station, spoken: station }}
                  onPress={() => onOpen(toBuoyDestination(buoy))}
                />
              );
            })}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
