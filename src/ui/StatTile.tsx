import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import type { Palette } from './palette';
import { Text, useTextStyle } from './Text';
import { CARD_GAP, useIsLargeText } from './theme';
import { Touchable } from './Touchable';
import { ValueText } from './ValueText';

export const TILE_VERTICAL_PADDING = 10;

interface StatTileProps {
  title: string;
  /** What a screen reader says for `title`, when that has an abbreviation. */
  spokenTitle?: string;
  titleColor?: keyof Palette;
  quantity: { value: string; unit: string; spoken: string };
  valueIcon?: ReactNode;
  /** The line under the value: a string, or nested Text elements. */
  detail?: ReactNode;
  /** What a screen reader says for `detail`. */
  spokenDetail?: string;
  detailIcon?: ReactNode;
  onPress?: () => void;
}

export function StatTile({
  title,
  spokenTitle = title,
  titleColor = 'secondaryText',
  quantity,
  valueIcon,
  detail,
  spokenDetail,
  detailIcon,
  onPress,
}: StatTileProps) {
  const { lineHeight } = useTextStyle('caption');
  const label = [spokenTitle, quantity.spoken, spokenDetail].filter(Boolean).join(', ');
  const card = (
    <Card style={styles.card}>
      <Text variant="label" color={titleColor}>
        {title}
      </Text>
      <View style={styles.value}>
        <ValueText quantity={quantity} />
        {valueIcon}
      </View>
      {detail !== undefined && (
        <View style={styles.detail}>
          {detailIcon && (
            <View style={[styles.detailIcon, { height: lineHeight }]}>{detailIcon}</View>
          )}
          <Text variant="caption" color="secondaryText" numberOfLines={2} style={styles.detailText}>
            {detail}
          </Text>
          {onPress && <Icon name="chevron" size={14} color="secondaryText" />}
        </View>
      )}
    </Card>
  );
  const style = !useIsLargeText() && styles.column;

  return onPress ? (
    <Touchable label={label} onPress={onPress} style={style}>
      {card}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {card}
    </View>
  );
}

/** Lays tiles side by side in equal widths, or stacks them when text is large. */
export function TileRow({ children }: { children: ReactNode }) {
  return <View style={[styles.tiles, !useIsLargeText() && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { gap: CARD_GAP },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: { flexGrow: 1, paddingVertical: TILE_VERTICAL_PADDING },
  value: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  // Stays beside the first line of a detail that wraps.
  detailIcon: { alignSelf: 'flex-start', justifyContent: 'center' },
  detailText: { flexShrink: 1 },
});
