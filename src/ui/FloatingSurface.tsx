import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { ColorSchemeContext, createThemedStyles, ROUND_RADIUS } from './theme';

/** A capsule above the map: glass where the system has it, a solid surface elsewhere. */
export function FloatingSurface({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const colorScheme = use(ColorSchemeContext);
  if (isLiquidGlassAvailable()) {
    return <GlassView colorScheme={colorScheme} style={[styles.shape, style]} {...props} />;
  }
  return <View style={[styles.shape, styles.solid, style]} {...props} />;
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    shape: { borderRadius: ROUND_RADIUS },
    solid: {
      backgroundColor: palette.floatingSurface,
      boxShadow: `0 0 0 1px ${palette.floatingBorder}, 0 4px 14px ${palette.shadow}`,
    },
  }),
);
