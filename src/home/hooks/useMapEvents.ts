import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';

import type { MapEvent } from '@/map/components/MapView';
import { markStartUpComplete } from '@/map/mapStore';
import { getBuoyHref, getSpotHref, type DetailHref } from '@/map/sheetLinks';
import { getReportGroupHref } from '@/reports/reportLinks';
import { playSelectionHaptic } from '@/ui/haptics';
import type { WaveLayerState } from '@/waves/hooks/useWaveLayer';

import { openFromMap } from '../openFromMap';

export function useMapEvents(waveLayer: WaveLayerState): (event: MapEvent) => void {
  const openPathname = `/${useSegments().join('/')}`;

  useEffect(() => {
    if (waveLayer.error) markStartUpComplete();
  }, [waveLayer.error]);

  /** A tap updates an open sheet of the same kind and replaces any other. */
  function openDetail(href: DetailHref) {
    playSelectionHaptic();
    if (href.pathname === openPathname) router.setParams(href.params);
    else openFromMap(href);
  }

  return (event) => {
    switch (event.type) {
      case 'pointTapped':
        return openDetail(getSpotHref(event.point));
      case 'buoyTapped':
        return openDetail(getBuoyHref(event.id));
      case 'reportsTapped':
        return event.ids[0] && openDetail(getReportGroupHref(event.ids[0], event.ids));
      case 'texturesDrawn':
        return markStartUpComplete();
      case 'texturesInvalid':
        return waveLayer.reloadTextures();
    }
  };
}
