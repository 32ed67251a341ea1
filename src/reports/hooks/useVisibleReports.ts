import { useQuery } from '@tanstack/react-query';
import { useSnapshot } from 'valtio';

import type { Report } from '@/api/types';
import type { BoundingBox } from '@/geo/coordinates';
import { useServices } from '@/platform/services';

import { hiddenReportsStore } from '../hiddenReportsStore';
import { hasExpired, knownReportsStore } from '../knownReportsStore';
import { getReportListQuery } from '../reportQueries';
import { useServerNow } from './useServerNow';

/** All known reports that are neither expired nor hidden, newest first. Refreshes those in `bounds`. */
export function useVisibleReports(bounds: BoundingBox | null): Report[] {
  useQuery({ ...getReportListQuery(useServices(), bounds), notifyOnChangeProps: [] });
  const { reports } = useSnapshot(knownReportsStore.state);
  const hiddenReports = useSnapshot(hiddenReportsStore.state).reports;
  const serverTime = useServerNow().getTime();

  const hiddenIds = new Set(hiddenReports.map(({ id }) => id));
  return reports.filter((report) => !hiddenIds.has(report.id) && !hasExpired(report, serverTime));
}
