import { queryOptions, skipToken } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { getApiClient, unwrapResponse } from '@/api/client';
import type { BoundingBox } from '@/geo/coordinates';
import type { Services } from '@/platform/services';

import { mergeReportList } from './knownReportsStore';
import { toRequestBox } from './requestBox';

const REFRESH_INTERVAL_MS = millisecondsInMinute;

/** Keeps knownReportsStore current for `bounds`; read the reports from the store. */
export function getReportListQuery(services: Services, bounds: BoundingBox | null) {
  const box = bounds && toRequestBox(bounds);

  async function refreshBox(requestBox: BoundingBox, signal: AbortSignal): Promise<null> {
    const { west, south, east, north } = requestBox;
    const query = { bbox: [west, south, east, north].join(',') };
    const list = await unwrapResponse(
      getApiClient(services).GET('/reports', { params: { query } }),
    );
    // A cancelled request may predate the user's own post or deletion.
    if (!signal.aborted) mergeReportList(requestBox, list.reports, list.serverTime);
    return null;
  }

  return queryOptions({
    queryKey: ['reports', 'list', box],
    queryFn: box ? ({ signal }) => refreshBox(box, signal) : skipToken,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
}
