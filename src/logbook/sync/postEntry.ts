import { onlineManager } from '@tanstack/react-query';

import { restartQueries } from '@/api/restartQueries';
import type { Report } from '@/api/types';
import type { LocationFix } from '@/platform/location';
import type { Services } from '@/platform/services';
import { addKnownReport } from '@/reports/knownReportsStore';
import { postReport, type PostResult } from '@/reports/reportApi';
import { REPORTS_QUERY_KEY } from '@/reports/reportQueries';

import type { LogEntry } from '../logEntry';
import { markPosted } from '../writeEntries';
import { discardDeleteToken, getDeviceKey, reserveDeleteToken, setDeletableUntil } from './secrets';
import { getSyncMemory } from './syncMemory';

export const MAX_FIX_AGE_SECONDS = 15 * 60;

export function getFixAgeSeconds(fix: LocationFix): number {
  return Math.max(0, Math.round((Date.now() - fix.timestamp) / 1000));
}

/** Records that the server has published a pending entry, and shows it on the map. */
export async function confirmPosted(services: Services, report: Report): Promise<void> {
  await setDeletableUntil(services, report.id, new Date(report.expiresAt));
  const isInLogbook = await markPosted(services, report);
  getSyncMemory(services).fixes.delete(report.id);
  if (!isInLogbook) return;
  addKnownReport(report);
  void restartQueries(services, REPORTS_QUERY_KEY);
}

/** Posts a pending entry once. The caller decides what becomes of a refused one. */
export async function postEntry(
  services: Services,
  { id, size, surface, shape, crowd, note }: LogEntry,
  fix: LocationFix,
): Promise<PostResult> {
  // An entry that was never sent can later fail without asking the server.
  if (!onlineManager.isOnline()) return { status: 'unanswered' };

  const result = await postReport(services, {
    id,
    deviceKey: await getDeviceKey(services),
    deleteToken: await reserveDeleteToken(services, id),
    lat: fix.lat,
    lon: fix.lon,
    accuracyMeters: fix.accuracyMeters,
    fixAgeSeconds: getFixAgeSeconds(fix),
    size,
    surface,
    shape,
    crowd,
    note,
  });

  if (result.status === 'posted') await confirmPosted(services, result.report);
  if (result.status === 'refused') {
    getSyncMemory(services).fixes.delete(id);
    await discardDeleteToken(services, id);
  }
  return result;
}
