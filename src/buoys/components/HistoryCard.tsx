import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BuoyHistory } from '@/api/types';
import { Card } from '@/ui/Card';
import { LoadError } from '@/ui/LoadError';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Skeleton } from '@/ui/Skeleton';

import { HistoryChart } from '../chart/HistoryChart';
import { CHART_HEIGHT } from '../chart/layout';
import { CHART_MEASURES, type ChartMeasure } from '../chart/series';

/** The readout and the plot. Every state has this height, so that the cards below stay still. */
const CONTENT_HEIGHT = 54 + CHART_HEIGHT;

interface HistoryCardProps {
  history: BuoyHistory | undefined;
  timeZone: string;
  isError: boolean;
  onRetry: () => void;
}

export function HistoryCard({ history, timeZone, isError, onRetry }: HistoryCardProps) {
  const { t } = useTranslation();
  const [measure, setMeasure] = useState<ChartMeasure>('height');
  const segments = CHART_MEASURES.map((value) => ({
    value,
    title: t(`buoys.chart.series.${value}`),
    label: t(`buoys.chart.spokenSeries.${value}`),
  }));

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('buoys.chart.seriesPicker')}
        segments={segments}
        value={measure}
        onChange={setMeasure}
      />
      <View style={styles.content}>
        {history && <HistoryChart history={history} measure={measure} timeZone={timeZone} />}
        {!history && isError && <LoadError onRetry={onRetry} />}
        {!history && !isError && (
          <View accessible aria-busy aria-label={t('common.loading')} style={styles.skeleton}>
            <Skeleton width={90} height={24} />
            <Skeleton width={120} height={12} />
            <Skeleton height={CHART_HEIGHT - 10} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 7, paddingBottom: 10 },
  content: { minHeight: CONTENT_HEIGHT, justifyContent: 'center' },
  skeleton: { gap: 8 },
});
