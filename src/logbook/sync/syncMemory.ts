import type { LocationFix } from '@/platform/location';
import { memoizePerServices } from '@/platform/services';

/** The state of synchronization that is lost when the app is killed. */
export const getSyncMemory = memoizePerServices(() => ({
  /** The exact fix of each pending entry, by id. It is never written to storage. */
  fixes: new Map<string, LocationFix>(),
  /** Entries that the form is posting, which synchronization must leave alone. */
  submittingIds: new Set<string>(),
  currentRun: Promise.resolve(),
  nextRun: null as Promise<void> | null,
}));
