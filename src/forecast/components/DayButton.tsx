import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/format/useFormatter';
import { playSelectionHaptic } from '@/ui/haptics';
import { Text } from '@/ui/Text';
import { CHIP_RADIUS, getTintColor, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { HeightBar } from '@/waves/components/HeightBar';

import { getPeakHeights, type ForecastDay } from '../forecastSteps';
import { useZonedFormatter } from '../hooks/useZonedFormatter';

const BAR_COUNT = 6;
const MAX_BAR_HEIGHT = 22;
const MIN_BAR_HEIGHT = 2;

interface DayButtonProps {
  day: ForecastDay;
  timeZone: string;
  axisMaxMeters: number;
  isSelected: boolean;
  onSelect: (time: number | null) => void;
}

export function DayButton({ day, timeZone, axisMaxMeters, isSelected, onSelect }: DayButtonProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isToday, formatDay, formatShortWeekday } = useZonedFormatter(timeZone);
  const maxHeight = useFormatter().formatHeight(Math.max(...day.steps.map((step) => step.hs)));
  const { startTime, endTime, morningTime } = day;
  const peakHeights = getPeakHeights(
    day.steps,
    startTime,
    (endTime - startTime) / BAR_COUNT,
    BAR_COUNT,
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={t('forecast.days.summary', { day: formatDay(morningTime), height: maxHeight.spoken })}
      style={[styles.button, isSelected && { backgroundColor: getTintColor(palette.accent) }]}
      onPress={() => {
        playSelectionHaptic();
        onSelect(isToday(morningTime) ? null : morningTime);
      }}
    >
      <Text variant="label" color={isSelected ? 'accent' : 'text'} maxScale={1.1} numberOfLines={1}>
        {isToday(morningTime) ? t('forecast.today') : formatShortWeekday(morningTime)}
      </Text>
      <View style={styles.bars}>
        {peakHeights.map((meters, index) =>
          meters === null ? (
            <View
              key={index}
              style={[styles.bar, { borderColor: palette.divider, borderWidth: 1 }]}
            />
          ) : (
            <HeightBar
              key={index}
              meters={meters}
              style={[styles.bar, { height: (meters / axisMaxMeters) * MAX_BAR_HEIGHT }]}
            />
          ),
        )}
      </View>
      <Text variant="footnote" color={isSelected ? 'text' : 'secondaryText'} maxScale={1.1}>
        {maxHeight.text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 4, borderRadius: CHIP_RADIUS },
  bars: {
    width: '80%',
    maxWidth: 48,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 1.5,
  },
  bar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderRadius: 2 },
});
