import { useQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { unwrapResponse, useApiClient } from '@/api/client';
import type { ReportMarker } from '@/map/messages';

export function useReportMarkers(): ReportMarker[] {
  const api = useApiClient();
  const { data } = useQuery({
    queryKey: ['reports'],
    queryFn: () =>
      unwrapResponse(api.GET('/reports', { params: { query: { bbox: '-180,-90,180,90' } } })),
  });
  return (data?.reports ?? []).map(({ id, cellLat, cellLon, createdAt }) => ({
    id,
    lat: cellLat,
    lon: cellLon,
    ageFraction:
      (Date.parse(data?.serverTime ?? createdAt) - Date.parse(createdAt)) / millisecondsInDay,
  }));
}
