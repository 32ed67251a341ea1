import { StyleSheet, View } from 'react-native';

import type { ChartLayout } from '../chartLayout';
import type { Surroundings } from '../hooks/useSurroundings';
import { TideLane } from './TideLane';
import { TimeAxis } from './TimeAxis';
import { WaveLane } from './WaveLane';
import { WindLane } from './WindLane';

interface ChartDrawingProps {
  layout: ChartLayout;
  axisMaxMeters: number;
  surroundings: Surroundings;
}

/** Takes nothing that depends on the selection, so scrubbing never renders it again. */
export function ChartDrawing({ layout, axisMaxMeters, surroundings }: ChartDrawingProps) {
  const { timeZone, shoreFacing, tides } = surroundings;
  return (
    <View aria-hidden style={styles.drawing}>
      <WaveLane layout={layout} axisMaxMeters={axisMaxMeters} />
      <WindLane layout={layout} shoreFacing={shoreFacing} />
      {tides && <TideLane layout={layout} prediction={tides.prediction} timeZone={timeZone} />}
      <TimeAxis layout={layout} timeZone={timeZone} />
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
