import type { Services } from '@/platform/services';
import { fetchReport } from '@/reports/reportApi';

import type { FailureReason, LogEntry } from '../logEntry';
import { listPendingEntries } from '../readEntries';
import { markFailed } from '../writeEntries';
import { confirmPosted, getFixAgeSeconds, MAX_FIX_AGE_SECONDS, postEntry } from './postEntry';
import { findDeleteToken } from './secrets';
import { getSyncMemory } from './syncMemory';
import { showFailedToast, showPostedToast } from './syncToasts';

async function failEntry(services: Services, id: string, reason: FailureReason): Promise<void> {
  if (await markFailed(services, id, reason)) showFailedToast(id);
}

/** A sent entry stays pending until the server says whether an earlier post arrived. */
async function settleWithoutFix(services: Services, { id, createdAt }: LogEntry): Promise<void> {
  const wasSent = (await findDeleteToken(services, id)) !== null;
  if (wasSent) {
    const report = await fetchReport(services, id).catch(() => 'unanswered' as const);
    if (report === 'unanswered') return;
    if (report) return confirmPosted(services, report);
  }
  const isStale = Date.now() - Date.parse(createdAt) >= MAX_FIX_AGE_SECONDS * 1000;
  await failEntry(services, id, isStale ? 'staleFix' : 'interrupted');
}

/** Posts each pending entry whose fix is still valid, and fails the others. */
export async function settlePendingEntries(services: Services): Promise<void> {
  const { fixes, submittingIds } = getSyncMemory(services);
  for (const [id, fix] of fixes) {
    if (getFixAgeSeconds(fix) > MAX_FIX_AGE_SECONDS) fixes.delete(id);
  }

  for (const entry of await listPendingEntries(services)) {
    if (submittingIds.has(entry.id)) continue;
    const fix = fixes.get(entry.id);
    if (!fix) {
      await settleWithoutFix(services, entry);
      continue;
    }
    const result = await postEntry(services, entry, fix);
    if (result.status === 'posted') showPostedToast();
    if (result.status === 'refused') await failEntry(services, entry.id, result.reason);
  }
}
