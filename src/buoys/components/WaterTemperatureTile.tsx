import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format/useFormatter';
import type { Coordinates } from '@/geo/coordinates';
import { StatTile } from '@/ui/StatTile';

import { useBuoys } from '../hooks/useBuoys';
import { findLocalReading } from '../nearbyBuoys';

/** The current water temperature near `point`, or nothing. Place it in a TileRow. */
export function WaterTemperatureTile({ point }: { point: Coordinates }) {
  const { t } = useTranslation();
  const { formatDistance, formatTemperature } = useFormatter();
  const { data: buoys = [] } = useBuoys();
  const reading = findLocalReading(buoys, point, (buoy) => buoy.latestObservation.wtmp);
  if (!reading) return null;

  const { name } = reading.buoy;
  const distance = formatDistance(reading.distanceMeters);
  return (
    <StatTile
      title={t('buoys.waterNow')}
      quantity={formatTemperature(reading.value)}
      detail={`${distance.text} · ${name}`}
      spokenDetail={t('buoys.nameAndDistance', { name, distance: distance.spoken })}
    />
  );
}
