import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/format/useFormatter';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

import { getHeightColor, getTextColorOnHeight } from '../heightScale';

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

const styles = StyleSheet.create({
  badge: {
    minWidth: 62,
    alignItems: 'center',
    borderRadius: 10,
    paddingHorizontal: 8,
    paddingVertical: 5,
  },
});
