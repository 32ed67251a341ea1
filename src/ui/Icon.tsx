import { SymbolView } from 'expo-symbols';
import { Platform, useWindowDimensions } from 'react-native';

import { ICONS, type IconName } from './icons';
import type { Palette } from './palette';
import { usePalette } from './theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const [sfSymbol, materialSymbol] = ICONS[name];
  // On Android the symbol is text, which the system's text size would enlarge past its box.
  const { fontScale } = useWindowDimensions();
  const glyphScale = Platform.OS === 'android' ? fontScale : 1;
  return (
    <SymbolView
      aria-hidden
      name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
      size={size / glyphScale}
      style={{ width: size, height: size }}
      tintColor={usePalette()[color]}
    />
  );
}
