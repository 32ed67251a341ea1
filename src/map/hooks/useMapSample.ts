import { useQuery } from '@tanstack/react-query';

import type { Coordinates } from '@/geo/coordinates';
import { useWaveLayer } from '@/waves/hooks/useWaveLayer';

import { requestFromPage } from '../pageConnection';

/** The height and wind that the map draws at `point`, with their valid time; null without any. */
export function useMapSample(point: Coordinates) {
  const { layer } = useWaveLayer();
  const { data, isLoading } = useQuery({
    queryKey: ['textureSample', layer?.textures.id, point.lat, point.lon],
    queryFn: () => requestFromPage('sampleTextures', point),
    enabled: layer !== null,
    retry: false,
  });
  return { sample: data && layer ? { ...data, validTime: layer.grid.validTime } : null, isLoading };
}
