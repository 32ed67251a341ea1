import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useSnapshot } from 'valtio';

import type { Coordinates } from '@/geo/coordinates';
import { coverageStore, HALF_DETENT } from '@/ui/presentation';

import { revealPoint } from '../cameraCommands';
import { setSelection } from '../mapStore';
import type { MapSelection } from '../messages';

/** While the calling sheet has the focus, marks its subject and keeps `point` above the sheet. */
export function useMapSelection(selection: MapSelection | null, point: Coordinates | null): void {
  const isFocused = useIsFocused();
  const isMapVisible = useSnapshot(coverageStore).fraction === HALF_DETENT;

  // Comparing by value lets callers pass a new object on every render.
  const selectionKey = JSON.stringify(selection);
  const applySelection = useEffectEvent(() => setSelection(selection));
  useEffect(() => {
    if (!isFocused) return;
    applySelection();
    return () => setSelection(null);
  }, [isFocused, selectionKey]);

  const lat = point?.lat;
  const lon = point?.lon;
  useEffect(() => {
    if (!isFocused || !isMapVisible || lat === undefined || lon === undefined) return;
    // Waits a frame, so that the page has the sheet's inset before it decides whether to pan.
    const frameId = requestAnimationFrame(() => revealPoint({ lat, lon }));
    return () => cancelAnimationFrame(frameId);
  }, [isFocused, isMapVisible, lat, lon]);
}
