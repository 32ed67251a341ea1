import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useShowsRowBadges } from './DecorativeBadges';
import { Icon } from './Icon';
import { preventBreaksInPhrases } from './lineBreaks';
import { Text } from './Text';
import { useIsLargeText } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsSpaceLimited } from './useIsSpaceLimited';

interface ListRowProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  subtitle?: string;
  /** A small third line that qualifies the row's values. */
  note?: string;
  /** What a screen reader says; by default the title and subtitle. */
  label?: string;
  leading?: ReactNode;
  /** A row with `onPress` shows a chevron unless this is set, to null if need be. */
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
  const isSpaceLimited = useIsSpaceLimited();
  const showsBadge = useShowsRowBadges();
  const spokenLabel = label ?? (subtitle ? `${title}, ${subtitle}` : title);
  const formatLine = (text: string) => (isSpaceLimited ? preventBreaksInPhrases(text) : text);
  const content = (
    <>
      {showsBadge && leading}
      <View style={styles.texts}>
        <Text variant="headline" numberOfLines={isLargeText ? undefined : 2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {formatLine(subtitle)}
          </Text>
        )}
        {note !== undefined && (
          <Text variant="note" color="secondaryText">
            {formatLine(note)}
          </Text>
        )}
        {isLargeText && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isLargeText && trailing}
      {trailing === undefined && onPress && <Icon name="chevron" size={18} color="secondaryText" />}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1 },
  stackedTrailing: { alignSelf: 'flex-start', marginTop: 6, marginBottom: 4 },
});
