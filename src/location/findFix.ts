import type { LocationAccuracy, LocationFix, LocationProvider } from '@/platform/location';

const FIX_TIMEOUT_MS = 15_000;

export type LocationFailure = 'denied' | 'servicesOff' | 'timeout';
export type FixResult = { status: 'found'; fix: LocationFix } | { status: LocationFailure };

interface FixOptions {
  accuracy?: LocationAccuracy;
  /** Called with each fix; the search ends at the first one for which it returns true. */
  acceptFix?: (fix: LocationFix) => boolean;
  signal?: AbortSignal;
}

/** Resolves to the first accepted fix, or to null on timeout or abort. Requires permission. */
export async function waitForFix(
  provider: LocationProvider,
  { accuracy = 'balanced', acceptFix, signal }: FixOptions = {},
): Promise<LocationFix | null> {
  // The caller can close while the permission prompt is open.
  if (signal?.aborted) return null;
  let resolveFix: (fix: LocationFix | null) => void;
  const result = new Promise<LocationFix | null>((resolve) => (resolveFix = resolve));
  signal?.addEventListener('abort', () => resolveFix(null));
  const stopWatching = await provider.watchFixes(accuracy, (fix) => {
    if (!acceptFix || acceptFix(fix)) resolveFix(fix);
  });
  const timer = setTimeout(() => resolveFix(null), FIX_TIMEOUT_MS);
  try {
    return await result;
  } finally {
    clearTimeout(timer);
    stopWatching();
  }
}

/** Asks for permission when needed, then waits for a fix. */
export async function findFix(
  provider: LocationProvider,
  options?: FixOptions,
): Promise<FixResult> {
  // With the services off iOS reports the permission as denied, so check them first.
  if (!(await provider.areServicesEnabled())) return { status: 'servicesOff' };
  const permission = await provider.requestPermission();
  if (permission === 'denied' || permission === 'undetermined') return { status: 'denied' };
  const fix = await waitForFix(provider, options);
  return fix ? { status: 'found', fix } : { status: 'timeout' };
}
