import { useFormatter } from '@/format/useFormatter';
import type { BuoyMarker } from '@/map/messages';

import { useBuoys } from './useBuoys';

export function useBuoyMarkers(): BuoyMarker[] {
  const { data: buoys } = useBuoys();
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
