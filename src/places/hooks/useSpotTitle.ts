import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/geo/coordinates';
import { useServices } from '@/platform/services';

import { getGeography } from '../geography';
import { findSpotName, MAX_PLACE_DISTANCE_METERS } from '../spotName';

/**
 * Returns `name` when it is given, else "Off Santa Cruz" near a town ("Near Santa Cruz" on land),
 * else the sea's name, else a generic title. Null while the bundled data loads.
 */
export function useSpotTitle(point: Coordinates, name?: string): string | null {
  const { t } = useTranslation();
  const { coastline, placeIndex } = getGeography(useServices());
  const { data, isError } = useQuery({
    queryKey: ['spotName', point.lat, point.lon],
    queryFn: async () => ({
      spotName: await findSpotName(placeIndex, coastline, point),
      isLand: await coastline.isLand(point),
    }),
    staleTime: Infinity,
    enabled: !name,
  });

  if (name) return name;
  if (!data) return isError ? t('spot.title.unnamed') : null;
  const { spotName, isLand } = data;
  if (spotName.kind === 'sea') return spotName.name;
  if (spotName.distanceMeters > MAX_PLACE_DISTANCE_METERS) {
    return t(isLand ? 'spot.title.land' : 'spot.title.unnamed');
  }
  return t(isLand ? 'spot.title.near' : 'spot.title.off', { name: spotName.name });
}
