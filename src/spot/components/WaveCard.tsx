import { StyleSheet, View } from 'react-native';

import type { GridCell } from '@/api/types';
import type { Phrase } from '@/format/quantity';
import { useFormatter } from '@/format/useFormatter';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/theme';
import { ValueText } from '@/ui/ValueText';

import { SwellCompass } from './SwellCompass';

/** Keeps the period and direction on one line, so that scrubbing does not move the chart. */
export const PEAK_MAX_SCALE = 1.6;

interface WaveCardProps {
  heightMeters: number;
  /** Null when only the height is known. */
  spectrum: Pick<GridCell, 'tp' | 'dir' | 'partitions'> | null;
  shoreFacing: number | null;
  openWaterLabel: Phrase | null;
}

/** The combined sea, beside a compass of its swell trains. */
export function WaveCard({ heightMeters, spectrum, shoreFacing, openWaterLabel }: WaveCardProps) {
  const { t, formatHeight, formatPeriod, formatDirection } = useFormatter();
  const isLargeText = useIsLargeText();
  const height = formatHeight(heightMeters);
  const period = formatPeriod(spectrum?.tp ?? null);
  const direction = formatDirection(spectrum?.dir ?? null);
  const hasPeak = spectrum !== null && spectrum.tp !== null;
  const missingPeakText = t(spectrum ? 'spot.flat' : 'spot.heightOnly');
  const spokenPeak = hasPeak
    ? t('waves.periodFromDirection', { period: period.spoken, direction: direction.spoken })
    : missingPeakText;

  return (
    <Card
      accessible
      aria-label={[t('waves.waveHeight'), height.spoken, spokenPeak, openWaterLabel?.spoken]
        .filter(Boolean)
        .join(', ')}
      style={styles.card}
    >
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="label" color="secondaryText">
            {t('waves.waveHeight')}
          </Text>
          {openWaterLabel && (
            <Text variant="label" color="warning">
              {openWaterLabel.text}
            </Text>
          )}
        </View>
        <ValueText quantity={height} size="hero" />
        {hasPeak ? (
          <Text weight="600" maxScale={PEAK_MAX_SCALE}>
            {period.text}
            <Text color="secondaryText" maxScale={PEAK_MAX_SCALE}>{` ${t('spot.from')} `}</Text>
            {direction.text}
          </Text>
        ) : (
          <Text color="secondaryText" maxScale={PEAK_MAX_SCALE}>
            {missingPeakText}
          </Text>
        )}
      </View>
      {spectrum && !isLargeText && (
        <SwellCompass partitions={spectrum.partitions} shoreFacing={shoreFacing} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 10 },
  texts: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
