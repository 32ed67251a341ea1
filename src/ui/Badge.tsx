import { StyleSheet } from 'react-native';

import type { Palette } from './palette';
import { Text } from './Text';
import { ROUND_RADIUS } from './theme';
import { TintedSurface } from './TintedSurface';

/** A short status on a tinted capsule. */
export function Badge({ text, color }: { text: string; color: keyof Palette }) {
  return (
    <TintedSurface color={color} style={styles.badge}>
      <Text variant="label" color={color} maxScale={1.6}>
        {text}
      </Text>
    </TintedSurface>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: ROUND_RADIUS, paddingHorizontal: 10, paddingVertical: 3 },
});
