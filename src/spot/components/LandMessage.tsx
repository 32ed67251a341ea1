import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/geo/coordinates';
import { getSpotHref } from '@/map/sheetLinks';
import { getGeography } from '@/places/geography';
import { useServices } from '@/platform/services';
import { StateMessage } from '@/ui/StateMessage';

/** A tap meant for a beach often lands just behind it, so nearby water is one tap away. */
export function LandMessage({ point }: { point: Coordinates }) {
  const { t } = useTranslation();
  const { coastline } = getGeography(useServices());
  const { data: waterPoint } = useQuery({
    queryKey: ['waterPoint', point.lat, point.lon],
    queryFn: () => coastline.findWaterPoint(point),
    staleTime: Infinity,
  });

  const action = waterPoint && {
    label: t('spot.land.showWater'),
    onPress: () => router.setParams(getSpotHref(waterPoint).params),
  };
  return (
    <StateMessage
      icon="land"
      title={t('spot.land.title')}
      message={t('spot.land.message')}
      action={action ?? undefined}
    />
  );
}
