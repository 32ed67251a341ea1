import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/format/useFormatter';
import { updateSettings, useSettings } from '@/settings/settingsStore';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text, type TextProps } from '@/ui/Text';
import { useIsCompactWidth } from '@/ui/useIsCompactWidth';

import { MAX_SCALE_METERS } from '../heightScale';
import { getLegendLabels } from '../legendAxis';
import { HeightScaleBar } from './HeightScaleBar';
import { ScaleTicks } from './ScaleTicks';

function TickLabel(props: TextProps) {
  return <Text variant="caption" maxScale={1} {...props} />;
}

export function HeightLegend() {
  const { t } = useTranslation();
  const { units } = useSettings();
  const { displayUnits, formatHeight } = useFormatter();
  const { innerTicks, maximumLabel } = getLegendLabels(displayUnits.height);
  // On a narrow scale the outer ticks would run into their neighbours.
  const ticks = useIsCompactWidth() ? innerTicks.slice(1, -1) : innerTicks;

  return (
    <View style={styles.legend}>
      <View
        accessible
        aria-label={t('map.legend.label', { maximum: formatHeight(MAX_SCALE_METERS).spoken })}
        style={styles.scale}
      >
        <HeightScaleBar height={8} />
        <ScaleTicks innerTicks={ticks} maximumLabel={maximumLabel} Label={TickLabel} />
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
});
