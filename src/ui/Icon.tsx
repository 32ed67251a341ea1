import { SymbolView } from 'expo-symbols';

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
  return (
    <SymbolView
      aria-hidden
      name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
      size={size}
      tintColor={usePalette()[color]}
    />
  );
}
