import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { HEIGHT_STOPS } from '../heightScale';
import { getAxisFraction } from '../legendAxis';

/** The height colours along the legend's axis, as wide as the parent. */
export function HeightScaleBar({ height }: { height: number }) {
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id="heightScale">
          {HEIGHT_STOPS.map(({ meters, color }) => (
            <Stop key={meters} offset={getAxisFraction(meters)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} rx={height / 2} fill="url(#heightScale)" />
    </Svg>
  );
}
