import { View } from 'react-native';

import type { ChartLayout } from '../chartLayout';
import { getStepTime } from '../forecastSteps';
import { useZonedFormatter } from '../hooks/useZonedFormatter';
import { LABEL_HEIGHT, LaneLabel, LaneText } from './Lane';

const LABEL_TOP = 4;
export const TIME_AXIS_HEIGHT = LABEL_TOP + LABEL_HEIGHT;

export function TimeAxis({ layout, timeZone }: { layout: ChartLayout; timeZone: string }) {
  const { formatHour } = useZonedFormatter(timeZone);
  // An hour is wider than the values above it, so only every second column has room for one.
  const columns = layout.labeledColumns.filter((_, index) => index % 2 === 0);

  return (
    <View style={{ height: TIME_AXIS_HEIGHT }}>
      {columns.map(({ step, x }) => (
        <LaneLabel key={step.validTime} x={x} top={LABEL_TOP}>
          <LaneText>{formatHour(getStepTime(step))}</LaneText>
        </LaneLabel>
      ))}
    </View>
  );
}
