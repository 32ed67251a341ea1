import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';

import type { TideLevel, TidePrediction } from '@/tides/tidePrediction';
import { getTintColor, usePalette } from '@/ui/theme';

import type { ChartLayout } from '../chartLayout';
import { useZonedFormatter } from '../hooks/useZonedFormatter';
import { LABEL_HEIGHT, Lane, LaneLabel, LaneText } from './Lane';

export const TIDE_LANE_HEIGHT = 68;
const LABEL_GAP = 3;
const CURVE_TOP = LABEL_HEIGHT + LABEL_GAP;
const CURVE_BOTTOM = TIDE_LANE_HEIGHT - LABEL_HEIGHT - LABEL_GAP;
/** Half the width of a time label, which must not cross the chart's edge. */
const LABEL_MARGIN = 28;

interface TideLaneProps {
  layout: ChartLayout;
  prediction: TidePrediction;
  timeZone: string;
}

/** The tide curve, with the time of each high above it and of each low below it. */
export function TideLane({ layout, prediction, timeZone }: TideLaneProps) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const { formatTime } = useZonedFormatter(timeZone);
  const { timeScale, width, startTime, endTime } = layout;

  const levels = prediction.curve.map((level) => level.levelMeters);
  const levelScale = scaleLinear(
    [Math.min(...levels), Math.max(...levels)],
    [CURVE_BOTTOM, CURVE_TOP],
  );
  const isOnChart = ({ time }: TideLevel) =>
    time.getTime() >= startTime && time.getTime() <= endTime;
  const curve = prediction.curve.filter(isOnChart);
  const extremes = prediction.extremes.filter(isOnChart).map(({ time, levelMeters, kind }) => ({
    kind,
    time: time.getTime(),
    x: timeScale(time),
    y: levelScale(levelMeters),
    labelX: Math.max(LABEL_MARGIN, Math.min(width - LABEL_MARGIN, timeScale(time))),
  }));
  // Highs and lows alternate, so only the halves of a double high or low can overlap.
  const labeledExtremes = extremes.filter(({ labelX }, index) => {
    const nextOfKind = extremes[index + 2];
    return !nextOfKind || nextOfKind.labelX - labelX > 2 * LABEL_MARGIN;
  });
  const createArea = area<TideLevel>()
    .x((level) => timeScale(level.time))
    .y0(TIDE_LANE_HEIGHT)
    .y1((level) => levelScale(level.levelMeters));

  return (
    <Lane title={t('spot.tide.title')} height={TIDE_LANE_HEIGHT}>
      <Svg width={width} height={TIDE_LANE_HEIGHT}>
        <Path d={createArea(curve) ?? ''} fill={getTintColor(accent)} />
        <Path d={createArea.lineY1()(curve) ?? ''} fill="none" stroke={accent} strokeWidth={2} />
        {extremes.map(({ time, x, y }) => (
          <Circle key={time} cx={x} cy={y} r={3} fill={accent} />
        ))}
      </Svg>
      {labeledExtremes.map(({ time, kind, labelX, y }) => (
        <LaneLabel
          key={time}
          x={labelX}
          top={kind === 'high' ? y - LABEL_GAP - LABEL_HEIGHT : y + LABEL_GAP}
        >
          <LaneText color="text">{formatTime(time)}</LaneText>
        </LaneLabel>
      ))}
    </Lane>
  );
}
