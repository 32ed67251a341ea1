import { StyleSheet, View } from 'react-native';

import { getNightIntervals } from '@/places/sunTimes';
import { createThemedStyles } from '@/ui/theme';

import type { ChartLayout } from '../chartLayout';
import type { Surroundings } from '../hooks/useSurroundings';
import { TideLane } from './TideLane';
import { TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';
import { WaveLane } from './WaveLane';
import { WindLane } from './WindLane';

interface ChartDrawingProps {
  layout: ChartLayout;
  axisMaxMeters: number;
  surroundings: Surroundings;
}

/** Takes nothing that depends on the selection, so scrubbing never renders it again. */
export function ChartDrawing({ layout, axisMaxMeters, surroundings }: ChartDrawingProps) {
  const styles = useStyles();
  const { point, timeZone, shoreFacing, tides } = surroundings;
  const { timeScale, startTime, endTime } = layout;
  const nights = getNightIntervals(point, new Date(startTime), new Date(endTime));

  return (
    <View aria-hidden style={styles.drawing}>
      {nights.map(({ start, end }) => (
        <View
          key={start.getTime()}
          style={[
            styles.night,
            { left: timeScale(start), width: timeScale(end) - timeScale(start) },
          ]}
        />
      ))}
      <WaveLane layout={layout} axisMaxMeters={axisMaxMeters} />
      <WindLane layout={layout} shoreFacing={shoreFacing} />
      {tides && <TideLane layout={layout} prediction={tides.prediction} timeZone={timeZone} />}
      <TimeAxis layout={layout} timeZone={timeZone} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    drawing: { pointerEvents: 'none' },
    night: {
      position: 'absolute',
      top: 0,
      bottom: TIME_AXIS_HEIGHT,
      borderRadius: 6,
      backgroundColor: palette.sheet,
    },
  }),
);
