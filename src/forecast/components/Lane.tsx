import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '@/ui/Text';

const LABEL_WIDTH = 64;
export const LABEL_HEIGHT = 16;
export const LANE_HEADING_HEIGHT = LABEL_HEIGHT + 5;

interface LaneProps {
  title: string;
  legend?: ReactNode;
  height: number;
  children: ReactNode;
}

/** One titled band of the chart. Its children are positioned absolutely. */
export function Lane({ title, legend, height, children }: LaneProps) {
  return (
    <>
      <View style={styles.heading}>
        <LaneText weight="600">{title}</LaneText>
        {legend}
      </View>
      <View style={{ height }}>{children}</View>
    </>
  );
}

/** The chart's geometry is fixed; its values are repeated above it at the user's text size. */
export function LaneText(props: TextProps) {
  return <Text variant="footnote" color="secondaryText" maxScale={1} {...props} />;
}

/** Centres its children on `x`. */
export function LaneLabel({ x, top, children }: { x: number; top: number; children: ReactNode }) {
  return <View style={[styles.label, { left: x - LABEL_WIDTH / 2, top }]}>{children}</View>;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
    alignItems: 'flex-end',
    height: LANE_HEADING_HEIGHT,
  },
  label: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
});
