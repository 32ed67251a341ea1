import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/ui/theme';

import type { ChartColumn } from '../chartLayout';
import { LANE_HEADING_HEIGHT } from './Lane';
import { TIDE_LANE_HEIGHT } from './TideLane';
import { WAVE_LANE_HEIGHT } from './WaveLane';
import { WIND_LANE_HEIGHT } from './WindLane';

interface ChartCursorProps {
  column: ChartColumn;
  hasTideLane: boolean;
}

/** Marks the selected hour in each lane, clear of its title. A transform moves it without layout. */
export function ChartCursor({ column: { left, width }, hasTideLane }: ChartCursorProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cursor, { width, transform: [{ translateX: left }] }]}>
      <View style={[styles.segment, { height: WAVE_LANE_HEIGHT }]} />
      <View style={[styles.segment, { height: WIND_LANE_HEIGHT }]} />
      {hasTideLane && <View style={[styles.segment, { height: TIDE_LANE_HEIGHT }]} />}
      <View style={styles.axisMarker} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    cursor: { position: 'absolute', left: 0, top: 0 },
    axisMarker: { height: 3, marginTop: 1, borderRadius: 1.5, backgroundColor: palette.accent },
    segment: {
      marginTop: LANE_HEADING_HEIGHT,
      borderRadius: 4,
      borderWidth: 1,
      borderColor: palette.chartCursor,
      backgroundColor: palette.chartCursor,
    },
  }),
);
