import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';

import { MapView } from '@/map/components/MapView';
import { setForecastTime } from '@/map/mapStore';
import { Timeline } from '@/timeline/components/Timeline';
import { getTimelineTimes } from '@/timeline/timelineSteps';
import { coverageStore, HALF_DETENT } from '@/ui/presentation';
import { CARD_GAP, SCREEN_MARGIN } from '@/ui/theme';
import { ToastView } from '@/ui/ToastView';
import { useIsCompactWidth } from '@/ui/useIsCompactWidth';
import { useWaveLayer } from '@/waves/hooks/useWaveLayer';

import { useMapEvents } from '../hooks/useMapEvents';
import { useMapScene } from '../hooks/useMapScene';
import { ActionBar } from './ActionBar';
import { LegendCard } from './LegendCard';
import { MapControls } from './MapControls';
import { MapHeader } from './MapHeader';
import { MapUnavailable } from './MapUnavailable';
import { StatusBanner } from './StatusBanner';
import { StatusBarScrim } from './StatusBarScrim';

const HEADER_MARGIN = 4;
const HEADER_HEIGHT = 52;
/** The legend and action bar at the default text size, until they are measured. */
const INITIAL_PANEL_HEIGHT = 146;

export function HomeScreen() {
  const safeArea = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isCompact = useIsCompactWidth();
  const coveredFraction = useSnapshot(coverageStore).fraction;
  const [panelHeight, setPanelHeight] = useState(INITIAL_PANEL_HEIGHT);
  const [isTimelineOpen, setIsTimelineOpen] = useState(false);
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  const waveLayer = useWaveLayer();

  const currentGrid = waveLayer.currentGridQuery.data;
  const timelineTimes = currentGrid ? getTimelineTimes(currentGrid) : [];
  const hasForecast = timelineTimes.length > 1;

  const isSheetOpen = coveredFraction > 0;
  const isMapCovered = coveredFraction > HALF_DETENT;
  // On a small phone it would cover the sheet's subject, and the sheet has its own notice.
  const hasRoomForBanner = !isSheetOpen || !isCompact;
  const headerTop = safeArea.top + HEADER_MARGIN;
  const panelBottom = Math.max(safeArea.bottom, CARD_GAP);
  const panelTop = panelBottom + panelHeight;
  // A taller sheet hides the map anyway, so the camera keeps the framing of the half sheet.
  const coveredHeight = isSheetOpen ? HALF_DETENT * (windowHeight - safeArea.top) : panelTop;
  const scene = useMapScene(waveLayer.layer?.textures ?? null, {
    top: headerTop + HEADER_HEIGHT,
    bottom: coveredHeight,
  });
  const handleMapEvent = useMapEvents(waveLayer);

  const controlsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-coveredHeight - CARD_GAP) }],
  }));

  function toggleTimeline() {
    setIsTimelineOpen(!isTimelineOpen);
    setForecastTime(null);
  }

  if (!isMapAvailable) return <MapUnavailable waveLayer={waveLayer} />;

  return (
    <View style={styles.screen}>
      <MapView
        scene={scene}
        onEvent={handleMapEvent}
        onUnavailable={() => setIsMapAvailable(false)}
      />
      <StatusBarScrim />
      <Animated.View aria-hidden={isMapCovered} style={[styles.controls, controlsStyle]}>
        <MapControls
          timeline={{ isOn: isTimelineOpen, isDisabled: !hasForecast, onToggle: toggleTimeline }}
          isAboveSheet={isSheetOpen}
          canShare={waveLayer.layer !== null}
        />
      </Animated.View>
      {!isMapCovered && (
        <View style={[styles.overlay, { top: headerTop }]}>
          <MapHeader waveLayer={waveLayer} />
          <ToastView />
          {hasRoomForBanner && <StatusBanner waveLayer={waveLayer} />}
        </View>
      )}
      <View
        aria-hidden={isSheetOpen}
        style={[styles.overlay, { bottom: panelBottom }]}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      >
        <LegendCard
          timeline={
            isTimelineOpen &&
            hasForecast && <Timeline times={timelineTimes} waveLayer={waveLayer} />
          }
        />
        <ActionBar />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: CARD_GAP,
    pointerEvents: 'box-none',
  },
  controls: { position: 'absolute', right: SCREEN_MARGIN, bottom: 0, pointerEvents: 'box-none' },
});
