import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/ui/theme';

import type { ChartColumn } from '../chartLayout';
import { TIME_AXIS_HEIGHT } from './TimeAxis';

/** Marks the selected hour across all lanes. It moves by a transform, which needs no layout. */
export function ChartCursor({ column: { left, width } }: { column: ChartColumn }) {
  return <View style={[useStyles().cursor, { width, transform: [{ translateX: left }] }]} />;
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    cursor: {
      position: 'absolute',
      left: 0,
      top: 0,
      bottom: TIME_AXIS_HEIGHT,
      borderRadius: 4,
      backgroundColor: palette.chartCursor,
      pointerEvents: 'none',
    },
  }),
);
