import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Phrase } from '@/format/quantity';
import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';
import type { Coordinates } from '@/geo/coordinates';
import { getBuoyHref } from '@/map/sheetLinks';
import { DecorativeBadges } from '@/ui/DecorativeBadges';
import { IconBadge } from '@/ui/IconBadge';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import { useBuoys } from '../hooks/useBuoys';
import { classifyModelDifference, getModelDifference } from '../modelComparison';
import { findLocalReading } from '../nearbyBuoys';

/** A card that says how the model is doing at a buoy near `point`, or nothing. */
export function ModelComparisonRow({ point }: { point: Coordinates }) {
  const { t } = useTranslation();
  const { formatAge, formatDistance, formatHeight } = useFormatter();
  const now = useNow();
  const { data: buoys = [] } = useBuoys();
  const reading = findLocalReading(buoys, point, getModelDifference);
  if (!reading) return null;

  const { buoy, distanceMeters, value: differenceMeters } = reading;
  const result = classifyModelDifference(differenceMeters);
  const describeResult = (form: keyof Phrase) =>
    t(`buoys.comparison.${result}`, { height: formatHeight(Math.abs(differenceMeters))[form] });
  const distance = formatDistance(distanceMeters);
  const age = formatAge(new Date(buoy.lastObsTime), now);
  const spokenSource = t('buoys.nameAndDistance', { name: buoy.name, distance: distance.spoken });

  return (
    <DecorativeBadges>
      <ListGroup>
        <ListRow
          leading={
            result === 'agrees' ? (
              <IconBadge icon="check" color="success" />
            ) : (
              <IconBadge icon="compare" />
            )
          }
          title={describeResult('text')}
          subtitle={`${buoy.name}\n${distance.text} · ${age.text}`}
          label={`${describeResult('spoken')}, ${spokenSource}, ${age.spoken}`}
          onPress={() => router.push(getBuoyHref(buoy.id))}
        />
      </ListGroup>
    </DecorativeBadges>
  );
}
