import { range } from 'd3-array';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { getHeightColor } from '@/waves/heightScale';

import { CARD_COLORS, CARD_SIZE } from '../cardLayout';

const { widthPixels: WIDTH, heightPixels: HEIGHT } = CARD_SIZE;
const HORIZON_Y = 330;
const SWELL_COUNT = 6;

/** Swells grow taller and further apart from the horizon toward the viewer. */
const SWELLS = range(SWELL_COUNT).map((index) => {
  const y = HORIZON_Y + 17 * index * (index + 1);
  const rise = 17 * index * (index % 2 === 0 ? 1 : -1);
  return {
    path: `M0 ${y}C300 ${y - rise} 360 ${y - rise} 560 ${y}S860 ${y + rise} ${WIDTH} ${y}V${HEIGHT}H0Z`,
    color: getHeightColor(2.5 - 0.45 * index),
  };
});

/** A sea at dusk, for a card without a map. */
export function SwellArtwork() {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="cardSky" x2="0" y2="1">
          <Stop offset={0} stopColor={CARD_COLORS.panel} />
          <Stop offset={0.45} stopColor={getHeightColor(8)} />
          <Stop offset={0.75} stopColor={getHeightColor(6)} />
          <Stop offset={1} stopColor={getHeightColor(4.5)} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HORIZON_Y + 1} fill="url(#cardSky)" />
      {SWELLS.map(({ path, color }) => (
        <Path key={path} d={path} fill={color} />
      ))}
    </Svg>
  );
}
