import { useEffect, useState } from 'react';

import { waitForFix } from '@/location/findFix';
import type { LocationFix, LocationProvider } from '@/platform/location';
import { useServices } from '@/platform/services';

async function findGrantedFix(provider: LocationProvider, signal: AbortSignal) {
  const permission = await provider.getPermission();
  const isGranted = permission === 'precise' || permission === 'approximate';
  // With the services off, Android would ask the user to turn them on.
  if (!isGranted || !(await provider.areServicesEnabled())) return null;
  return waitForFix(provider, { signal });
}

/** The user's position if location is already granted, else null. It never shows a prompt. */
export function useGrantedFix(): LocationFix | null {
  const { location } = useServices();
  const [fix, setFix] = useState<LocationFix | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    findGrantedFix(location, controller.signal).then(setFix, () => setFix(null));
    return () => controller.abort();
  }, [location]);

  return fix;
}
