import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '@/ui/theme';

/** Keeps the status bar readable over any colour of the map. */
export function StatusBarScrim() {
  const { mapSpace } = usePalette();
  const height = useSafeAreaInsets().top * 1.5;
  return (
    <Svg aria-hidden width="100%" height={height} style={styles.scrim}>
      <Defs>
        <LinearGradient id="statusBarScrim" x2="0" y2="1">
          <Stop offset={0} stopColor={mapSpace} stopOpacity={0.88} />
          <Stop offset={0.45} stopColor={mapSpace} stopOpacity={0.62} />
          <Stop offset={0.75} stopColor={mapSpace} stopOpacity={0.2} />
          <Stop offset={1} stopColor={mapSpace} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} fill="url(#statusBarScrim)" />
    </Svg>
  );
}

const styles = StyleSheet.create({ scrim: { position: 'absolute', pointerEvents: 'none' } });
