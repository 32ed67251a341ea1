import { subHours } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BuoyHistory } from '@/api/types';
import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';
import { StateMessage } from '@/ui/StateMessage';

import { HISTORY_HOUR_COUNT } from '../buoyQueries';
import { ChartAxes } from './ChartAxes';
import { ChartCursor } from './ChartCursor';
import { ChartDrawing } from './ChartDrawing';
import { createChartLayout } from './layout';
import { listReadings } from './readings';
import { buildSeries, type ChartMeasure } from './series';

const EMPTY_ICONS = {
  height: 'waves',
  period: 'waves',
  temperature: 'temperature',
  windSpeed: 'wind',
} as const;

interface HistoryChartProps {
  history: BuoyHistory;
  measure: ChartMeasure;
  timeZone: string;
}

export function HistoryChart({ history, measure, timeZone }: HistoryChartProps) {
  const { t } = useTranslation();
  const unit = useFormatter().displayUnits[measure];
  const nowTime = useNow().getTime();
  const [width, setWidth] = useState(0);

  const startTime = subHours(nowTime, HISTORY_HOUR_COUNT).getTime();
  const series = buildSeries(history, measure, startTime);
  const readings = listReadings(series, nowTime);
  const latestReading = readings.findLast(({ observed }) => observed !== null);

  if (!latestReading) {
    return (
      <StateMessage
        icon={EMPTY_ICONS[measure]}
        title={t('buoys.chart.emptyTitle')}
        message={t('buoys.chart.emptyMessage')}
      />
    );
  }

  const layout = createChartLayout({ series, measure, unit, startTime, nowTime, timeZone, width });
  return (
    <ChartCursor
      measure={measure}
      series={series}
      readings={readings}
      latestReading={latestReading}
      layout={layout}
      onWidthChange={setWidth}
    >
      <ChartDrawing series={series} layout={layout} />
      <ChartAxes layout={layout} />
    </ChartCursor>
  );
}
