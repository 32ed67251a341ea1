import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  subtitle?: string;
  /** A small line under `trailing` that qualifies its value. */
  note?: string;
  /** What a screen reader says; by default the title and subtitle. */
  label?: string;
  leading?: ReactNode;
  /** A row with `onPress` shows a chevron by default. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  note,
  label,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const spokenLabel = label ?? (subtitle ? `${title}, ${subtitle}` : title);
  const content = (
    <>
      <View style={styles.columns}>
        {leading}
        <View style={styles.texts}>
          <Text variant="headline" numberOfLines={isLargeText ? undefined : 2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondaryText">
              {subtitle}
            </Text>
          )}
          {isLargeText && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
        </View>
        {!isLargeText && trailing}
        {!trailing && onPress && <Icon name="chevron" size={18} color="secondaryText" />}
      </View>
      {note !== undefined && (
        <Text
          variant="note"
          color="secondaryText"
          style={isLargeText ? styles.stackedNote : styles.note}
        >
          {note}
        </Text>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={spokenLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={spokenLabel} onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 9,
    justifyContent: 'center',
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  note: { textAlign: 'right', marginTop: 2, marginBottom: -2 },
  // Aligned with the title of a row that has a leading badge.
  stackedNote: { marginLeft: 46, marginTop: 4 },
  texts: { flex: 1 },
  stackedTrailing: { alignSelf: 'flex-start', marginTop: 6 },
});
