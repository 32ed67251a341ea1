import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import type { Palette } from './palette';
import { getTintColor, ROUND_RADIUS, usePalette } from './theme';

interface IconBadgeProps {
  icon: IconName | ReactElement;
  color?: keyof Palette;
  size?: number;
}

/** An icon on a tinted circle, as at the start of a ListRow. */
export function IconBadge({ icon, color = 'accent', size = 34 }: IconBadgeProps) {
  const backgroundColor = getTintColor(usePalette()[color]);
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      {typeof icon === 'string' ? (
        <Icon name={icon} color={color} size={Math.round(size * 0.56)} />
      ) : (
        icon
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: ROUND_RADIUS, alignItems: 'center', justifyContent: 'center' },
});
