import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/ui/Text';
import { useIsLargeText, usePalette } from '@/ui/theme';
import { ValueText } from '@/ui/ValueText';

import { LINE_STYLES } from './lineStyles';
import type { ChartSeries } from './series';
import type { ReadingText } from './useReadingText';

function LineSwatch({ name }: { name: keyof ChartSeries }) {
  const { color, dashes } = LINE_STYLES[name];
  return (
    <Svg width={12} height={4}>
      <Line
        x1={1}
        x2={11}
        y1={2}
        y2={2}
        stroke={usePalette()[color]}
        strokeWidth={2}
        strokeDasharray={dashes}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/**
 * The values under the cursor. Nothing in it wraps, so the plot below stays still while scrubbing.
 * A screen reader gets the same values from the plot.
 */
export function ChartReadout({ text }: { text: ReadingText }) {
  const isLargeText = useIsLargeText();
  return (
    <View aria-hidden style={styles.readout}>
      <View style={!isLargeText && styles.reading}>
        <ValueText quantity={text.quantity} />
        <Text variant="caption" color="secondaryText" maxScale={1.6} numberOfLines={1}>
          {text.time}
        </Text>
      </View>
      <View style={!isLargeText && styles.legend}>
        {text.lines.map(({ name, title, quantity }) => (
          <View key={name} style={styles.legendEntry}>
            <LineSwatch name={name} />
            <Text variant="caption" color="secondaryText" maxScale={1.6} numberOfLines={1}>
              {title}{' '}
              <Text variant="label" maxScale={1.6}>
                {quantity.value}
              </Text>
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { minHeight: 54, paddingBottom: 6 },
  reading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', columnGap: 14 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 5, flexShrink: 1 },
});
