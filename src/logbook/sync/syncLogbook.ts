import { restartQueries } from '@/api/restartQueries';
import type { Services } from '@/platform/services';
import { getServerTime, removeKnownReport } from '@/reports/knownReportsStore';
import { deleteReport } from '@/reports/reportApi';
import { REPORTS_QUERY_KEY } from '@/reports/reportQueries';

import { markExpiredEntries } from '../writeEntries';
import {
  discardDeleteToken,
  discardExpiredTokens,
  findDeleteToken,
  listWithdrawnReportIds,
} from './secrets';
import { settlePendingEntries } from './settlePendingEntries';
import { stampPrivateEntries } from './stampPrivateEntries';
import { getSyncMemory } from './syncMemory';

async function deleteWithdrawnReports(services: Services): Promise<void> {
  for (const id of await listWithdrawnReportIds(services)) {
    // A deletion that overtook the post would leave the report published.
    if (getSyncMemory(services).submittingIds.has(id)) continue;
    const deleteToken = await findDeleteToken(services, id);
    if (deleteToken !== null && !(await deleteReport(services, id, deleteToken))) continue;
    await discardDeleteToken(services, id);
    removeKnownReport(id);
    void restartQueries(services, REPORTS_QUERY_KEY);
  }
}

async function runSyncSteps(services: Services): Promise<void> {
  const serverNow = new Date(getServerTime());
  await markExpiredEntries(services, serverNow);
  await discardExpiredTokens(services, serverNow);
  await settlePendingEntries(services);
  await deleteWithdrawnReports(services);
  await stampPrivateEntries(services);
}

/**
 * Does all the work that the stored state calls for, so it also resumes after a kill. Runs never
 * overlap, and calls during a run share the next one. It never rejects: the next run retries.
 */
export function syncLogbook(services: Services): Promise<void> {
  const memory = getSyncMemory(services);
  memory.nextRun ??= memory.currentRun.then(() => {
    memory.nextRun = null;
    memory.currentRun = runSyncSteps(services).catch((error: unknown) => {
      console.warn('Logbook synchronization failed', error);
    });
    return memory.currentRun;
  });
  return memory.nextRun;
}
