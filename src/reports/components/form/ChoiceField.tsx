import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/ui/haptics';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { CHIP_RADIUS, createThemedStyles, TOUCH_TARGET_SIZE, useIsLargeText } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsCompactWidth } from '@/ui/useIsCompactWidth';

interface ChoiceFieldProps<Choice> {
  title: string;
  choices: readonly Choice[];
  getLabel: (choice: Choice) => string;
  Illustration?: ComponentType<{ choice: Choice; isSelected: boolean }>;
  /** A second tap clears an optional choice. */
  isOptional?: boolean;
  value: Choice | null;
  error?: string;
  onChange: (value: Choice | null) => void;
}

/** A grid of tiles, of which one can be chosen. */
export function ChoiceField<Choice extends string>({
  title,
  choices,
  getLabel,
  Illustration,
  isOptional = false,
  value,
  error,
  onChange,
}: ChoiceFieldProps<Choice>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isSmallLabel = useIsCompactWidth() || Illustration !== undefined;

  return (
    <Section
      title={title}
      detail={isOptional ? t('reports.form.optional') : undefined}
      error={error}
    >
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {choices.map((choice) => {
          const isSelected = choice === value;
          return (
            <Touchable
              key={choice}
              role="radio"
              aria-checked={isSelected}
              label={getLabel(choice)}
              style={[styles.tile, isLargeText && styles.wideTile, isSelected && styles.selected]}
              onPress={() => {
                playSelectionHaptic();
                onChange(isSelected && isOptional ? null : choice);
              }}
            >
              {Illustration && <Illustration choice={choice} isSelected={isSelected} />}
              <View style={styles.labelFrame}>
                <Text
                  variant={isSmallLabel ? 'label' : 'body'}
                  weight={isSelected ? '600' : '500'}
                  color={isSelected ? 'textOnAccent' : 'text'}
                  numberOfLines={Illustration ? 2 : 1}
                  adjustsFontSizeToFit
                  style={styles.label}
                >
                  {getLabel(choice)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

// The bases leave room for the gaps, so that exactly four or two tiles fill a line.
const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    tile: {
      flexBasis: '22%',
      flexGrow: 1,
      minHeight: TOUCH_TARGET_SIZE,
      paddingVertical: 5,
      alignItems: 'center',
      borderRadius: CHIP_RADIUS,
      backgroundColor: palette.card,
    },
    wideTile: { flexBasis: '45%' },
    selected: { backgroundColor: palette.accent },
    labelFrame: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
    label: { textAlign: 'center' },
  }),
);
