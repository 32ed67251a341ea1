import type { Services } from '@/platform/services';
import { removeKnownReport } from '@/reports/knownReportsStore';

import { syncLogbook } from './sync/syncLogbook';
import { getSyncMemory } from './sync/syncMemory';
import { removeEntry } from './writeEntries';

/** Deletes the entry at once. Synchronization then deletes the report from the server. */
export async function deleteEntry(services: Services, id: string): Promise<void> {
  await removeEntry(services, id);
  getSyncMemory(services).fixes.delete(id);
  removeKnownReport(id);
  void syncLogbook(services);
}
