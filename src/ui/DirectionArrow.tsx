import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Palette } from './palette';
import { usePalette } from './theme';

/** An arrowhead that points up, centred on the origin of a 24-unit box. */
const ARROW_PATH = 'M0 -9.5 L7 8.5 L0 4.5 L-7 8.5 Z';

interface DirectionArrowProps {
  /** Where the waves or wind come from; the arrow points where they travel. */
  fromDegrees: number;
  size?: number;
  color?: keyof Palette;
}

/** Turns by a view transform, so that a new direction does not draw the SVG again. */
export function DirectionArrow({
  fromDegrees,
  size = 15,
  color = 'secondaryText',
}: DirectionArrowProps) {
  const fill = usePalette()[color];
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, transform: [{ rotate: `${fromDegrees + 180}deg` }] }}
    >
      <Svg width={size} height={size} viewBox="-12 -12 24 24">
        <Path d={ARROW_PATH} fill={fill} stroke={fill} strokeWidth={1.5} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
