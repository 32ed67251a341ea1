import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Phrase } from '@/format/quantity';
import { useFormatter } from '@/format/useFormatter';
import { getBearing, getDistanceMeters, type Coordinates } from '@/geo/coordinates';
import { getGeography } from '@/places/geography';
import { useServices } from '@/platform/services';

const MAX_LOCAL_CELL_DISTANCE_METERS = 15_000;

/** Further out, the nearest cell can be 20 km away and still describe the same water. */
const NEAR_COAST_METERS = 20_000;

/**
 * Near a coast, a distant cell describes the open sea, which can differ greatly from a harbour.
 * Returns the label that its values must then carry, such as "Open water, 30 km W"; otherwise null.
 */
export function useOpenWaterLabel(
  point: Coordinates,
  cell: Coordinates | null | undefined,
): Phrase | null {
  const { t } = useTranslation();
  const { formatDistance, formatCompassPoint } = useFormatter();
  const { coastline } = getGeography(useServices());
  const distanceMeters = cell ? getDistanceMeters(point, cell) : 0;
  const isCellDistant = distanceMeters > MAX_LOCAL_CELL_DISTANCE_METERS;

  const { data: isNearCoast } = useQuery({
    queryKey: ['isNearCoast', point.lat, point.lon],
    queryFn: async () =>
      ((await coastline.findShoreDistanceMeters(point)) ?? Infinity) < NEAR_COAST_METERS,
    staleTime: Infinity,
    enabled: isCellDistant,
  });

  if (!cell || !isCellDistant || !isNearCoast) return null;
  const describe = (form: keyof Phrase) =>
    t('waves.openWater', {
      distance: formatDistance(distanceMeters)[form],
      direction: formatCompassPoint(getBearing(point, cell))[form],
    });
  return { text: describe('text'), spoken: describe('spoken') };
}
