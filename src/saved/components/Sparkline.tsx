import { max } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText, usePalette } from '@/ui/theme';
import { useIsCompactWidth } from '@/ui/useIsCompactWidth';
import { getHeightColor } from '@/waves/heightScale';

/** At large text the sparkline has a line of its own. */
const WIDTHS = { compact: 38, regular: 50, largeText: 90 };
const HEIGHT = 26;
const MIN_BAR_HEIGHT = 3;
/** Rows share this scale until one exceeds it, so that a calm week looks calm. */
const MIN_SCALE_METERS = 3;

/** One bar for each wave height in metres; null draws a gray stub. */
export function Sparkline({ heights }: { heights: readonly (number | null)[] }) {
  const { controlFill } = usePalette();
  const isCompact = useIsCompactWidth();
  const width = useIsLargeText() ? WIDTHS.largeText : isCompact ? WIDTHS.compact : WIDTHS.regular;
  const scaleMeters = Math.max(MIN_SCALE_METERS, max(heights, Number) ?? 0);

  return (
    <View style={[styles.bars, { width }]}>
      {heights.map((meters, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(MIN_BAR_HEIGHT, (HEIGHT * (meters ?? 0)) / scaleMeters),
              backgroundColor: meters === null ? controlFill : getHeightColor(meters),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { flex: 1, borderRadius: 1.5 },
});
