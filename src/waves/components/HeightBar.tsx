import { View, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '@/ui/theme';

import { getHeightColor, getHeightOutlineColor } from '../heightScale';

/** A chart bar on a card, in the colour of a wave height. `style` gives its size and position. */
export function HeightBar({ meters, style }: { meters: number; style: StyleProp<ViewStyle> }) {
  const borderColor = getHeightOutlineColor(meters, usePalette().card);
  return (
    <View
      style={[style, { backgroundColor: getHeightColor(meters), borderColor, borderWidth: 1 }]}
    />
  );
}
