import { use } from 'react';
import { useSnapshot } from 'valtio';

import { useIsForeground } from '@/api/connectivity';
import { useBuoyMarkers } from '@/buoys/hooks/useBuoyMarkers';
import { mapStore } from '@/map/mapStore';
import type { MapInsets, MapScene, MapSelection, ModelTextures } from '@/map/messages';
import { useReportMarkers } from '@/reports/hooks/useReportMarkers';
import { useSettings } from '@/settings/settingsStore';
import { coverageStore, HALF_DETENT } from '@/ui/presentation';
import { ColorSchemeContext } from '@/ui/theme';
import { useIsMotionReduced } from '@/ui/useIsMotionReduced';

export function useMapScene(textures: ModelTextures | null, insets: MapInsets): MapScene {
  const { windLayer } = useSettings();
  const { selection, forecastTime } = useSnapshot(mapStore);
  const isCovered = useSnapshot(coverageStore).fraction > HALF_DETENT;
  const isForeground = useIsForeground();
  const isMotionReduced = useIsMotionReduced();
  const visibleWindMode = isMotionReduced ? 'arrows' : 'particles';
  const buoys = useBuoyMarkers();
  const reports = useReportMarkers();
  // Buoys and reports describe the present, so over a forecast they show only for their own sheet.
  const isLayerVisible = (kind: MapSelection['kind']) =>
    forecastTime === null || selection?.kind === kind;

  return {
    colorScheme: use(ColorSchemeContext),
    isMotionReduced,
    isPaused: isCovered || !isForeground,
    insets,
    textures,
    windMode: windLayer ? visibleWindMode : 'off',
    buoys: isLayerVisible('buoy') ? buoys : [],
    reports: isLayerVisible('report') ? reports : [],
    selection,
  };
}
