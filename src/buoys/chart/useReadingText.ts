import { useTranslation } from 'react-i18next';

import { formatQuantity } from '@/format/quantity';
import { useFormatter } from '@/format/useFormatter';

import { useLocalTimeText } from '../hooks/useLocalTimeText';
import type { Reading } from './readings';
import type { ChartMeasure, ChartSeries } from './series';

const LINE_NAMES = ['observed', 'gust', 'model'] as const;

/** A reading in words: its main value and time, one legend entry per drawn line, and its speech. */
export function useReadingText(
  reading: Reading,
  measure: ChartMeasure,
  series: ChartSeries,
  timeZone: string,
) {
  const { t } = useTranslation();
  const { displayUnits } = useFormatter();
  const formatLocalTime = useLocalTimeText(timeZone);
  const formatValue = (value: number | null) =>
    formatQuantity(t, measure, displayUnits[measure], value);

  const describeTime = (weekdayPattern: 'EEE' | 'EEEE') => {
    const time = formatLocalTime(reading.time, weekdayPattern);
    return reading.observed === null ? t('buoys.chart.forecastTime', { time }) : time;
  };
  const lines = LINE_NAMES.filter((name) => series[name].length > 0).map((name) => ({
    name,
    title: t(`buoys.chart.lines.${name}`),
    quantity: formatValue(reading[name]),
  }));
  const spokenLines = lines
    .filter(({ name }) => reading[name] !== null)
    .map(({ title, quantity }) => `${title} ${quantity.spoken}`);

  return {
    quantity: formatValue(reading.observed ?? reading.model),
    time: describeTime('EEE'),
    lines,
    spoken: [describeTime('EEEE'), ...spokenLines].join(', '),
  };
}

export type ReadingText = ReturnType<typeof useReadingText>;
