import { waitForFix, type LocationFailure } from '@/location/findFix';
import type { LocationFix, LocationProvider } from '@/platform/location';

export const MAX_ACCURACY_METERS = 100;
const MAX_CACHED_FIX_AGE_MS = 10_000;

export type ReportFixFailure =
  | { status: LocationFailure | 'approximate' | 'mocked' }
  | { status: 'inaccurate'; accuracyMeters: number };

type ReportFixResult = { status: 'found'; fix: LocationFix } | ReportFixFailure;

interface ReportFixOptions {
  /** False asks for permission only if it was never asked. */
  canPromptAgain: boolean;
  /** Called with the accuracy of each fix that is not yet good enough. */
  onProgress: (accuracyMeters: number) => void;
  signal: AbortSignal;
}

/** Waits for a new, real fix that is accurate enough to verify a report. */
export async function findReportFix(
  provider: LocationProvider,
  { canPromptAgain, onProgress, signal }: ReportFixOptions,
): Promise<ReportFixResult> {
  // With the services off iOS reports the permission as denied, so check them first.
  if (!(await provider.areServicesEnabled())) return { status: 'servicesOff' };
  let permission = await provider.getPermission();
  if (permission === 'undetermined' || (canPromptAgain && permission !== 'precise')) {
    permission = await provider.requestPermission();
  }
  if (permission === 'approximate') return { status: 'approximate' };
  if (permission !== 'precise') return { status: 'denied' };

  let fixCount = 0;
  let bestAccuracyMeters = Infinity;
  function acceptFix({ accuracyMeters, isMocked, timestamp }: LocationFix): boolean {
    // Only the first fix can come from the system's cache. Later timestamps are not checked,
    // because they can be satellite time while the phone's clock is wrong.
    if (fixCount++ === 0 && Date.now() - timestamp > MAX_CACHED_FIX_AGE_MS) return false;
    if (isMocked || accuracyMeters <= MAX_ACCURACY_METERS) return true;
    bestAccuracyMeters = Math.min(bestAccuracyMeters, accuracyMeters);
    if (Number.isFinite(accuracyMeters)) onProgress(accuracyMeters);
    return false;
  }

  const fix = await waitForFix(provider, { accuracy: 'highest', acceptFix, signal });
  if (fix?.isMocked) return { status: 'mocked' };
  if (fix) return { status: 'found', fix: { ...fix, timestamp: Date.now() } };
  return Number.isFinite(bestAccuracyMeters)
    ? { status: 'inaccurate', accuracyMeters: bestAccuracyMeters }
    : { status: 'timeout' };
}
