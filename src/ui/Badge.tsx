import { StyleSheet, View } from 'react-native';

import type { Palette } from './palette';
import { Text } from './Text';
import { getTintColor, ROUND_RADIUS, usePalette } from './theme';

/** A short status on a tinted capsule. */
export function Badge({ text, color }: { text: string; color: keyof Palette }) {
  return (
    <View style={[styles.badge, { backgroundColor: getTintColor(usePalette()[color]) }]}>
      <Text variant="label" color={color}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: ROUND_RADIUS, paddingHorizontal: 10, paddingVertical: 3 },
});
