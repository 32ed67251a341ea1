import { format } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNow } from '@/format/useNow';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

/** Draws a status bar and a home indicator, to show what they would cover on a phone. */
export function SystemBars() {
  const insets = useSafeAreaInsets();
  const backgroundColor = usePalette().text;
  return (
    <View aria-hidden style={styles.bars}>
      <View style={[styles.statusBar, { height: insets.top }]}>
        <Text weight="600" maxScale={1}>
          {format(useNow(), 'h:mm')}
        </Text>
        <View style={[styles.battery, { backgroundColor }]} />
      </View>
      {insets.bottom > 0 && <View style={[styles.homeIndicator, { backgroundColor }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', pointerEvents: 'none' },
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 40,
  },
  battery: { width: 24, height: 12, borderRadius: 4 },
  homeIndicator: { alignSelf: 'center', width: 134, height: 5, marginBottom: 8, borderRadius: 3 },
});
