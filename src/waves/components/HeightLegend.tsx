import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { convertToUnit, type UnitSystem } from '@/format/units';
import { useFormatter } from '@/format/useFormatter';
import { updateSettings, useSettings } from '@/settings/settingsStore';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

import { HEIGHT_STOPS, MAX_SCALE_METERS } from '../heightScale';

const TICK_WIDTH = 40;

/** The labelled values between the ends of the scale, in the display unit. */
const INNER_TICKS: Record<UnitSystem, number[]> = {
  metric: [0.5, 1, 2, 4, 6],
  imperial: [1, 3, 6, 10, 15],
};

/** The axis is a square root, which gives everyday heights most of the width. */
const getAxisFraction = (value: number, maximum: number) => Math.sqrt(value / maximum);

export function HeightLegend() {
  const { t } = useTranslation();
  const { units } = useSettings();
  const { displayUnits, formatHeight } = useFormatter();
  const maximum = convertToUnit(MAX_SCALE_METERS, displayUnits.height);

  return (
    <View style={styles.legend}>
      <View
        accessible
        aria-label={t('map.legend.label', { maximum: formatHeight(MAX_SCALE_METERS).spoken })}
        style={styles.scale}
      >
        <Svg width="100%" height={8}>
          <Defs>
            <LinearGradient id="heightScale">
              {HEIGHT_STOPS.map(({ meters, color }) => (
                <Stop
                  key={meters}
                  offset={getAxisFraction(meters, MAX_SCALE_METERS)}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={8} rx={4} fill="url(#heightScale)" />
        </Svg>
        <View style={styles.ticks}>
          <Text variant="caption" maxScale={1}>
            0
          </Text>
          {INNER_TICKS[units].map((tick) => (
            <Text
              key={tick}
              variant="caption"
              maxScale={1}
              style={[styles.innerTick, { left: `${100 * getAxisFraction(tick, maximum)}%` }]}
            >
              {tick}
            </Text>
          ))}
          <Text variant="caption" maxScale={1}>{`${Math.round(maximum)}+`}</Text>
        </View>
      </View>
      <SegmentedControl
        label={t('map.legend.units')}
        value={units}
        onChange={(selectedUnits) => updateSettings({ units: selectedUnits })}
        segments={[
          { value: 'metric', title: t('format.unitSymbols.meters'), label: t('map.legend.meters') },
          { value: 'imperial', title: t('format.unitSymbols.feet'), label: t('map.legend.feet') },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  scale: { flex: 1, gap: 2, paddingTop: 4 },
  ticks: { flexDirection: 'row', justifyContent: 'space-between' },
  innerTick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    textAlign: 'center',
  },
});
