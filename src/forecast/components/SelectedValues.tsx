import { StyleSheet, View } from 'react-native';

import type { GridCell } from '@/api/types';
import { useFormatter } from '@/format/useFormatter';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/theme';

/** The selected hour in brief. Hidden from screen readers, which get it from the chart's value. */
export function SelectedValues({ step }: { step: GridCell }) {
  const { t, formatHeight, formatPeriod, formatWindSpeed, formatCompassPoint } = useFormatter();
  const isLargeText = useIsLargeText();
  const height = formatHeight(step.hs).text;
  const period = formatPeriod(step.tp).text;

  return (
    <View aria-hidden style={[styles.values, !isLargeText && styles.row]}>
      <Text variant="label" numberOfLines={1}>
        {step.tp === null ? height : t('waves.heightAtPeriod', { height, period })}
      </Text>
      <Text variant="caption" color="secondaryText" maxScale={1.7} numberOfLines={1}>
        {t('forecast.wind', {
          speed: formatWindSpeed(step.windSpeed).text,
          direction: formatCompassPoint(step.windDir).text,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { paddingHorizontal: 8, marginTop: -6, paddingBottom: 8 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
