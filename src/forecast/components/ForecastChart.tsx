import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GridCell } from '@/api/types';
import { useFormatter } from '@/format/useFormatter';
import { playSelectionHaptic } from '@/ui/haptics';
import { Scrubber } from '@/ui/Scrubber';
import { useLatestRef } from '@/ui/useLatestRef';
import { findClosestStep } from '@/waves/modelTime';

import { getAxisMaxMeters } from '../chartLayout';
import { getStepTime } from '../forecastSteps';
import { useChartLayout } from '../hooks/useChartLayout';
import { useZonedFormatter } from '../hooks/useZonedFormatter';
import { ChartCursor } from './ChartCursor';
import { ChartDrawing } from './ChartDrawing';
import type { ForecastProps } from './ForecastCard';
import { NightBands } from './NightBands';

export function ForecastChart({ steps, selection, surroundings }: ForecastProps) {
  const { t, formatHeight, formatWindSpeed, formatCompassPoint } = useFormatter();
  const { formatDayAndHour } = useZonedFormatter(surroundings.timeZone);
  const [width, setWidth] = useState(0);
  const { step, scrubTo, jumpTo } = selection;
  const layout = useChartLayout(steps, selection.anchorTime, surroundings.timeZone, width);
  const selectedColumn = layout.columns.find((column) => column.step === step);

  // Read through a ref, so that a step does not reconfigure the native gesture with a new handler.
  const stepRef = useLatestRef(step);

  function selectStep(nextStep: GridCell | undefined) {
    if (!nextStep || nextStep === stepRef.current) return;
    playSelectionHaptic();
    const isOnChart = layout.columns.some((column) => column.step === nextStep);
    if (isOnChart) scrubTo(getStepTime(nextStep));
    else jumpTo(getStepTime(nextStep));
  }

  function selectStepAt(x: number) {
    const chartSteps = layout.columns.map((column) => column.step);
    selectStep(findClosestStep(chartSteps, layout.timeScale.invert(x)));
  }

  return (
    <View style={styles.chart}>
      <NightBands layout={layout} point={surroundings.point} />
      {selectedColumn && (
        <ChartCursor column={selectedColumn} hasTideLane={surroundings.tides !== null} />
      )}
      <Scrubber
        label={t('forecast.chart.label')}
        spokenValue={t('forecast.chart.value', {
          time: formatDayAndHour(getStepTime(step)),
          height: formatHeight(step.hs).spoken,
          windSpeed: formatWindSpeed(step.windSpeed).spoken,
          windDirection: formatCompassPoint(step.windDir).spoken,
        })}
        onScrub={selectStepAt}
        onStep={(direction) => selectStep(steps[steps.indexOf(step) + direction])}
        onWidthChange={setWidth}
      >
        <ChartDrawing
          layout={layout}
          axisMaxMeters={getAxisMaxMeters(steps)}
          surroundings={surroundings}
        />
      </Scrubber>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { marginHorizontal: 6, userSelect: 'none' } });
