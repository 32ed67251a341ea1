import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/geo/coordinates';
import { getNightIntervals } from '@/places/sunTimes';
import { createThemedStyles } from '@/ui/theme';

import type { ChartLayout } from '../chartLayout';
import { TIME_AXIS_HEIGHT } from './TimeAxis';

/** Shades the chart's hours of darkness. */
export function NightBands({ layout, point }: { layout: ChartLayout; point: Coordinates }) {
  const styles = useStyles();
  const { timeScale, startTime, endTime } = layout;
  return getNightIntervals(point, new Date(startTime), new Date(endTime)).map(({ start, end }) => (
    <View
      key={start.getTime()}
      style={[styles.night, { left: timeScale(start), width: timeScale(end) - timeScale(start) }]}
    />
  ));
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    night: {
      position: 'absolute',
      top: 0,
      bottom: TIME_AXIS_HEIGHT,
      borderRadius: 6,
      backgroundColor: palette.sheet,
    },
  }),
);
