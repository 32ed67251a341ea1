import { randomUUID } from 'expo-crypto';

import type { Coordinates } from '@/geo/coordinates';
import type { LocationFix } from '@/platform/location';
import type { Services } from '@/platform/services';
import { blurFix } from '@/reports/blur';
import { getCellPoint, type ReportContent } from '@/reports/descriptors';
import type { RefusalReason } from '@/reports/reportApi';

import type { LogEntry } from './logEntry';
import { postEntry } from './sync/postEntry';
import { syncLogbook } from './sync/syncLogbook';
import { getSyncMemory } from './sync/syncMemory';
import { showFailedToast } from './sync/syncToasts';
import { markFailed, removeEntry, saveEntry } from './writeEntries';

export interface Submission {
  content: ReportContent;
  fix: LocationFix;
  isPrivate: boolean;
  /** The failed entry that is being re-verified. */
  replacedEntry: LogEntry | null;
  /** Aborted when the form closes. */
  formSignal: AbortSignal;
}

export type SubmitResult =
  | { status: 'posted'; cell: Coordinates }
  | { status: 'pending' | 'private' }
  | { status: 'refused'; reason: RefusalReason };

function createEntry({ content, fix, isPrivate, replacedEntry }: Submission): LogEntry {
  const now = new Date();
  const cell = blurFix(fix);
  return {
    ...content,
    id: replacedEntry?.id ?? randomUUID(),
    createdAt: now.toISOString(),
    utcOffsetMinutes: -now.getTimezoneOffset(),
    cellLat: cell.lat,
    cellLon: cell.lon,
    expiresAt: null,
    weather: null,
    syncState: isPrivate ? 'private' : 'pending',
    failureReason: null,
  };
}

/** An open form still holds the content, so the Logbook returns to how it was before. */
async function handleRefusal(
  services: Services,
  { replacedEntry, formSignal }: Submission,
  id: string,
  reason: RefusalReason,
): Promise<void> {
  if (formSignal.aborted) {
    if (await markFailed(services, id, reason)) showFailedToast(id);
  } else if (replacedEntry) await saveEntry(services, replacedEntry);
  else await removeEntry(services, id);
}

/** Saves the entry and then, unless it is private, posts it. */
export async function submitEntry(
  services: Services,
  submission: Submission,
): Promise<SubmitResult> {
  const { fixes, submittingIds } = getSyncMemory(services);
  const entry = createEntry(submission);
  submittingIds.add(entry.id);
  try {
    await saveEntry(services, entry);
    if (submission.isPrivate) return { status: 'private' };

    fixes.set(entry.id, submission.fix);
    const result = await postEntry(services, entry, submission.fix).catch((error: unknown) => {
      // The entry is saved, so a second Submit would duplicate it. Synchronization retries instead.
      console.warn('Posting an entry failed in storage', error);
      return { status: 'unanswered' } as const;
    });
    if (result.status === 'posted') return { status: 'posted', cell: getCellPoint(result.report) };
    if (result.status === 'unanswered') return { status: 'pending' };
    await handleRefusal(services, submission, entry.id, result.reason);
    return result;
  } finally {
    submittingIds.delete(entry.id);
    void syncLogbook(services);
  }
}
