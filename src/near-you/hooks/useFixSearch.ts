import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { findFix, type FixResult } from '@/location/findFix';
import { useServices } from '@/platform/services';

type FixSearch = FixResult | { status: 'locating' };

/**
 * Asks for the user's position, and after a failure asks again when the app returns to the
 * foreground. The fix is component state, so it never reaches a cache and ends with the sheet.
 */
export function useFixSearch() {
  const { location } = useServices();
  const [search, setSearch] = useState<FixSearch>({ status: 'locating' });
  const { status } = search;

  useEffect(() => {
    if (status !== 'locating') return;
    const controller = new AbortController();
    void findFix(location, { signal: controller.signal })
      .catch((): FixResult => ({ status: 'timeout' }))
      .then((result) => controller.signal.aborted || setSearch(result));
    return () => controller.abort();
  }, [location, status]);

  useEffect(() => {
    if (status === 'locating' || status === 'found') return;
    return focusManager.subscribe(async (isForeground) => {
      if (!isForeground) return;
      // Android's permission dialog also ends with a return to the foreground; do not show it twice.
      if (status === 'denied' && (await location.getPermission()) === 'denied') return;
      setSearch({ status: 'locating' });
    });
  }, [location, status]);

  return { search, retry: () => setSearch({ status: 'locating' }) };
}
