import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import type { Palette } from './palette';
import { ROUND_RADIUS, TOUCH_TARGET_SIZE, usePalette } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** A symbol, or a drawing of about 22 points. */
  icon: IconName | ReactElement;
  color?: keyof Palette;
  /** Null leaves the button transparent, for use on a FloatingSurface. */
  background?: keyof Palette | null;
}

export function IconButton({
  icon,
  color,
  background = 'controlFill',
  style,
  ...props
}: IconButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      style={[styles.button, background && { backgroundColor: palette[background] }, style]}
      {...props}
    >
      {typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: ROUND_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
