import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useNow } from '@/format/useNow';
import { playSelectionHaptic } from '@/ui/haptics';
import { Text } from '@/ui/Text';
import { createThemedStyles, ROUND_RADIUS, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { formatMonthName } from '../monthName';

interface MonthFilterProps {
  months: string[];
  /** Null selects all months. */
  value: string | null;
  onChange: (month: string | null) => void;
}

export function MonthFilter({ months, value, onChange }: MonthFilterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  if (months.length === 0) return null;

  function renderChip({ item: month }: { item: string | null }) {
    const isSelected = month === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        label={month ? formatMonthName(month, now, 'long') : t('logbook.allMonths')}
        style={[styles.chip, isSelected && styles.selected]}
        onPress={() => {
          playSelectionHaptic();
          onChange(month);
        }}
      >
        <Text weight="600" color={isSelected ? 'textOnAccent' : 'text'} maxScale={1.5}>
          {month ? formatMonthName(month, now, 'short') : t('logbook.all')}
        </Text>
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('logbook.monthFilter')}
      data={[null, ...months]}
      keyExtractor={(month) => month ?? 'all'}
      renderItem={renderChip}
      initialNumToRender={6}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    />
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    chips: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 },
    chip: {
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: 16,
      justifyContent: 'center',
      borderRadius: ROUND_RADIUS,
      backgroundColor: palette.controlFill,
    },
    selected: { backgroundColor: palette.accent },
  }),
);
