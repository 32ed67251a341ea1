import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';
import type { Coordinates } from '@/geo/coordinates';
import { getBuoyHref } from '@/map/sheetLinks';
import { StatTile } from '@/ui/StatTile';
import { Text } from '@/ui/Text';
import { useIsCompactWidth } from '@/ui/useIsCompactWidth';

import { useBuoys } from '../hooks/useBuoys';
import { findNearestBuoy, MAX_BUOY_DISTANCE_METERS } from '../nearbyBuoys';

/** The reading of the buoy nearest to `point`, as a link to it. Place it in a TileRow. */
export function NearestBuoyTile({ point }: { point: Coordinates }) {
  const { t } = useTranslation();
  const { formatAge, formatDistance, formatHeight } = useFormatter();
  const now = useNow();
  const isCompact = useIsCompactWidth();
  const { data: buoys, isError } = useBuoys();
  const nearest = buoys && findNearestBuoy(buoys, point);

  if (!nearest) {
    const range = formatDistance(MAX_BUOY_DISTANCE_METERS);
    const status = t(isError ? 'buoys.nearest.unavailable' : 'common.loading');
    return (
      <StatTile
        title={t('buoys.nearest.title')}
        quantity={formatHeight(null)}
        detail={buoys ? t('buoys.nearest.none', { distance: range.text }) : status}
        spokenDetail={buoys ? t('buoys.nearest.none', { distance: range.spoken }) : status}
      />
    );
  }

  const { item: buoy, distanceMeters } = nearest;
  const distance = formatDistance(distanceMeters);
  const staleAge = buoy.isStale ? formatAge(new Date(buoy.lastObsTime), now) : null;
  return (
    <StatTile
      title={t(`buoys.nearest.${isCompact ? 'shortTitleWithDistance' : 'titleWithDistance'}`, {
        distance: distance.text,
      })}
      spokenTitle={t('buoys.nearest.titleWithDistance', { distance: distance.spoken })}
      quantity={formatHeight(buoy.latestObservation.wvht)}
      detail={
        <>
          {staleAge && <Text variant="label" color="warning">{`${staleAge.text} · `}</Text>}
          {buoy.name}
        </>
      }
      spokenDetail={staleAge ? `${buoy.name}, ${t('buoys.stale')}, ${staleAge.spoken}` : buoy.name}
      onPress={() => router.push(getBuoyHref(buoy.id))}
    />
  );
}
