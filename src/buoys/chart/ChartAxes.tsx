import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';

import { PLOT_BOTTOM, VALUE_AXIS_WIDTH, type ChartLayout } from './layout';

const LABEL_HEIGHT = 18;
const TIME_LABEL_WIDTH = 34;

/** The labels of both axes. They keep their size, because the plot does; the readout scales. */
export function ChartAxes({ layout: { valueTicks, days, nowX } }: { layout: ChartLayout }) {
  const { t } = useTranslation();
  const dayLabels = days
    .filter(({ startX, endX }) => endX - startX >= TIME_LABEL_WIDTH)
    .map(({ label, startX, endX }) => ({ label, x: (startX + endX) / 2 }))
    .filter(({ x }) => Math.abs(x - nowX) >= TIME_LABEL_WIDTH);

  return (
    <View aria-hidden style={styles.axes}>
      {valueTicks.map(({ y, label }) => (
        <Text
          key={label}
          variant="caption"
          color="secondaryText"
          maxScale={1}
          style={[styles.valueLabel, { top: y - LABEL_HEIGHT / 2 }]}
        >
          {label}
        </Text>
      ))}
      {dayLabels.map(({ label, x }) => (
        <Text
          key={label}
          variant="caption"
          color="secondaryText"
          maxScale={1}
          style={[styles.timeLabel, { left: x }]}
        >
          {label}
        </Text>
      ))}
      <Text variant="label" maxScale={1} style={[styles.timeLabel, { left: nowX }]}>
        {t('buoys.chart.now')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  axes: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  valueLabel: { position: 'absolute', right: 0, width: VALUE_AXIS_WIDTH, textAlign: 'right' },
  timeLabel: {
    position: 'absolute',
    top: PLOT_BOTTOM + 6,
    width: TIME_LABEL_WIDTH,
    marginLeft: -TIME_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
