import { StyleSheet, View } from 'react-native';

import { Skeleton } from './Skeleton';
import { TILE_VERTICAL_PADDING } from './StatTile';
import { useTextStyle } from './Text';
import { CARD_RADIUS, useIsLargeText } from './theme';

/** Takes the place of a StatTile in a TileRow, at any text size. */
export function StatTileSkeleton({ hasDetail = true }: { hasDetail?: boolean }) {
  const captionHeight = useTextStyle('caption').lineHeight;
  const valueHeight = useTextStyle('value').lineHeight;
  const height = 2 * TILE_VERTICAL_PADDING + valueHeight + captionHeight * (hasDetail ? 2 : 1);
  return (
    <View style={!useIsLargeText() && styles.column}>
      <Skeleton height={height} radius={CARD_RADIUS} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
