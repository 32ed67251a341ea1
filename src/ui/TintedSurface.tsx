import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Palette } from './palette';
import { getTintColor, usePalette } from './theme';

/** A background for text in `color`. It is opaque, so the contrast is the same on any parent. */
export function TintedSurface({
  color,
  style,
  children,
  ...props
}: ViewProps & { color: keyof Palette }) {
  const palette = usePalette();
  return (
    <View style={[styles.surface, { backgroundColor: palette.card }, style]} {...props}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: getTintColor(palette[color]) }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ surface: { overflow: 'hidden' } });
