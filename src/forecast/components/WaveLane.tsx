import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/format/useFormatter';
import { HeightBar } from '@/waves/components/HeightBar';

import type { ChartLayout } from '../chartLayout';
import { LABEL_HEIGHT, Lane, LaneLabel, LaneText } from './Lane';

const MAX_BAR_HEIGHT = 62;
const MIN_BAR_HEIGHT = 2;
const BAR_GAP = 2.5;
const BASELINE = LABEL_HEIGHT + MAX_BAR_HEIGHT;
export const WAVE_LANE_HEIGHT = BASELINE + LABEL_HEIGHT + 2;

interface WaveLaneProps {
  layout: ChartLayout;
  axisMaxMeters: number;
}

/** Height bars, with the height above them and the period below. */
export function WaveLane({ layout, axisMaxMeters }: WaveLaneProps) {
  const { t } = useTranslation();
  const { formatHeight, formatPeriod } = useFormatter();
  const getBarHeight = (meters: number) =>
    Math.max(MIN_BAR_HEIGHT, (meters / axisMaxMeters) * MAX_BAR_HEIGHT);

  return (
    <Lane
      title={t('forecast.chart.waves', { unit: formatHeight(0).unit })}
      height={WAVE_LANE_HEIGHT}
    >
      {layout.columns.map(({ step, left, width }) => (
        <HeightBar
          key={step.validTime}
          meters={step.hs}
          style={[
            styles.bar,
            {
              left: left + BAR_GAP / 2,
              top: BASELINE - getBarHeight(step.hs),
              width: Math.max(0, width - BAR_GAP),
              height: getBarHeight(step.hs),
            },
          ]}
        />
      ))}
      {layout.labeledColumns.map(({ step, x }) => (
        <Fragment key={step.validTime}>
          <LaneLabel x={x} top={BASELINE - getBarHeight(step.hs) - LABEL_HEIGHT - 1}>
            <LaneText color="text" weight="600">
              {formatHeight(step.hs).value}
            </LaneText>
          </LaneLabel>
          <LaneLabel x={x} top={BASELINE + 2}>
            <LaneText>{formatPeriod(step.tp).text}</LaneText>
          </LaneLabel>
        </Fragment>
      ))}
    </Lane>
  );
}

const styles = StyleSheet.create({ bar: { position: 'absolute', borderRadius: 3.5 } });
