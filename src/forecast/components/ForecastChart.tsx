import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GridCell } from '@/api/types';
import { useFormatter } from '@/format/useFormatter';
import { playSelectionHaptic } from '@/ui/haptics';
import { Scrubber } from '@/ui/Scrubber';
import { findClosestStep } from '@/waves/modelTime';

import { getAxisMaxMeters } from '../chartLayout';
import { getStepTime } from '../forecastSteps';
import { useChartLayout } from '../hooks/useChartLayout';
import { useZonedFormatter } from '../hooks/useZonedFormatter';
import { ChartDrawing } from './ChartDrawing';
import type { ForecastProps } from './ForecastCard';
import { SelectedColumnContext } from './LaneCursor';

export function ForecastChart({ steps, selection, surroundings }: ForecastProps) {
  const { t } = useTranslation();
  const { formatHeight, formatWindSpeed, formatCompassPoint } = useFormatter();
  const { formatDayAndHour } = useZonedFormatter(surroundings.timeZone);
  const [width, setWidth] = useState(0);
  const { step, scrubTo, jumpTo } = selection;
  const layout = useChartLayout(steps, selection.anchorTime, surroundings.timeZone, width);
  const selectedColumn = layout.columns.find((column) => column.step === step);

  // Read through a ref, so that a step does not reconfigure the native gesture with a new handler.
  const stepRef = useRef(step);
  useEffect(() => {
    stepRef.current = step;
  }, [step]);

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
      style={styles.chart}
    >
      <SelectedColumnContext value={selectedColumn}>
        <ChartDrawing
          layout={layout}
          axisMaxMeters={getAxisMaxMeters(steps)}
          surroundings={surroundings}
        />
      </SelectedColumnContext>
    </Scrubber>
  );
}

const styles = StyleSheet.create({ chart: { marginHorizontal: 6, userSelect: 'none' } });
