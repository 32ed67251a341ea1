import { queryOptions, skipToken } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { getApiClient, unwrapResponse } from '@/api/client';
import type { BoundingBox } from '@/geo/coordinates';
import type { Services } from '@/platform/services';

import { mergeReportList, removeKnownReport } from './knownReportsStore';
import { fetchReport } from './reportApi';
import { toRequestBox } from './requestBox';

export const REPORTS_QUERY_KEY = ['reports'] as const;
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
    queryKey: [...REPORTS_QUERY_KEY, 'list', box],
    queryFn: box ? ({ signal }) => refreshBox(box, signal) : skipToken,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
}

/** One published report, or null when it has expired or was deleted. */
export function getReportQuery(services: Services, id: string) {
  return queryOptions({
    queryKey: [...REPORTS_QUERY_KEY, 'detail', id],
    async queryFn() {
      const report = await fetchReport(services, id);
      if (!report) removeKnownReport(id);
      return report;
    },
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
