import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/format/useFormatter';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

import { getHeightColor, getTextColorOnHeight } from '../heightScale';

const MIN_WIDTH = 62;
const RADIUS = 10;

/** A wave height on its colour from the scale. */
export function HeightBadge({ meters }: { meters: number | null }) {
  const palette = usePalette();
  const { formatHeight } = useFormatter();
  const backgroundColor = meters === null ? palette.controlFill : getHeightColor(meters);
  const color = meters === null ? palette.secondaryText : getTextColorOnHeight(meters);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text weight="700" maxScale={1.6} style={{ color }}>
        {formatHeight(meters).text}
      </Text>
    </View>
  );
}

export function HeightBadgeSkeleton() {
  return <Skeleton width={MIN_WIDTH} height={30} radius={RADIUS} />;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: MIN_WIDTH,
    alignItems: 'center',
    borderRadius: RADIUS,
    paddingHorizontal: 8,
    paddingVertical: 5,
  },
});
