import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { ROUND_RADIUS, usePalette } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'textOnAccent' },
  secondary: { background: 'card', foreground: 'accent' },
  destructive: { background: 'card', foreground: 'error' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  maxTextScale?: number;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  maxTextScale,
  style,
  onPress,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: palette[background] }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={palette[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="headline" color={foreground} maxScale={maxTextScale} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: ROUND_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
