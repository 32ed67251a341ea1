import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { CARD_GAP, TOUCH_TARGET_SIZE, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useIsCompactWidth } from '@/ui/useIsCompactWidth';
import type { WaveLayerState } from '@/waves/hooks/useWaveLayer';

import { useLayerStatus } from '../hooks/useLayerStatus';

export function StatusBanner({ waveLayer }: { waveLayer: WaveLayerState }) {
  const status = useLayerStatus(waveLayer);
  const grid = waveLayer.layer?.grid;
  const isCompact = useIsCompactWidth();
  const isRetrying = useIsOnline() && waveLayer.currentGridQuery.isFetching;
  const { warning } = usePalette();
  const label = status?.spoken ?? status?.text ?? '';
  useAnnouncement(label);

  return (
    <View style={[styles.banners, isCompact && styles.compactBanners]}>
      {status && (
        <Touchable label={label} hitSlop={6} onPress={waveLayer.retry}>
          <FloatingSurface style={styles.banner}>
            {isRetrying ? (
              <ActivityIndicator color={warning} style={styles.spinner} />
            ) : (
              <Icon name={status.icon} size={18} color="warning" />
            )}
            <Text variant="label" color="warning" maxScale={1.15} style={styles.text}>
              {status.text}
            </Text>
          </FloatingSurface>
        </Touchable>
      )}
      {grid?.isSimulated && (
        <FloatingSurface style={styles.modelName}>
          <Text variant="label" color="secondaryText" maxScale={1.15}>
            {grid.modelName}
          </Text>
        </FloatingSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { alignItems: 'flex-start', gap: 6, pointerEvents: 'box-none' },
  // Clears the map controls, which reach this high on a small screen.
  compactBanners: { marginRight: TOUCH_TARGET_SIZE + CARD_GAP },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    borderRadius: 16,
    paddingHorizontal: 12,
    paddingVertical: 7,
  },
  spinner: { width: 18, height: 18 },
  text: { flexShrink: 1 },
  modelName: { paddingHorizontal: 10, paddingVertical: 2 },
});
