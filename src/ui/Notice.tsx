import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import type { Palette } from './palette';
import { Text } from './Text';
import { CHIP_RADIUS } from './theme';
import { TintedSurface } from './TintedSurface';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon: IconName;
  text: string;
  color?: keyof Palette;
}

/** A tinted line inside a sheet, such as a warning about the data below it. */
export function Notice({ icon, text, color = 'warning' }: NoticeProps) {
  useAnnouncement(text);
  return (
    <TintedSurface accessible role="alert" color={color} style={styles.notice}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} maxScale={1.6} style={styles.text}>
        {text}
      </Text>
    </TintedSurface>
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
  text: { flex: 1 },
});
