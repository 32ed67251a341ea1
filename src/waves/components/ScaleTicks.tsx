import type { ComponentType } from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';

const INNER_TICK_WIDTH = 100;

interface ScaleTicksProps {
  innerTicks: readonly { value: number; fraction: number }[];
  maximumLabel: string;
  Label: ComponentType<Pick<TextProps, 'style' | 'children'>>;
}

/** The numbers under a HeightScaleBar of the same width. */
export function ScaleTicks({ innerTicks, maximumLabel, Label }: ScaleTicksProps) {
  return (
    <View style={styles.ticks}>
      <Label>0</Label>
      {innerTicks.map(({ value, fraction }) => (
        <Label key={value} style={[styles.innerTick, { left: `${100 * fraction}%` }]}>
          {value}
        </Label>
      ))}
      <Label>{maximumLabel}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  ticks: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'none' },
  innerTick: {
    position: 'absolute',
    width: INNER_TICK_WIDTH,
    marginLeft: -INNER_TICK_WIDTH / 2,
    textAlign: 'center',
  },
});
