import { useQuery } from '@tanstack/react-query';

import { useFormatter } from '@/format/useFormatter';
import type { BuoyMarker } from '@/map/messages';
import { useServices } from '@/platform/services';

import { getBuoyListQuery } from '../buoyQueries';

export function useBuoyMarkers(): BuoyMarker[] {
  const { data: buoys } = useQuery(getBuoyListQuery(useServices()));
  const { formatHeight } = useFormatter();
  return (buoys ?? []).map(({ id, lat, lon, isStale, latestObservation: { wvht } }) => ({
    id,
    lat,
    lon,
    heightMeters: wvht,
    label: formatHeight(wvht).text,
    isStale,
  }));
}
