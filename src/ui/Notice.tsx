import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import type { Palette } from './palette';
import { Text } from './Text';
import { CHIP_RADIUS, getTintColor, usePalette } from './theme';

interface NoticeProps {
  icon: IconName;
  text: string;
  color?: keyof Palette;
}

/** A tinted line inside a sheet, such as a warning about the data below it. */
export function Notice({ icon, text, color = 'warning' }: NoticeProps) {
  const palette = usePalette();
  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor: palette.card }]}>
      <View style={[styles.tint, { backgroundColor: getTintColor(palette[color]) }]} />
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} maxScale={1.6} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: CHIP_RADIUS,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  tint: { ...StyleSheet.absoluteFill, borderRadius: CHIP_RADIUS },
  text: { flex: 1 },
});
