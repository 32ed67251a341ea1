import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { LocationFix } from '@/platform/location';
import { useServices } from '@/platform/services';

import { findReportFix, type ReportFixFailure } from '../reportFix';

/** Holds no coordinates. */
export type FixProgress =
  | { status: 'searching'; accuracyMeters: number | null }
  | { status: 'found'; accuracyMeters: number }
  | ReportFixFailure;

const SEARCH_STARTED: FixProgress = { status: 'searching', accuracyMeters: null };

/** Searches for a fix while the form is being filled in, so that problems show before Submit. */
export function useReportFix() {
  const { location } = useServices();
  const [progress, setProgress] = useState<FixProgress>(SEARCH_STARTED);
  const currentSearch = useRef<AbortController>(null);

  /** Replaces a running search. Resolves to null when it fails, is replaced or the form closes. */
  async function searchForFix(canPromptAgain: boolean): Promise<LocationFix | null> {
    currentSearch.current?.abort();
    currentSearch.current = new AbortController();
    const { signal } = currentSearch.current;

    const result = await findReportFix(location, {
      canPromptAgain,
      signal,
      onProgress(accuracyMeters) {
        if (!signal.aborted) setProgress({ status: 'searching', accuracyMeters });
      },
    }).catch((): ReportFixFailure => ({ status: 'timeout' }));

    if (signal.aborted) return null;
    if (result.status !== 'found') {
      setProgress(result);
      return null;
    }
    setProgress({ status: 'found', accuracyMeters: result.fix.accuracyMeters });
    return result.fix;
  }

  function findFreshFix(canPromptAgain = true): Promise<LocationFix | null> {
    if (progress.status !== 'found') setProgress(SEARCH_STARTED);
    return searchForFix(canPromptAgain);
  }

  const handleOpen = useEffectEvent(() => void searchForFix(true));
  // Android's permission dialog itself backgrounds the app, so prompting here would loop.
  const handleFocusChange = useEffectEvent((isFocused: boolean) => {
    const hasFailed = progress.status !== 'searching' && progress.status !== 'found';
    if (isFocused && hasFailed) void findFreshFix(false);
  });

  useEffect(() => {
    handleOpen();
    const unsubscribe = focusManager.subscribe((isFocused) => handleFocusChange(isFocused));
    return () => {
      unsubscribe();
      currentSearch.current?.abort();
    };
  }, []);

  return { progress, findFreshFix };
}
