import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Report } from '@/api/types';
import { usePalette } from '@/ui/theme';

const WIDTH = 62;
const WAVE_END_X = 49;
const PERSON_X = 55;
const PERSON_HEIGHT = 20;
const WATER_DEPTH = 2;

/** Each wave's height as a fraction of the person's. */
const RELATIVE_HEIGHTS: Record<Report['size'], number> = {
  flat: 0,
  ankle: 0.15,
  knee: 0.31,
  waist: 0.53,
  chest: 0.74,
  head: 1,
  overhead: 1.4,
  'double-overhead': 1.95,
};

/** A wave that pitches towards the person, on the waterline y = 0. */
function getWavePath(height: number): string {
  const width = 24 + height * 0.6;
  const toPoint = (x: number, y: number) => `${WAVE_END_X - width * (1 - x)} ${-height * y}`;
  return [
    `M ${toPoint(0, 0)}`,
    `C ${toPoint(0.3, 0.04)} ${toPoint(0.28, 1)} ${toPoint(0.65, 1)}`,
    `C ${toPoint(0.82, 1)} ${toPoint(0.95, 0.86)} ${toPoint(0.94, 0.62)}`,
    `C ${toPoint(0.86, 0.78)} ${toPoint(0.66, 0.74)} ${toPoint(0.66, 0.45)}`,
    `C ${toPoint(0.66, 0.18)} ${toPoint(0.8, 0.01)} ${toPoint(1, 0)} Z`,
  ].join(' ');
}

interface SizeIllustrationProps {
  choice: Report['size'];
  isSelected: boolean;
}

/** A wave beside a person, to one scale in every tile. */
export function SizeIllustration({ choice, isSelected }: SizeIllustrationProps) {
  const palette = usePalette();
  const waveColor = isSelected ? palette.textOnAccent : palette.windSea;
  const personColor = isSelected ? palette.textOnAccent : palette.secondaryText;
  const relativeHeight = RELATIVE_HEIGHTS[choice];
  // The tiles of one line share a frame, so that their waterlines align.
  const top = (relativeHeight > RELATIVE_HEIGHTS.waist ? 2.05 : 1.3) * PERSON_HEIGHT;
  const height = top + 2 * WATER_DEPTH;

  return (
    <Svg aria-hidden width={WIDTH} height={height} viewBox={`0 ${-top} ${WIDTH} ${height}`}>
      <Path d={getWavePath(relativeHeight * PERSON_HEIGHT)} fill={waveColor} />
      <Path
        d={`M 2 0.8 H ${WIDTH - 2}`}
        stroke={waveColor}
        strokeWidth={WATER_DEPTH}
        strokeLinecap="round"
      />
      <G transform={`translate(${PERSON_X} 0)`} stroke={personColor} strokeLinecap="round">
        <Circle cy={-17.9} r={2.1} fill={personColor} strokeWidth={0} />
        <Path d="M 0 -13 V -9.5" strokeWidth={4} />
        <Path d="M -1.05 -9 L -1.4 -1.1 M 1.05 -9 L 1.4 -1.1" strokeWidth={1.8} />
        <Path d="M -2 -13.8 L -3.6 -8.6 M 2 -13.8 L 3.6 -8.6" strokeWidth={1.3} />
      </G>
    </Svg>
  );
}
