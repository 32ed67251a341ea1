import { useEffect } from 'react';

import type { Coordinates } from '@/geo/coordinates';
import { moveCamera } from '@/map/cameraCommands';
import { useMapSelection } from '@/map/hooks/useMapSelection';

import { BLOB_ZOOM } from '../blur';

/** Marks the blurred area. `shouldZoom` flies to it; otherwise the map only pans it into view. */
export function useAreaOnMap(cell: Coordinates | null, shouldZoom: boolean): void {
  useMapSelection(cell && { kind: 'report', point: cell }, shouldZoom ? null : cell);

  const lat = cell?.lat;
  const lon = cell?.lon;
  useEffect(() => {
    if (!shouldZoom || lat === undefined || lon === undefined) return;
    // Waits a frame, so that the page has the sheet's inset.
    const frameId = requestAnimationFrame(() => moveCamera({ lat, lon }, BLOB_ZOOM));
    return () => cancelAnimationFrame(frameId);
  }, [shouldZoom, lat, lon]);
}
