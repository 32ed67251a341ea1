import { isSameHour } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/ui/haptics';
import { Scrubber } from '@/ui/Scrubber';
import { createThemedStyles } from '@/ui/theme';

import { ChartReadout } from './ChartReadout';
import { CHART_HEIGHT, PLOT_BOTTOM, PLOT_TOP, type ChartLayout } from './layout';
import { findAdjacentReading, findClosestReading, type Reading } from './readings';
import type { ChartMeasure, ChartSeries } from './series';
import { useReadingText } from './useReadingText';

const DOT_SIZE = 14;

interface ChartCursorProps {
  measure: ChartMeasure;
  series: ChartSeries;
  readings: readonly Reading[];
  latestReading: Reading;
  layout: ChartLayout;
  onWidthChange: (width: number) => void;
  /** The drawing. The selection is this component's state, so scrubbing does not render it again. */
  children: ReactNode;
}

export function ChartCursor({
  measure,
  series,
  readings,
  latestReading,
  layout,
  onWidthChange,
  children,
}: ChartCursorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Null follows the latest observation as new ones arrive.
  const [selectedTime, setSelectedTime] = useState<number | null>(null);
  const reading = findClosestReading(readings, selectedTime ?? latestReading.time) ?? latestReading;
  const text = useReadingText(reading, measure, series, layout.timeZone);

  function selectReading(next: Reading | undefined) {
    if (!next) return;
    // Samples can be less than a point apart, so a tick for each would be a continuous vibration.
    if (!isSameHour(next.time, reading.time)) playSelectionHaptic();
    setSelectedTime(next === latestReading ? null : next.time);
  }

  const translateX = layout.getX(reading.time);
  const translateY = layout.getY(reading.observed ?? reading.model ?? 0);
  return (
    <>
      <ChartReadout text={text} />
      <Scrubber
        label={t('buoys.chart.label', { series: t(`buoys.chart.spokenSeries.${measure}`) })}
        spokenValue={text.spoken}
        onScrub={(x) => selectReading(findClosestReading(readings, layout.getTime(x)))}
        onStep={(direction) =>
          selectReading(findAdjacentReading(readings, reading.time, direction))
        }
        onWidthChange={onWidthChange}
        style={styles.plot}
      >
        {layout.plotWidth > 0 && (
          <>
            {children}
            <View style={[styles.rule, { transform: [{ translateX }] }]} />
            <View
              style={[
                styles.dot,
                reading.observed === null && styles.forecastDot,
                { transform: [{ translateX }, { translateY }] },
              ]}
            />
          </>
        )}
      </Scrubber>
    </>
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    plot: { height: CHART_HEIGHT },
    rule: {
      position: 'absolute',
      top: PLOT_TOP,
      left: -0.5,
      width: 1,
      height: PLOT_BOTTOM - PLOT_TOP,
      backgroundColor: palette.secondaryText,
    },
    dot: {
      position: 'absolute',
      top: -DOT_SIZE / 2,
      left: -DOT_SIZE / 2,
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: DOT_SIZE / 2,
      borderWidth: 2.5,
      borderColor: palette.card,
      backgroundColor: palette.accent,
    },
    forecastDot: { backgroundColor: palette.secondaryText },
  }),
);
