import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextProps } from 'react-native';

import { useFormatter } from '@/format/useFormatter';
import { HeightScaleBar } from '@/waves/components/HeightScaleBar';
import { ScaleTicks } from '@/waves/components/ScaleTicks';
import { getHeightColor } from '@/waves/heightScale';
import { getAxisFraction, getLegendLabels } from '@/waves/legendAxis';

import type { CardValues } from '../cardContent';
import { CARD_COLORS, toPoints } from '../cardLayout';
import { CardText } from './CardText';

const BAR_HEIGHT = toPoints(18);
const POINTER_SIZE = toPoints(40);

function TickLabel(props: Pick<TextProps, 'style' | 'children'>) {
  return <CardText variant="footnote" {...props} />;
}

/** The map's colour scale. It points at the card's height, or has a heading when there are no values. */
export function CardLegend({ values }: { values: CardValues | null }) {
  const { t } = useTranslation();
  const { height: unit } = useFormatter().displayUnits;
  const unitSymbol = t(`format.unitSymbols.${unit}`);
  const { innerTicks, maximumLabel } = getLegendLabels(unit);
  const heightMeters = values?.heightMeters ?? null;

  return (
    <View style={styles.legend}>
      {!values && <CardText variant="label">{t('waves.waveHeight')}</CardText>}
      <View>
        <HeightScaleBar height={BAR_HEIGHT} />
        {heightMeters !== null && (
          <View
            style={[
              styles.pointer,
              {
                left: `${100 * getAxisFraction(heightMeters)}%`,
                backgroundColor: getHeightColor(heightMeters),
              },
            ]}
          />
        )}
      </View>
      <ScaleTicks
        innerTicks={innerTicks}
        maximumLabel={`${maximumLabel} ${unitSymbol}`}
        Label={TickLabel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: toPoints(14) },
  pointer: {
    position: 'absolute',
    top: (BAR_HEIGHT - POINTER_SIZE) / 2,
    marginLeft: -POINTER_SIZE / 2,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    borderRadius: POINTER_SIZE / 2,
    borderWidth: toPoints(7),
    borderColor: CARD_COLORS.text,
  },
});
