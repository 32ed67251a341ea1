import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format/useFormatter';
import { getWindRelation } from '@/places/windRelation';
import { DirectionArrow } from '@/ui/DirectionArrow';

import type { ChartLayout } from '../chartLayout';
import { getWindColor, WIND_RELATION_COLORS } from '../windColors';
import { LABEL_HEIGHT, Lane, LaneLabel, LaneText } from './Lane';

const ARROW_SIZE = 17;
const ARROW_TOP = 3;
export const WIND_LANE_HEIGHT = ARROW_TOP + ARROW_SIZE + 2 * LABEL_HEIGHT + 2;

interface WindLaneProps {
  layout: ChartLayout;
  shoreFacing: number | null;
}

export function WindLane({ layout, shoreFacing }: WindLaneProps) {
  const { t } = useTranslation();
  const { formatWindSpeed } = useFormatter();
  const getRelation = (direction: number) =>
    shoreFacing === null ? null : getWindRelation(shoreFacing, direction);

  const legend = (
    <LaneText>
      <LaneText color={WIND_RELATION_COLORS.offshore}>{t('spot.wind.offshore')}</LaneText>
      {' · '}
      <LaneText color={WIND_RELATION_COLORS.onshore}>{t('spot.wind.onshore')}</LaneText>
    </LaneText>
  );

  return (
    <Lane
      title={t('forecast.chart.wind', { unit: formatWindSpeed(0).unit })}
      legend={shoreFacing !== null && legend}
      height={WIND_LANE_HEIGHT}
    >
      {layout.labeledColumns.map(({ step, x }) => (
        <LaneLabel key={step.validTime} x={x} top={ARROW_TOP}>
          <DirectionArrow
            fromDegrees={step.windDir}
            size={ARROW_SIZE}
            color={getWindColor(getRelation(step.windDir), step.windSpeed)}
          />
          <LaneText color="text" weight="600">
            {formatWindSpeed(step.windSpeed).value}
          </LaneText>
          <LaneText>{formatWindSpeed(step.windGust).value}</LaneText>
        </LaneLabel>
      ))}
    </Lane>
  );
}
