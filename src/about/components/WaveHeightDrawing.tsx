import { mean, range, sort } from 'd3-array';
import { area, curveMonotoneX } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { Text } from '@/ui/Text';
import { CHIP_RADIUS, usePalette } from '@/ui/theme';

const WIDTH = 324;
const HEIGHT = 112;
const TROUGH_Y = 96;

/** Trough to crest, in drawing units. */
const WAVE_HEIGHTS = [26, 44, 62, 34, 20, 82, 42, 54, 30];
const WAVE_WIDTH = WIDTH / WAVE_HEIGHTS.length;
const HIGHEST_THIRD = sort(WAVE_HEIGHTS).slice(-WAVE_HEIGHTS.length / 3);
const SIGNIFICANT_Y = TROUGH_Y - (mean(HIGHEST_THIRD) ?? 0);

const SAMPLE_COUNT = 12;

function getWavePath(height: number, index: number): string {
  const createPath = area<number>()
    .x((phase) => (index + phase) * WAVE_WIDTH)
    .y0(TROUGH_Y)
    .y1((phase) => TROUGH_Y - height * Math.sin(phase * Math.PI) ** 2)
    .curve(curveMonotoneX);
  return createPath(range(SAMPLE_COUNT + 1).map((sample) => sample / SAMPLE_COUNT)) ?? '';
}

/** Nine waves, with the highest three marked and a line at their average. */
export function WaveHeightDrawing() {
  const { t } = useTranslation();
  const { accent, sheet, text } = usePalette();

  return (
    <View accessible role="img" aria-label={t('about.waves.drawing.label')} style={styles.figure}>
      <View style={[styles.canvas, { backgroundColor: sheet }]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {WAVE_HEIGHTS.map((height, index) => (
            <Path
              key={index}
              d={getWavePath(height, index)}
              fill={accent}
              fillOpacity={HIGHEST_THIRD.includes(height) ? 1 : 0.3}
            />
          ))}
          <Path d={`M0 ${TROUGH_Y}H${WIDTH}V${HEIGHT}H0z`} fill={accent} fillOpacity={0.3} />
          <Line
            x2={WIDTH}
            y1={SIGNIFICANT_Y}
            y2={SIGNIFICANT_Y}
            stroke={text}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
        </Svg>
      </View>
      <View style={styles.legend}>
        <View style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: accent }]} />
          <Text variant="caption" color="secondaryText" style={styles.legendText}>
            {t('about.waves.drawing.highestThird')}
          </Text>
        </View>
        <View style={styles.legendItem}>
          <Svg width={14} height={2}>
            <Line x2={14} y1={1} y2={1} stroke={text} strokeWidth={1.5} strokeDasharray="5 4" />
          </Svg>
          <Text variant="caption" color="secondaryText" style={styles.legendText}>
            {t('about.waves.drawing.average')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 6 },
  canvas: { aspectRatio: WIDTH / HEIGHT, borderRadius: CHIP_RADIUS, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  legendItem: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  legendText: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
