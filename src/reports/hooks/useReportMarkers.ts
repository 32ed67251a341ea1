import { useSnapshot } from 'valtio';

import { mapStore } from '@/map/mapStore';
import type { ReportMarker } from '@/map/messages';

import { getCellPoint } from '../descriptors';
import { useServerNow } from './useServerNow';
import { useVisibleReports } from './useVisibleReports';

export function useReportMarkers(): ReportMarker[] {
  const reports = useVisibleReports(useSnapshot(mapStore).view?.bounds ?? null);
  const serverTime = useServerNow().getTime();

  return reports.map((report) => {
    const createdAt = Date.parse(report.createdAt);
    const ageFraction = (serverTime - createdAt) / (Date.parse(report.expiresAt) - createdAt);
    return { id: report.id, ...getCellPoint(report), ageFraction: Math.max(0, ageFraction) };
  });
}
