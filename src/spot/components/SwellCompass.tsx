import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { SwellPartition } from '@/api/types';
import { useFormatter } from '@/format/useFormatter';
import { toRadians } from '@/geo/coordinates';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

import { getTrainColor } from '../waveTrains';

const RADIUS = 47;
export const COMPASS_SIZE = 2 * RADIUS;
const VIEW_BOX = `${-RADIUS} ${-RADIUS} ${COMPASS_SIZE} ${COMPASS_SIZE}`;
const ARROW_TAIL_RADIUS = 33;
const ARROW_TIP_RADIUS = 5;

/** A tick every 15°, longer at the cardinal points. The letter N takes the place of the first. */
const TICKS_PATH = range(15, 360, 15)
  .map((degrees) => {
    const formatPoint = (radius: number) =>
      `${radius * Math.sin(toRadians(degrees))} ${-radius * Math.cos(toRadians(degrees))}`;
    return `M${formatPoint(RADIUS - 3)}L${formatPoint(RADIUS - (degrees % 90 === 0 ? 9 : 6))}`;
  })
  .join('');

/** The half of the dial behind a shore that faces north. */
const LAND_PATH = `M${RADIUS} 0A${RADIUS} ${RADIUS} 0 0 1 ${-RADIUS} 0Z`;

/** An arrow from the north to the centre. `weight` is from 0 to 1. */
function createArrowPath(weight: number): string {
  const shaft = 0.4 + 1.8 * weight;
  const head = 3.5 + 3.5 * weight;
  const neckY = -ARROW_TIP_RADIUS - 1.6 * head;
  const tailY = -ARROW_TAIL_RADIUS;
  return `M0 ${-ARROW_TIP_RADIUS}L${head} ${neckY}H${shaft}V${tailY}H${-shaft}V${neckY}H${-head}Z`;
}

interface SwellCompassProps {
  partitions: SwellPartition[];
  shoreFacing: number | null;
}

/** Each train as an arrow whose weight follows its height, and the side on which the land lies. */
export function SwellCompass({ partitions, shoreFacing }: SwellCompassProps) {
  const { t } = useFormatter();
  const palette = usePalette();
  // The tallest train is drawn first, so that it cannot hide a smaller one from the same direction.
  const trains = [...partitions].sort((first, second) => second.height - first.height);
  const maxHeight = trains[0]?.height || 1;

  return (
    <View aria-hidden>
      <Svg width={COMPASS_SIZE} height={COMPASS_SIZE} viewBox={VIEW_BOX}>
        <Circle r={RADIUS} fill={palette.compassWater} />
        {shoreFacing !== null && (
          <Path d={LAND_PATH} fill={palette.compassLand} transform={`rotate(${shoreFacing})`} />
        )}
        <Path d={TICKS_PATH} stroke={palette.secondaryText} strokeOpacity={0.55} />
      </Svg>
      {trains.map((train, index) => (
        <TrainArrow
          key={index}
          fromDegrees={Math.round(train.direction)}
          weight={Math.round((10 * train.height) / maxHeight) / 10}
          color={palette[getTrainColor(train)]}
        />
      ))}
      <Text
        variant="footnote"
        color="secondaryText"
        weight="700"
        maxScale={0.9}
        style={styles.north}
      >
        {t('format.compassSymbols.N')}
      </Text>
    </View>
  );
}

interface TrainArrowProps {
  fromDegrees: number;
  weight: number;
  color: string;
}

/** Turns by a view transform, so that only a new `weight` or `color` draws the SVG again. */
function TrainArrow({ fromDegrees, weight, color }: TrainArrowProps) {
  const { card } = usePalette();
  const path = createArrowPath(weight);
  return (
    <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${fromDegrees}deg` }] }]}>
      <Svg width={COMPASS_SIZE} height={COMPASS_SIZE} viewBox={VIEW_BOX}>
        {/* The halo separates arrows that overlap. */}
        <Path d={path} stroke={card} strokeWidth={3.5} strokeLinejoin="round" />
        <Path d={path} fill={color} stroke={color} strokeWidth={1.5} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ north: { position: 'absolute', top: 0, alignSelf: 'center' } });
